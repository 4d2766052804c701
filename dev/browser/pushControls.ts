import type { PushContent } from '../standIns/push';
import { defineControl } from './controls';

/** The notification that was tapped. It stays set until the app is running to receive it. */
export const tappedPushControl = defineControl<PushContent | null>('tappedPush', null);

/** Generated on first launch, so that each browser profile is a different phone. */
export const pushTokenControl = defineControl('pushToken', '');
