import { z } from 'zod';
import { LOCALES } from '../locale';
import { defineRoute } from './route';

export const LEGAL_PAGES = ['terms', 'privacy', 'contact'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export const legalRoutes = {
  getLegalPage: defineRoute({
    method: 'GET',
    path: '/legal/:page',
    summary: 'The terms, privacy or contact page, as HTML',
    access: 'public',
    params: z.object({ page: z.enum(LEGAL_PAGES) }),
    query: z.object({ locale: z.enum(LOCALES).optional() }),
  }),
};
