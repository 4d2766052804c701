const MAX_LISTED_DIFFERENCES = 5;

/** Compares two multisets of text rows, so that a doubled row is a difference. */
export function compareRows(name, expectedRows, actualRows) {
  const surplusByRow = new Map();
  for (const row of actualRows) surplusByRow.set(row, (surplusByRow.get(row) ?? 0) + 1);
  for (const row of expectedRows) surplusByRow.set(row, (surplusByRow.get(row) ?? 0) - 1);
  const differences = [...surplusByRow]
    .filter(([, surplus]) => surplus !== 0)
    .map(([row, surplus]) => `${surplus > 0 ? 'unexpected' : 'missing'}: ${row}`);
  return { name, rowCount: expectedRows.length, differences };
}

/** Returns each row of the query as its comma-separated values. */
export async function selectTextRows(pool, text, values = []) {
  return (await pool.query({ text, values, rowMode: 'array' })).rows.map(String);
}

export function printCheck({ name, rowCount, differences }) {
  const outcome = differences.length === 0 ? 'ok    ' : 'FAILED';
  console.log(`${outcome} ${name}${rowCount > 0 ? ` (${rowCount})` : ''}`);
  for (const difference of differences.slice(0, MAX_LISTED_DIFFERENCES)) {
    console.log(`         ${difference}`);
  }
}
