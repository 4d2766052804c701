import type { MediaAdapters } from '../../../server/src/media/adapters';
import { createDirectoryStore } from '../../../server/src/media/directoryStore';
import type { StandIn } from './standIn';

export function createMediaStandIn(mediaDirectory: string): StandIn<MediaAdapters> {
  return { adapters: { mediaStore: createDirectoryStore(mediaDirectory) } };
}
