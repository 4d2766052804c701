import { createTranslator } from '..';
import { createFormatters } from '../format';

const INSTANT = '2027-01-08T18:30:00Z';

function formatInstant(locale, deviceLanguageTag, style) {
  const { formatDate } = createFormatters(locale, createTranslator(locale).t, deviceLanguageTag);
  return formatDate(INSTANT, style, 0).replace(/\s/g, ' ');
}

test.each([
  ['en', 'en-GB', 'dayMonth', '8 Jan'],
  ['en', 'en-GB', 'time', '18:30'],
  ['en', 'en-US', 'dayMonth', 'Jan 8'],
  ['en', 'en-US', 'time', '6:30 PM'],
  ['fr', 'fr-CA', 'time', '18 h 30'],
])('%s on a device set to %s formats a %s as %s', (locale, deviceLanguageTag, style, expected) => {
  expect(formatInstant(locale, deviceLanguageTag, style)).toBe(expected);
});

test('a date ignores the region of a device in another language', () => {
  expect(formatInstant('fr', 'en-US', 'dayMonth')).toBe('8 janv.');
});
