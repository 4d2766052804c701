import type { ReactElement } from 'react';
import { PURCHASE_OUTCOMES } from '../../standIns/billing';
import {
  approvePayment,
  expireSubscription,
  purchaseOutcomeControl,
  storeOrderControl,
  storeStatusControl,
} from '../billingControls';
import { ControlSelect } from './ControlSelect';
import { useControl } from './useControl';

const OUTCOME_OPTIONS = Object.fromEntries(PURCHASE_OUTCOMES.map(outcome => [outcome, outcome]));
const STATUS_OPTIONS = {
  available: 'available',
  'needs a restore': 'unsynced',
  stalled: 'stalled',
  unavailable: 'unavailable',
} as const;

/** The sandbox store's controls. */
export function BillingPanel(): ReactElement {
  const order = useControl(storeOrderControl);
  const isActive =
    order && order.state !== 'pending' && Date.parse(order.purchase.expiresAt) > Date.now();
  return (
    <section>
      <h2>Sandbox store</h2>
      <ControlSelect label="Store" control={storeStatusControl} options={STATUS_OPTIONS} />
      <ControlSelect
        label="Next purchase"
        control={purchaseOutcomeControl}
        options={OUTCOME_OPTIONS}
      />
      {order?.state === 'pending' && (
        <button onClick={() => approvePayment(order)}>Approve the payment</button>
      )}
      {isActive && (
        <button onClick={() => expireSubscription(order)}>Expire the subscription</button>
      )}
    </section>
  );
}
