import { PRO_PLAN_IDS } from '@traction/core/api/billing';
import { z } from 'zod';

const sandboxPurchaseSchema = z.object({
  purchaseId: z.string(),
  accountId: z.string().nullable(),
  planId: z.enum(PRO_PLAN_IDS),
  expiresAt: z.iso.datetime(),
  reportedAt: z.iso.datetime(),
});
export type SandboxPurchase = z.output<typeof sandboxPurchaseSchema>;

/** A sandbox receipt is unsigned JSON, which only the dev server accepts. */
export function encodeSandboxReceipt(purchase: SandboxPurchase): string {
  return JSON.stringify(purchase);
}

export function decodeSandboxReceipt(receipt: string): SandboxPurchase {
  return sandboxPurchaseSchema.parse(JSON.parse(receipt));
}
