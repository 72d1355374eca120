// Verifies a JWS that the App Store signed, offline, against a pinned root certificate.

import { X509Certificate } from 'node:crypto'

import 'reflect-metadata'
import { X509Certificate as ParsedCertificate } from '@peculiar/x509'
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose'

import { createInvalidReceiptError } from '#src/payments/errors.js'

// SHA-256 of Apple Root CA - G3, which expires in April 2039.
export const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79'

// Apple's root also issues certificates to developers. These extensions mark the store's own.
export const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1'
export const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'

function isIssuedBy (certificate, issuer) {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey)
}

function hasExtension (certificate, oid) {
  return new ParsedCertificate(certificate.raw).getExtension(oid) !== null
}

function isValidAt (certificate, timeMs) {
  return Date.parse(certificate.validFrom) <= timeMs && timeMs <= Date.parse(certificate.validTo)
}

function verifyChain ({ x5c, signedDate, rootFingerprint }) {
  if (x5c?.length !== 3) throw new Error('x5c must hold 3 certificates')
  const chain = x5c.map(base64 => new X509Certificate(Buffer.from(base64, 'base64')))
  const [leaf, intermediate, root] = chain

  if (root.fingerprint256 !== rootFingerprint) throw new Error('the root is not the pinned root')
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('a certificate was not issued by the next one in x5c')
  }
  if (!hasExtension(leaf, RECEIPT_SIGNING_OID) || !hasExtension(intermediate, INTERMEDIATE_OID)) {
    throw new Error('a certificate lacks its App Store extension')
  }
  if (!chain.every(certificate => isValidAt(certificate, signedDate))) {
    throw new Error(`a certificate is not valid at signedDate ${signedDate}`)
  }
  return leaf.publicKey
}

/** Returns the payload of `jws`, or throws 422 `invalid_receipt`. */
export async function verifyAppStoreSignature ({ jws, rootFingerprint }) {
  try {
    const payload = decodeJwt(jws)
    const { x5c } = decodeProtectedHeader(jws)
    const publicKey = verifyChain({ x5c, signedDate: payload.signedDate, rootFingerprint })
    await compactVerify(jws, publicKey, { algorithms: ['ES256'] })
    return payload
  } catch (error) {
    throw createInvalidReceiptError(`JWS verification failed: ${error.message}`)
  }
}
