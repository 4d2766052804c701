import { sessionRoutes } from '@traction/core/api/sessions';
import { parseSessionInput } from '@traction/core/history/validation';

const USER_ID = '11111111-1111-4111-8111-111111111111';

/** Serves the session routes of a fake API from memory, starting with `initialSessions`. */
export function serveSessions(api, initialSessions = []) {
  // A null value is a tombstone.
  const sessionsById = new Map();
  const changedIds = [];
  const listSessions = () => [...sessionsById.values()].filter(Boolean);

  function writeSession(id, session) {
    const stored = sessionsById.get(id);
    if (stored === null || stored?.updatedAt >= session?.updatedAt) return;
    sessionsById.set(id, session);
    changedIds.push(id);
  }

  initialSessions.forEach(session => writeSession(session.id, session));
  api.on(sessionRoutes.saveSession, ({ params, body }) => {
    const session = parseSessionInput(params.id, body);
    writeSession(session.id, session);
    return { ...session, userId: USER_ID };
  });
  api.on(sessionRoutes.deleteSession, ({ params }) => writeSession(params.id, null));
  api.on(sessionRoutes.importSessions, ({ body }) =>
    body.sessions.forEach(input => writeSession(input.id, parseSessionInput(input.id, input))),
  );
  api.on(sessionRoutes.undoImport, ({ params }) =>
    listSessions()
      .filter(({ importId }) => importId === params.id)
      .forEach(({ id }) => writeSession(id, null)),
  );
  api.on(sessionRoutes.listChanges, ({ query }) => {
    const start = Number(query.cursor ?? 0);
    const end = Math.min(start + query.limit, changedIds.length);
    const ids = [...new Set(changedIds.slice(start, end))];
    return {
      sessions: ids.map(id => sessionsById.get(id)).filter(Boolean),
      deletedIds: ids.filter(id => sessionsById.get(id) === null),
      cursor: String(end),
      hasMore: end < changedIds.length,
    };
  });

  return { listSessions, writeSession };
}
