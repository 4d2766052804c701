import { fileURLToPath } from 'node:url';
import { sessionRoutes } from '@traction/core/api/sessions';

export function getWorkoutFixturePath(name) {
  return fileURLToPath(new URL(`../fixtures/workouts/${name}.csv`, import.meta.url));
}

export function buildCsvFile(text) {
  return { name: 'workouts.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

export function saveServerSession(athlete, session) {
  return athlete.call(sessionRoutes.saveSession, { params: { id: session.id }, body: session });
}

export async function listServerSessions(athlete) {
  return (await athlete.call(sessionRoutes.listSessions)).items;
}

/** Taps the last button whose name contains `name`, such as a row or a card. */
export function tapRow({ page }, name) {
  return page.getByRole('button', { name }).last().click();
}
