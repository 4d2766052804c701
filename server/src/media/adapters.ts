import type { Environment } from '../settings';

export interface MediaAdapters {}

export function createMediaAdapters(_environment: Environment): MediaAdapters {
  return {};
}
