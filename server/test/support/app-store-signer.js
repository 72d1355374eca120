// Makes a certificate chain shaped like Apple's, and signs payloads with it.

import { webcrypto, X509Certificate } from 'node:crypto'

import 'reflect-metadata'
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509'
import { CompactSign } from 'jose'

import { INTERMEDIATE_OID, RECEIPT_SIGNING_OID } from '#src/payments/app-store-signature.js'

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const ASN1_NULL = Uint8Array.of(5, 0)

async function createCertificate ({ name, issuer, isAuthority, oid, notAfter = new Date('2100-01-01') }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : [])
    ]
  })
  return { name, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) }
}

export function createRootCertificate () {
  return createCertificate({ name: 'Test Root', isAuthority: true })
}

export function getFingerprint (certificate) {
  return new X509Certificate(certificate.der).fingerprint256
}

/** Returns `sign(payload)`. `presentedRoot` is the root in `x5c`, whichever one issued the chain. */
export async function createAppStoreSigner ({ root, presentedRoot = root, ...overrides }) {
  const intermediate = await createCertificate({
    name: 'Test Intermediate',
    issuer: root,
    isAuthority: true,
    oid: INTERMEDIATE_OID,
    ...overrides.intermediate
  })
  const leaf = await createCertificate({
    name: 'Test Leaf',
    issuer: intermediate,
    isAuthority: false,
    oid: RECEIPT_SIGNING_OID,
    ...overrides.leaf
  })
  const x5c = [leaf, intermediate, presentedRoot].map(({ der }) => der.toString('base64'))

  return payload => new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })))
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(leaf.privateKey)
}
