import { createTranslator } from '..';
import { en } from '../en';
import { createFormatters } from '../format';
import { fr } from '../fr';

function listPlaceholders(table) {
  if (typeof table === 'string')
    return [...new Set(table.match(/{{\w+/g))].filter(name => name !== '{{count').sort();
  return Object.fromEntries(
    Object.entries(table).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('each French message has the placeholders of its English message', () => {
  expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
});

test.each([
  ['en', 0, '0 sets'],
  ['fr', 0, '0 série'],
  ['fr', 2, '2 séries'],
  ['fr', 1_000_000, '1\u202f000\u202f000 séries'],
])('%s pluralizes %i as "%s"', (locale, count, expected) => {
  expect(createTranslator(locale).t('common.sets', { count })).toBe(expected);
});

test.each([
  ['en', '1.3\u00a0km'],
  ['fr', '1,3\u00a0km'],
])('%s formats a distance as %s', (locale, expected) => {
  expect(createFormatters(locale, createTranslator(locale).t).formatDistance(1280)).toBe(expected);
});
