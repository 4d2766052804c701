import type { MediaAdapters } from '../../../server/src/media/adapters';
import type { StandIn } from './standIn';

export function createMediaStandIn(_mediaDirectory: string): StandIn<MediaAdapters> {
  return { adapters: {} };
}
