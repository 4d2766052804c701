// Letters that Unicode normalization does not decompose.
const LETTER_EXPANSIONS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Lowercases `text`, removes diacritics and reduces punctuation to single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßøłđı]/g, letter => LETTER_EXPANSIONS[letter] ?? letter)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Counts code points, as PostgreSQL's char_length does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** A text input that cuts an emoji in half leaves one, which PostgreSQL refuses inside JSON. */
export function replaceLoneSurrogates(text: string): string {
  return Array.from(text, character =>
    /^[\ud800-\udfff]$/.test(character) ? '\ufffd' : character,
  ).join('');
}
