import { createBillingStandIn } from '../../standIns/billing';

export const billing = createBillingStandIn();
