import type { Services } from '../../src/services';
import type { Push } from '../../src/services/push';
import { createId } from '../../src/utils/createId';
import { createPushStandIn, pollDevPushes } from '../standIns/push';

/** Receives the dev server's pushes. The permission is the phone's, which timers also need. */
export function createPhonePushStandIn({ network, push }: Services): Push {
  const token = createId();
  const standIn = createPushStandIn(token, () => 'granted');
  pollDevPushes(network, token, content => standIn.emitMessage({ ...content, wasTapped: false }));
  return { ...push, getToken: standIn.getToken, onMessage: standIn.onMessage };
}
