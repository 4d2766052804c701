import { LEGAL_PAGES, legalRoutes } from '@traction/core/api/legal';
import { LOCALES } from '@traction/core/locale';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const operator = { name: 'Bars & Rings', address: 'Test address', email: 'hello@example.org' };
const server = setUpTestServer({ settings: { operator } });

test.each(LEGAL_PAGES.flatMap(page => LOCALES.map(locale => [page, locale])))(
  'the %s page names the operator in %s',
  async (page, locale) => {
    const { body } = await server.anonymous.send(legalRoutes.getLegalPage, {
      params: { page },
      query: { locale },
    });

    expect(body).toMatch(new RegExp(`lang="${locale}"[^]*Bars &amp; Rings`));
  },
);
