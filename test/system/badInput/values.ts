import { encodeCursor } from '../../../server/src/database/pagination';

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const TIME = '2027-01-08T00:00:00Z';
const NESTING_DEPTH = 20_000;
const MAX_INT32 = 2 ** 31 - 1;
const WRONG_TYPES_PER_FIELD = 3;

/** Stands for JSON text that `JSON.stringify` cannot write. */
export const RAW_JSON_BY_PLACEHOLDER = {
  '<deep array>': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '<deep object>': '{"a":'.repeat(NESTING_DEPTH) + '1' + '}'.repeat(NESTING_DEPTH),
  '<infinite number>': '1e999',
  '<prototype key>': '{"__proto__":{"role":"moderator"}}',
};

const WRONG_TYPE_VALUES = [true, 1e308, 'text', [], [[]], {}, { length: 1e9 }].concat(
  Object.keys(RAW_JSON_BY_PLACEHOLDER),
);

const TEXTS = [
  '',
  'nul\0byte',
  'lone \ud83d surrogate',
  // The special characters of SQL, LIKE, tsquery, array literals and HTML.
  `a'b"c\\ %_ &|!():* {,} <i> $1 \\u0000 \\`,
  // Characters that fold to nothing, to punctuation or to many letters.
  '\u0301\u200b\ufe0f',
  '\uff3c\u02bc\u0149\ufdfa\uffff',
];

const TIMES = [
  '1970-01-01T00:00:00Z',
  '2199-12-31T23:59:59.999999Z',
  '2030-01-01T00:00:00+23:59',
  '0000-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
];

const CURSORS = [
  null,
  NIL_ID,
  [TIME, 'nul\0byte'],
  ['1970-01-01T00:00:00Z', NIL_ID],
  ['9999-12-31T23:59:59Z', NIL_ID],
  [Number.MAX_SAFE_INTEGER, NIL_ID],
  [MAX_INT32, MAX_INT32, TIME, NIL_ID],
  [-1, 1e308, TIME, NIL_ID],
].map(encodeCursor);

function listTextBoundaries({ minLength = 0, maxLength = 10_000 }) {
  // Distinct four-byte letters, which PostgreSQL cannot compress to fit an index row.
  const letters = Array.from({ length: maxLength }, (_, index) =>
    String.fromCodePoint(0x20000 + ((index * 7919) % 40_000)),
  );
  return [
    'a'.repeat(minLength),
    'a'.repeat(maxLength + 1),
    letters.join(''),
    // Compatibility normalization turns this ligature into 18 characters.
    '\ufdfa'.repeat(maxLength),
  ];
}

function listTextValues(schema, fieldName) {
  if (fieldName === 'cursor') return [...CURSORS, ...TEXTS];
  if (fieldName === 'localStartsAt') return TIMES.map(time => time.slice(0, 16));
  if (schema.format === 'date-time') return TIMES;
  if (schema.format === 'uuid') return [NIL_ID, 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', '\0'];
  return [...TEXTS, ...listTextBoundaries(schema)];
}

function listNumberValues({ minimum = -1e308, maximum = 1e308 }) {
  return [minimum, maximum, minimum - 1, maximum + 1, 0, Number.MIN_VALUE, MAX_INT32 + 1, 'NaN'];
}

function listArrayValues({ maxItems = 1000 }, validValue) {
  const [item] = validValue ?? [];
  return [[], Array(maxItems).fill(item), Array(maxItems + 1).fill(item)];
}

function listTypedValues(schema, fieldName, validValue) {
  if (schema.enum) return [...schema.enum, 'constructor'];
  switch (schema.type) {
    case 'string':
      return listTextValues(schema, fieldName);
    case 'integer':
    case 'number':
      return listNumberValues(schema);
    case 'boolean':
      return [true, false];
    case 'array':
      return listArrayValues(schema, validValue);
    default:
      return [{}];
  }
}

/** Lists values at and beyond the limits of the JSON Schema `schema`, and some of other types. */
export function listFieldValues(schema, { fieldName, validValue, random }) {
  const wrongTypeValues = Array.from({ length: WRONG_TYPES_PER_FIELD }, () =>
    random.drawItem(WRONG_TYPE_VALUES),
  );
  return [...listTypedValues(schema, fieldName, validValue), null, ...wrongTypeValues];
}
