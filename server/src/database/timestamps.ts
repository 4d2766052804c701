import pg from 'pg';

const UTC_TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d)[ T](\d\d:\d\d:\d\d)(?:\.(\d{1,3}))?\+00(?::00)?$/;

const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

/** Converts PostgreSQL's text or JSON for a timestamptz. The usual form is rewritten without a Date. */
export function toIsoTime(text: string): string {
  const match = UTC_TIMESTAMP_PATTERN.exec(text);
  if (!match) return parseTimestamp(text).toISOString();
  const [, date, time, fraction = ''] = match;
  return `${date}T${time}.${fraction.padEnd(3, '0')}Z`;
}
