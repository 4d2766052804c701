import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { defineJsonQuery, defineRowsQuery } from '../batchedQuery';

const server = setUpTestServer();

const selectQuotient = defineJsonQuery({
  name: 'selectQuotient',
  parameterTypes: { divisor: 'integer' },
  sql: '(60 / args.divisor)::text',
});

const selectCountdown = defineRowsQuery({
  name: 'selectCountdown',
  columnNames: ['value'],
  parameterTypes: { start: 'integer' },
  sql: 'select value from generate_series(1, args.start) as value order by value desc',
});

function selectQuotients(divisors) {
  return divisors.map(divisor => selectQuotient(server.context.pool, { divisor }));
}

test('gives each concurrent call its own JSON text', async () => {
  const results = await Promise.all(selectQuotients([1, 2, 3, 4, 5, 6]));

  expect(results).toEqual(['60', '30', '20', '15', '12', '10']);
});

test('gives each concurrent call its own rows, in order', async () => {
  const results = await Promise.all(
    [2, 0, 1].map(start => selectCountdown(server.context.pool, { start })),
  );

  expect(results).toEqual([[{ value: 2 }, { value: 1 }], [], [{ value: 1 }]]);
});

test('fails only the call whose arguments cause an error', async () => {
  const results = await Promise.allSettled(selectQuotients([1, 0, 3]));

  expect(results).toMatchObject([{ value: '60' }, { status: 'rejected' }, { value: '20' }]);
});
