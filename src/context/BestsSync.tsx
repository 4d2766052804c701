import { useOwnBests } from '../api/records';

/** Caches the athlete's bests at sign-in, so record offers work offline before Arena is opened. */
export function BestsSync(): null {
  useOwnBests();
  return null;
}
