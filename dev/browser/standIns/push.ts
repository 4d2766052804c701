import { createPushStandIn } from '../../standIns/push';
import { notificationPermissionControl } from '../controls';

export const push = createPushStandIn('browser', notificationPermissionControl.get);
