import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createJsonReader } from '../jsonReader';

const server = setUpTestServer();

function readQuotients(divisors) {
  const readQuotient = createJsonReader(server.context.pool, {
    name: 'test_quotient',
    parameterTypes: { divisor: 'integer' },
    sql: '(60 / divisor)::text',
  });
  return divisors.map(divisor => readQuotient({ divisor }));
}

test('gives each concurrent call its own result', async () => {
  const results = await Promise.all(readQuotients([1, 2, 3, 4, 5, 6]));

  expect(results).toEqual(['60', '30', '20', '15', '12', '10']);
});

test('sends concurrent calls in one query', async () => {
  const querySpy = vi.spyOn(server.context.pool, 'query');

  await Promise.all(readQuotients([1, 2, 3]));

  expect(querySpy).toHaveBeenCalledOnce();
  querySpy.mockRestore();
});

test('fails only the call whose arguments cause an error', async () => {
  const results = await Promise.allSettled(readQuotients([1, 0, 3]));

  expect(results).toMatchObject([{ value: '60' }, { status: 'rejected' }, { value: '20' }]);
});
