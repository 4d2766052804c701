import { z } from 'zod';
import { defineRefusal } from '../refusal';
import { defineRoute } from './route';
import { userSchema } from './users';

export const APPLICATION_ID = 'app.traction.mobile';

export const APP_STORES = ['apple', 'google'] as const;
export type AppStore = (typeof APP_STORES)[number];

/** The subscription product ids, which are the same in both stores. */
export const PRO_PLAN_IDS = {
  yearly: 'traction_pro_yearly',
  monthly: 'traction_pro_monthly',
} as const;
export type ProPlanId = (typeof PRO_PLAN_IDS)[keyof typeof PRO_PLAN_IDS];

export function isProPlanId(productId: unknown): productId is ProPlanId {
  return Object.values<unknown>(PRO_PLAN_IDS).includes(productId);
}

/** The features that the server can put in early access, which reserves them for Pro. */
export const EARLY_ACCESS_FEATURES = ['monthlyRecap'] as const;
export type EarlyAccessFeature = (typeof EARLY_ACCESS_FEATURES)[number];

const MAX_RECEIPT_LENGTH = 20_000;
const MAX_NOTICE_LENGTH = 100_000;
const MAX_NOTICES_PER_MINUTE = 3000;

export const receiptSchema = z.object({
  store: z.enum(APP_STORES),
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type Receipt = z.output<typeof receiptSchema>;

export const billingRoutes = {
  submitReceipt: defineRoute({
    method: 'POST',
    path: '/billing/receipts',
    summary: 'Verify a store receipt and update Pro',
    access: 'account',
    maxRequestsPerMinute: 30,
    body: receiptSchema,
    response: userSchema,
  }),
  getSubscription: defineRoute({
    method: 'GET',
    path: '/billing/subscription',
    summary: 'Get the store that bills the active subscription',
    access: 'account',
    response: z.object({ store: z.enum(APP_STORES).nullable() }),
  }),
  receiveAppleNotice: defineRoute({
    method: 'POST',
    path: '/billing/notices/apple',
    summary: 'Receive an App Store Server Notification (version 2)',
    access: 'public',
    maxRequestsPerMinute: MAX_NOTICES_PER_MINUTE,
    body: z.object({ signedPayload: z.string().min(1).max(MAX_NOTICE_LENGTH) }),
  }),
  receiveGoogleNotice: defineRoute({
    method: 'POST',
    path: '/billing/notices/google',
    summary: 'Receive a Play real-time developer notification from an authenticated Pub/Sub push',
    access: 'public',
    maxRequestsPerMinute: MAX_NOTICES_PER_MINUTE,
    body: z.object({ message: z.object({ data: z.string().min(1).max(MAX_NOTICE_LENGTH) }) }),
  }),
  getFeatures: defineRoute({
    method: 'GET',
    path: '/features',
    summary: 'List the features that are in early access',
    access: 'guest',
    response: z.object({ earlyAccess: z.array(z.string()) }),
  }),
};

export const billingRefusals = {
  invalidReceipt: defineRefusal(422, 'invalid_receipt', {
    en: 'The store did not confirm this purchase.',
    fr: 'Le store n’a pas confirmé cet achat.',
  }),
  purchaseOwnedByOtherAccount: defineRefusal(409, 'purchase_owned_by_other_account', {
    en: 'This subscription belongs to another Traction account. Sign in to that one to use it.',
    fr: 'Cet abonnement est lié à un autre compte Traction. Connecte-toi à ce compte pour en profiter.',
  }),
};
