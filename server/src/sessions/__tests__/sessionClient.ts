import { sessionRoutes } from '@traction/core/api/sessions';
import { userRoutes } from '@traction/core/api/users';

/** A new athlete, with shorthands for the session routes. */
export async function createSessionClient(server, profile = {}) {
  const athlete = await server.createAthlete(profile);
  return {
    ...athlete,
    putSession: session =>
      athlete.send(sessionRoutes.saveSession, { params: { id: session.id }, body: session }),
    deleteSession: id => athlete.send(sessionRoutes.deleteSession, { params: { id } }),
    importSessions: (id, sessions) =>
      athlete.send(sessionRoutes.importSessions, { params: { id }, body: { sessions } }),
    undoImport: id => athlete.call(sessionRoutes.undoImport, { params: { id } }),
    listSessions: async () => (await athlete.call(sessionRoutes.listSessions)).items,
    listChanges: query => athlete.call(sessionRoutes.listChanges, { query }),
    getXp: async () => (await athlete.call(userRoutes.getMe)).xp,
    listActivities: () =>
      server.db
        .selectFrom('activities')
        .selectAll()
        .where('userId', '=', athlete.id)
        .where('kind', '=', 'session')
        .execute(),
  };
}
