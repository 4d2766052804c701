import { getErrorCode, isUnavailableError } from '../database/errors';

/** A failure that the operator can fix. It is printed as one line, without a stack trace. */
export class OperatorError extends Error {}

export function describeOperatorError(error: unknown): string | null {
  if (error instanceof OperatorError) return error.message;
  if (!(error instanceof Error)) return null;
  const code = getErrorCode(error);
  const cause = error.message || code;
  if (code === 'EADDRINUSE') {
    return `The port is busy (${cause}). Stop the process that holds it, or set PORT.`;
  }
  if (/extension "postgis" is not available|postgis\.control/.test(cause)) {
    return 'PostGIS is not installed on the PostgreSQL server. Install it, then run this again.';
  }
  if (isUnavailableError(error)) {
    return `Cannot reach PostgreSQL (${cause}). Start it, or set DATABASE_URL to its address.`;
  }
  // SQLSTATE: invalid authorization, unknown database, insufficient privilege.
  if (/^(28|3D000|42501)/.test(code) || cause.startsWith('SASL')) {
    return `PostgreSQL refused access (${cause}). Set DATABASE_URL to a role that can create databases and the PostGIS extension.`;
  }
  return null;
}

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeOperatorError(error) ?? error);
    process.exit(1);
  }
}
