import { legalRoutes, type LegalPage } from '@traction/core/api/legal';
import type { Locale } from '@traction/core/locale';
import type { FastifyReply } from 'fastify';
import { DELETION_PATH } from '../accounts/deletionPage/routes';
import { DELETION_TEXTS } from '../accounts/deletionPage/texts';
import { html, sendPage } from '../http/html';
import type { Module } from '../module';
import type { Operator } from '../settings';
import { contact } from './contact';
import { privacy } from './privacy';
import { terms } from './terms';

const TEMPLATES = { terms, privacy, contact };

function sendLegalPage(
  reply: FastifyReply,
  operator: Operator,
  page: LegalPage,
  locale: Locale,
): FastifyReply {
  const { title, sections } = TEMPLATES[page][locale](operator);
  const content = sections.flatMap(([heading, ...paragraphs]) => [
    html`<h2>${heading}</h2>`,
    ...paragraphs.map(paragraph => html`<p>${paragraph}</p>`),
  ]);
  const body = html`${content}
    <p><a href="mailto:${operator.email}">${operator.email}</a></p>
    <p><a href="${DELETION_PATH}">${DELETION_TEXTS[locale].title}</a></p>`;
  return sendPage(reply, { locale, title, body });
}

export const legalModule: Module = {
  registerRoutes(router, { settings }) {
    router.add(legalRoutes.getLegalPage, ({ reply, params, query, locale }) =>
      sendLegalPage(reply, settings.operator, params.page, query.locale ?? locale),
    );
  },
};
