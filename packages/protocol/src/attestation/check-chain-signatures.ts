import {
  createSignatureVerifier,
  ED25519,
  type SignatureAlgorithm,
  type SignatureOutcome,
} from '../crypto/signature-verifier';
import { OIDS } from '../der/object-identifiers';
import type { Certificate } from '../der/read-certificate';
import { createSignatureCheck } from '../verification/create-check';
import type { CheckResult } from '../verification/report';
import type { AttestationChain } from './attestation-chain';

const CERTIFICATE_ALGORITHMS: Record<string, SignatureAlgorithm> = {
  [OIDS.ecdsaWithSha256]: { name: 'ECDSA', hash: 'SHA-256' },
  [OIDS.ecdsaWithSha384]: { name: 'ECDSA', hash: 'SHA-384' },
  [OIDS.ecdsaWithSha512]: { name: 'ECDSA', hash: 'SHA-512' },
  [OIDS.rsaWithSha256]: { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' },
  [OIDS.rsaWithSha384]: { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-384' },
  [OIDS.rsaWithSha512]: { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-512' },
  [OIDS.ed25519]: ED25519,
  [OIDS.mlDsa44]: { name: 'ML-DSA-44' },
  [OIDS.mlDsa65]: { name: 'ML-DSA-65' },
  [OIDS.mlDsa87]: { name: 'ML-DSA-87' },
};

/** Outcomes by certificate and issuer. The two chains of a pack usually differ only in their leaves. */
export type ChainLinkCache = Map<string, Promise<SignatureOutcome>>;

/** Follows the supplied order: on real phones, issuer names and CA flags are often wrong. */
export function checkChainSignatures(chain: AttestationChain, cache: ChainLinkCache): Promise<CheckResult[]> {
  const checks = chain.certificates.flatMap((certificate, index) => {
    const issuer = chain.certificates[index + 1];
    if (!issuer) return [];
    const cacheKey = chain.encodedCertificates.slice(index, index + 2).join();
    const outcome = cache.get(cacheKey) ?? verifyCertificate(certificate, issuer);
    cache.set(cacheKey, outcome);
    return [checkLink(outcome, index)];
  });
  return Promise.all(checks);
}

async function verifyCertificate(certificate: Certificate, issuer: Certificate): Promise<SignatureOutcome> {
  const { signatureAlgorithm, signedBytes, signature } = certificate;
  const algorithm = CERTIFICATE_ALGORITHMS[signatureAlgorithm];
  if (!algorithm) {
    return { status: 'unsupported', description: `this verifier does not support ${signatureAlgorithm}` };
  }
  return createSignatureVerifier(issuer.publicKeySpki, algorithm)(signedBytes, signature);
}

async function checkLink(outcome: Promise<SignatureOutcome>, index: number): Promise<CheckResult> {
  return createSignatureCheck(await outcome, {
    id: `chain.${index}.signature`,
    passDetail: `The key’s certificate ${index + 1} is signed by certificate ${index + 2}.`,
    failDetail: `The key’s certificate ${index + 1} is not signed by certificate ${index + 2}.`,
  });
}
