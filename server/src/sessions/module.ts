import { sessionRoutes } from '@traction/core/api/sessions';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { FastifyRequest } from 'fastify';
import type { Module } from '../module';
import { listChanges } from './changes';
import { deleteSession } from './deleteSession';
import { importSessions, undoImport } from './imports';
import { getExerciseTrend, listSessions } from './listSessions';
import { saveSession } from './saveSession';

/** Stops at the first issue. Listing all those of an invalid 1 MB batch takes hundreds of MB. */
async function assertValidBatch({ body }: FastifyRequest): Promise<void> {
  if (!sessionRoutes.importSessions.body.validate(body)) {
    throw new RefusalError(commonRefusals.invalidRequest);
  }
}

export const sessionsModule: Module = {
  registerRoutes(router, context) {
    const { db } = context;
    router.add(sessionRoutes.saveSession, ({ caller, params, body }) =>
      saveSession(context, caller, params.id, body),
    );
    router.add(sessionRoutes.deleteSession, ({ caller, params }) =>
      deleteSession(db, caller, params.id),
    );
    router.add(sessionRoutes.listSessions, ({ caller, query }) => listSessions(db, caller, query));
    router.add(sessionRoutes.listChanges, ({ caller, query }) => listChanges(db, caller, query));
    router.add(
      sessionRoutes.importSessions,
      ({ caller, params, body }) => importSessions(db, caller, params.id, body),
      { preValidation: assertValidBatch },
    );
    router.add(sessionRoutes.undoImport, ({ caller, params }) => undoImport(db, caller, params.id));
    router.add(sessionRoutes.getExerciseTrend, ({ caller, params, query }) =>
      getExerciseTrend(db, caller, params.id, query),
    );
  },
};
