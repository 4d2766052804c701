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
  ['en', 0, '0\u00a0sets'],
  ['fr', 0, '0\u00a0série'],
  ['fr', 2, '2\u00a0séries'],
  ['fr', 1_000_000, '1\u202f000\u202f000\u00a0séries'],
])('%s pluralizes %i as "%s"', (locale, count, expected) => {
  expect(createTranslator(locale).t('common.sets', { count })).toBe(expected);
});

test.each([
  ['en', '1.3\u00a0km'],
  ['fr', '1,3\u00a0km'],
])('%s formats a distance as %s', (locale, expected) => {
  expect(createFormatters(locale, createTranslator(locale).t).formatDistance(1280)).toBe(expected);
});

function listMessages(table) {
  return typeof table === 'string' ? [table] : Object.values(table).flatMap(listMessages);
}

test.each([
  ['a breaking space beside French punctuation', fr, / [?!:;%»]|« /],
  ['French punctuation without its space', fr, /[^\s][?!:;]( |$)/],
  ['a breaking space before a unit', { en, fr }, /(}}|\d) (s|min|h|m|km|kg|lb|XP)( |[.,]|$)/],
  ['a straight quote', { en, fr }, /['"]/],
  [
    'a French synonym of spot, événement, rang or séance',
    fr,
    /\b(lieux|rencontre|palier|session)/i,
  ],
  [
    'an English synonym of place, event, contribution or workout',
    en,
    /\b(spot|meet-up|submission|sessions)/i,
  ],
])('no message has %s', (_description, table, pattern) => {
  expect(listMessages(table).filter(message => pattern.test(message))).toEqual([]);
});
