import type { Coordinates } from './geo';
import { getParam, splitLink } from './mapLinks/link';
import { readLinkPosition } from './mapLinks/providers';

export const MAX_MAP_LINK_LENGTH = 2048;
const MAX_TEXT_LENGTH = 4 * MAX_MAP_LINK_LENGTH;

const URL_PATTERN = /\b(?:https?:\/\/[^\s/?#<>]|geo:[-+\d])[^\s<>]*/gi;
const CLOSING_PUNCTUATION = '.,;:!?\'"»”’]}…';

// Consent pages and messaging apps wrap the real link in one of these parameters.
const REDIRECT_PARAMS = ['continue', 'link', 'url', 'u', 'q'];
const MAX_REDIRECT_DEPTH = 3;

/** Removes the punctuation of the surrounding sentence, but not the end of a `(label)`. */
function trimPunctuation(url: string): string {
  const punctuation = url.includes('(') ? CLOSING_PUNCTUATION : `${CLOSING_PUNCTUATION})`;
  let endIndex = url.length;
  while (punctuation.includes(url.charAt(endIndex - 1))) endIndex--;
  return url.slice(0, endIndex);
}

function listUrls(text: string): string[] {
  // Some apps leave an unescaped space inside `lat, lon`.
  const joinedText = text.slice(0, MAX_TEXT_LENGTH).replace(/(\.\d+,) (?=-?\d+\.\d)/g, '$1');
  return (joinedText.match(URL_PATTERN) ?? []).map(trimPunctuation);
}

function parseUrl(url: string, depth = 0): Coordinates | null {
  if (depth > MAX_REDIRECT_DEPTH) return null;
  const link = splitLink(url);
  const targetUrl = REDIRECT_PARAMS.map(name => getParam(link, name)).find(value =>
    /^https?:\/\//i.test(value),
  );
  return (targetUrl ? parseUrl(targetUrl, depth + 1) : null) ?? readLinkPosition(link);
}

/** Returns the `http(s)` or `geo:` URL in pasted `text`, preferring one that has coordinates. */
export function extractMapLink(text: string): string | null {
  const urls = listUrls(text);
  return urls.find(url => parseUrl(url) !== null) ?? urls[0] ?? null;
}

/** Returns the position that the map link in `text` points to. It never fetches the link. */
export function parseMapLink(text: string): Coordinates | null {
  const url = extractMapLink(text);
  return url === null ? null : parseUrl(url);
}
