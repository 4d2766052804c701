import type { Exercise } from '../api/training';
import type { Locale } from '../locale';
import { foldText } from '../text';

// Load belongs to a set, so "weighted dips" must find the dip.
const LOAD_WORD = /^(weighted|assisted|lestee?|assistee?)$/;

function splitSingularWords(text: string): string[] {
  return foldText(text)
    .split(' ')
    .map(word => word.replace(/(.)s$/, '$1'));
}

/**
 * Returns the exercises whose name, in either language, contains every word of `query`. The
 * closest names come first; an empty query lists everything alphabetically.
 */
export function searchExercises(exercises: Exercise[], query: string, locale: Locale): Exercise[] {
  const queryWords = splitSingularWords(query).filter(word => word !== '' && !LOAD_WORD.test(word));

  function isMatch({ name }: Exercise): boolean {
    const joinedName = splitSingularWords(`${name.en} ${name.fr}`).join('');
    return queryWords.every(word => joinedName.includes(word));
  }

  if (queryWords.length > 0) {
    return exercises.filter(isMatch).sort((a, b) => a.name[locale].length - b.name[locale].length);
  }
  return exercises
    .map(exercise => ({ exercise, sortKey: foldText(exercise.name[locale]) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ exercise }) => exercise);
}
