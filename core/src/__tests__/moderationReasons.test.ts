import { expect, test } from 'vitest';
import { PRESET_REASONS, translateReason } from '../moderationReasons';

test('a preset chosen in French is read in English', () => {
  expect(translateReason(PRESET_REASONS.places.duplicate.fr).en).toBe('Already on the map');
});

test("a moderator's own words are unchanged", () => {
  expect(translateReason('Bras fléchis')).toEqual({ en: 'Bras fléchis', fr: 'Bras fléchis' });
});
