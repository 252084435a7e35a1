// Generates a certificate chain with the structure of the App Store's, and signs with its leaf.
import 'reflect-metadata';

import { webcrypto } from 'node:crypto';

import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([0x05, 0x00]);
const CA_EXTENSION = new BasicConstraintsExtension(true);
const APPLE_INTERMEDIATE_EXTENSION = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const APPLE_LEAF_EXTENSION = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);

interface Identity {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

interface CertificateChain {
  rootCertificate: Buffer;
  signPayload(payload: JWTPayload): Promise<string>;
}

export async function generateCertificateChain(): Promise<CertificateChain> {
  const root = await issueCertificate('CN=Test Root', [CA_EXTENSION]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [CA_EXTENSION, APPLE_INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = await issueCertificate('CN=Test Leaf', [APPLE_LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}

/** Without `issuer`, the certificate is self-signed. */
async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: Identity,
): Promise<Identity> {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, privateKey };
}
