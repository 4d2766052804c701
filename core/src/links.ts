export const LINK_PREFIX = 'traction://';

/** Builds an app link, such as `traction://places/<id>`. Each screen declares its `linkPath`. */
export function buildAppLink(...segments: string[]): string {
  return LINK_PREFIX + segments.map(encodeURIComponent).join('/');
}
