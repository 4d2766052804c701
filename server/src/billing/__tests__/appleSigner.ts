import { generateKeyPairSync, randomUUID, X509Certificate } from 'node:crypto';
import { APPLICATION_ID, PRO_PLAN_IDS } from '@traction/core/api/billing';
import { DAY_MS } from '@traction/core/duration';
import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';

export const APP_APPLE_ID = 1234567890;

const ASN1_NULL = '0500';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
const APPLE_INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: ASN1_NULL };
const APPLE_LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: ASN1_NULL };

function issueCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' }),
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

/** Signs as the App Store does, with a self-made chain that carries Apple's two extensions. */
export function createAppleSigner({ ocspUrl } = {}) {
  const ocsp = ocspUrl ? [{ extname: 'authorityInfoAccess', array: [{ ocsp: ocspUrl }] }] : [];
  const root = issueCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [CA_EXTENSION, APPLE_INTERMEDIATE_EXTENSION, ...ocsp],
    root,
  );
  const leaf = issueCertificate('Test Leaf', [APPLE_LEAF_EXTENSION, ...ocsp], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload) {
    return new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey);
  }

  async function signNotice(notificationType, transaction, renewalInfo = {}) {
    const { environment, bundleId, signedDate } = transaction;
    const data = {
      appAppleId: APP_APPLE_ID,
      bundleId,
      environment,
      signedTransactionInfo: await signPayload(transaction),
      signedRenewalInfo: await signPayload({ environment, signedDate, ...renewalInfo }),
    };
    return signPayload({ notificationType, signedDate, data });
  }

  return { rootCertificate: root.der, signPayload, signNotice };
}

export function buildTransaction(appAccountToken, overrides = {}) {
  const transactionId = randomUUID();
  return {
    transactionId,
    originalTransactionId: transactionId,
    bundleId: APPLICATION_ID,
    productId: PRO_PLAN_IDS.monthly,
    environment: 'Production',
    expiresDate: Date.now() + 30 * DAY_MS,
    signedDate: Date.now(),
    appAccountToken,
    ...overrides,
  };
}
