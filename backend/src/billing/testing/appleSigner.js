import 'reflect-metadata';
import { createHash } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

async function issue(issuer, { name, ca = false, mark, notAfter = '2040-01-01' }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new BasicConstraintsExtension(ca), ...(mark ? [new Extension(mark, false, ASN1_NULL)] : [])],
  });
  return { keys, certificate };
}

export const createRoot = () => issue(null, { name: 'Mock root', ca: true });

export const fingerprintOf = (root) => createHash('sha256').update(Buffer.from(root.certificate.rawData)).digest('hex');

/** Signs as the App Store does, under `root`. The options spoil the `intermediate`, the `leaf` or the chain that is shown. */
export async function createSigner(root, { intermediate: middle, leaf: end, show = (chain) => chain } = {}) {
  const intermediate = await issue(root, { name: 'Mock CA', ca: true, mark: '1.2.840.113635.100.6.2.1', ...middle });
  const leaf = await issue(intermediate, { name: 'Mock store', mark: '1.2.840.113635.100.6.11.1', ...end });
  const chain = [leaf, intermediate, root];
  const x5c = show(chain).map(({ certificate }) => certificate.toString('base64'));
  const sign = (payload) =>
    new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.keys.privateKey);
  return { sign, chain };
}
