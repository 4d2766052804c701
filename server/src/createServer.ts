import type { Route } from '@traction/core/api/route';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { registerAuthentication } from './auth/access';
import { closeContext, createContext, type Context, type ContextOptions } from './context';
import { handleError } from './http/errorHandler';
import { registerPlugins } from './http/plugins';
import { RequestLogController } from './http/requestLog';
import { createRouter } from './http/router';
import { configureSerialization } from './http/serialization';
import { MODULES } from './modules';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

export interface Server {
  app: FastifyInstance;
  context: Context;
  routes: Route[];
}

/** Builds the API around the given adapters. The caller makes it listen, and closes `app`. */
export async function createServer(options: ContextOptions): Promise<Server> {
  const context = createContext(options);
  const { settings } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: handleError,
  });

  configureSerialization(app);
  registerAuthentication(app, context.callers);
  await registerPlugins(app, settings);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new RefusalError(commonRefusals.notFound);
  });

  const router = createRouter(app, settings);
  for (const module of MODULES) await module.registerRoutes(router, context);

  app.addHook('onReady', () => context.listener.start());
  app.addHook('onClose', () => closeContext(context));
  return { app, context, routes: router.routes };
}
