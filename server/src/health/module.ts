import { defineRoute } from '@traction/core/api/route';
import { z } from 'zod';
import type { Module } from '../module';
import { watchStalledConnections } from './stalledConnections';

const statusSchema = z.object({ status: z.string() });

const livenessRoute = defineRoute({
  method: 'GET',
  path: '/health/live',
  summary: 'Check that the process answers',
  access: 'public',
  response: statusSchema,
});

const readinessRoute = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Check that the process reaches its migrated database',
  access: 'public',
  response: statusSchema,
});

export const healthModule: Module = {
  registerRoutes(router, context) {
    const stopWatching = watchStalledConnections(context);
    router.app.addHook('onClose', async () => stopWatching());

    router.add(livenessRoute, () => ({ status: 'ok' }));
    router.add(readinessRoute, async () => {
      await context.db.selectFrom('users').select('id').limit(0).execute();
      return { status: 'ok' };
    });
  },
};
