import { idSchema } from '@traction/core/api/fields';
import type { Role } from '@traction/core/profile';
import { foldText } from '@traction/core/text';
import { OperatorError } from '../commands/runCommand';
import type { Database } from '../database/connection';

const USAGE = 'Usage: moderator list | search NAME | appoint USER_ID | remove USER_ID';
const MAX_SEARCH_RESULTS = 50;
const USER_COLUMNS = ['id', 'role', 'createdAt', 'displayName'] as const;

function formatUser(user: Record<(typeof USER_COLUMNS)[number], string>): string {
  // The name is quoted so that control characters in it do not reach the terminal.
  return [user.id, user.role, user.createdAt.slice(0, 10), JSON.stringify(user.displayName)].join(
    '\t',
  );
}

async function listModerators(db: Database): Promise<string> {
  const users = await db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('role', '=', 'moderator')
    .orderBy('searchName')
    .execute();
  return users.map(formatUser).join('\n') || 'No user has role=moderator.';
}

async function searchUsers(db: Database, name: string): Promise<string> {
  const searchText = foldText(name);
  if (searchText === '') throw new OperatorError(USAGE);
  const users = await db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('searchName', 'like', `%${searchText}%`)
    .orderBy('searchName')
    .limit(MAX_SEARCH_RESULTS)
    .execute();
  return users.map(formatUser).join('\n') || `No user matches name="${name}".`;
}

async function setRole(db: Database, userId: string, role: Role): Promise<string> {
  if (!idSchema.safeParse(userId).success) {
    throw new OperatorError(`USER_ID must be a UUID, got "${userId}". ${USAGE}`);
  }
  const user = await db
    .updateTable('users')
    .set({ role })
    .where('id', '=', userId)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(() => new OperatorError(`No user has id=${userId}.`));
  return formatUser(user);
}

/** Runs the `moderator` operator command and returns its output. */
export async function runModeratorCommand(
  db: Database,
  [action, ...words]: string[],
): Promise<string> {
  const argument = words.join(' ');
  switch (action) {
    case 'list':
      return listModerators(db);
    case 'search':
      return searchUsers(db, argument);
    case 'appoint':
      return setRole(db, argument, 'moderator');
    case 'remove':
      return setRole(db, argument, 'athlete');
    default:
      throw new OperatorError(USAGE);
  }
}
