/** The percent-decoded parts of a link. Hermes has no complete `URL`. */
export interface Link {
  /** Lower case. Empty for a `geo:` URI. */
  host: string;
  path: string;
  /** Query and fragment parameters, by lower-case name. */
  params: Map<string, string>;
  fragment: string;
}

const LINK_PARTS_PATTERN = /^\w+:(?:\/\/([^/?#]*))?([^?#]*)(?:\?([^#]*))?(?:#(.*))?$/;

function decodePercentEncoding(text: string): string {
  return text.replace(/(?:%[0-9a-f]{2})+/gi, sequence => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      return sequence;
    }
  });
}

function parseParams(text: string): Map<string, string> {
  const params = new Map<string, string>();
  for (const pair of text.split(/&(?:amp;)?/)) {
    const [name = '', ...valueParts] = decodePercentEncoding(pair).split('=');
    if (!params.has(name.toLowerCase())) params.set(name.toLowerCase(), valueParts.join('='));
  }
  return params;
}

export function splitLink(url: string): Link {
  const [, host = '', path = '', query = '', fragment = ''] = LINK_PARTS_PATTERN.exec(url) ?? [];
  return {
    host: host.toLowerCase(),
    path: decodePercentEncoding(path),
    params: parseParams(`${query}&${fragment}`),
    fragment: decodePercentEncoding(fragment),
  };
}

export function getParam(link: Link, name: string): string {
  return link.params.get(name) ?? '';
}

export function listPathSegments(link: Link): string[] {
  return link.path.split('/').filter(Boolean);
}
