import { z } from 'zod';
import { createTextSchema, idParamsSchema, idSchema, timeSchema } from './fields';
import { defineRoute } from './route';

export const REPORT_KINDS = ['broken', 'construction', 'inaccessible', 'other'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const noteSchema = createTextSchema(0, 500).default('');

export const reportInputSchema = z.object({ kind: z.enum(REPORT_KINDS), note: noteSchema });
export type ReportInput = z.output<typeof reportInputSchema>;

export const openReportSchema = z.object({
  id: idSchema,
  kind: z.enum(REPORT_KINDS),
  /** Null for anyone but the author and moderators. */
  note: z.string().nullable(),
  createdAt: timeSchema,
});
export type OpenReport = z.output<typeof openReportSchema>;

export const reportSchema = openReportSchema.extend({
  placeId: idSchema,
  userId: idSchema,
  status: z.enum(['open', 'resolved', 'dismissed']),
});
export type Report = z.output<typeof reportSchema>;

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(REPORT_KINDS),
  text: z.string(),
  endsAt: timeSchema,
});
export type Notice = z.output<typeof noticeSchema>;

export const reportRoutes = {
  createReport: defineRoute({
    method: 'POST',
    path: '/places/:id/reports',
    summary: 'Report a problem, or edit your open report of the same kind',
    access: 'athlete',
    params: idParamsSchema,
    body: reportInputSchema,
    response: reportSchema,
  }),
};
