import 'reflect-metadata';
import { createHash, X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';

// Any developer can get a certificate under Apple's root. These marks are on the App Store's own alone.
const LEAF_MARK = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';

const isIssuedBy = (certificate, issuer) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const isValidAt = (time) => (certificate) =>
  Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);

// Node lists no extensions.
const hasMark = (certificate, mark) => Boolean(new ParsedCertificate(certificate.raw).getExtension(mark));

/** The payload of a JWS that the App Store signed. It throws for any other. */
export async function readSignedByApple(jws, rootSha256) {
  const { x5c } = decodeProtectedHeader(jws);
  if (x5c?.length !== 3) throw new Error('The chain does not have three certificates.');
  const chain = x5c.map((der) => new X509Certificate(Buffer.from(String(der), 'base64')));
  const [leaf, intermediate, root] = chain;
  const payload = decodeJwt(jws);
  const trusted =
    createHash('sha256').update(root.raw).digest('hex') === rootSha256.toLowerCase() &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasMark(intermediate, INTERMEDIATE_MARK) &&
    hasMark(leaf, LEAF_MARK) &&
    chain.every(isValidAt(payload.signedDate));
  if (!trusted) throw new Error("The chain is not the App Store's.");
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return payload;
}
