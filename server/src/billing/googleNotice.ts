import { APPLICATION_ID } from '@traction/core/api/billing';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** What the OpenID token of a Pub/Sub push must match. */
export interface NoticeSender {
  audience: string;
  serviceAccountEmail: string;
  getKey: JWTVerifyGetKey;
}

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();

const notificationSchema = z.object({
  packageName: z.literal(APPLICATION_ID),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

export async function assertNoticeSender(sender: NoticeSender, authorization = ''): Promise<void> {
  const { payload } = await jwtVerify(authorization.replace(/^Bearer /i, ''), sender.getKey, {
    algorithms: ['RS256'],
    issuer: GOOGLE_ISSUERS,
    audience: sender.audience,
    requiredClaims: ['exp'],
  }).catch((cause: unknown) => {
    throw new RefusalError(commonRefusals.forbidden, { cause });
  });
  // Google signs a token with this audience for any service account that asks for one.
  if (payload.email !== sender.serviceAccountEmail || payload.email_verified !== true) {
    throw new RefusalError(commonRefusals.forbidden);
  }
}

/** Returns null for a test notification, another app's notification or an unknown format. */
export function parsePurchaseToken(base64Payload: string): string | null {
  try {
    const { subscriptionNotification, voidedPurchaseNotification } = notificationSchema.parse(
      JSON.parse(Buffer.from(base64Payload, 'base64').toString()),
    );
    return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken ?? null;
  } catch {
    return null;
  }
}
