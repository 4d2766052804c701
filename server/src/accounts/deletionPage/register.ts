import formBody from '@fastify/formbody';
import type { Locale } from '@traction/core/locale';
import { RefusalError } from '@traction/core/refusal';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../context';
import { sendPage, type Html } from '../../http/html';
import type { Router } from '../../http/router';
import { deletionPageRoutes as routes } from './routes';
import {
  showStart,
  submitCode,
  submitConfirmation,
  submitEmail,
  submitProviderToken,
} from './steps';
import { DELETION_TEXTS } from './texts';
import { renderFailure } from './views';

/** Sends the step's page, or its refusal as a page. */
async function sendStep(
  reply: FastifyReply,
  locale: Locale,
  step: Promise<Html>,
): Promise<FastifyReply> {
  const texts = DELETION_TEXTS[locale];
  const body = await step.catch((error: unknown) => {
    if (!(error instanceof RefusalError)) throw error;
    reply.code(error.refusal.status);
    return renderFailure(texts, error.refusal.message[locale]);
  });
  return sendPage(reply.header('cache-control', 'no-store'), { locale, title: texts.title, body });
}

/** The web page for deleting an account without the app, which Google Play requires. */
export async function registerDeletionPage(router: Router, context: Context): Promise<void> {
  await router.app.register(formBody);
  router.add(routes.showStart, ({ reply, locale }) =>
    sendStep(reply, locale, showStart(context, locale)),
  );
  router.add(routes.submitEmail, ({ reply, locale, body }) =>
    sendStep(reply, locale, submitEmail(context, locale, body.email)),
  );
  router.add(routes.submitCode, ({ reply, locale, body }) =>
    sendStep(reply, locale, submitCode(context, locale, body)),
  );
  router.add(routes.submitProviderToken, ({ reply, locale, params, body }) =>
    sendStep(reply, locale, submitProviderToken(context, locale, params.provider, body)),
  );
  router.add(routes.submitConfirmation, ({ reply, locale, body }) =>
    sendStep(reply, locale, submitConfirmation(context, locale, body)),
  );
}
