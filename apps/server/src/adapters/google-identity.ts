import { emailSchema } from '@photo-proof/api';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import * as z from 'zod';
import type { GoogleIdentity, IdTokenResult } from '../ports/google-identity';

const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 60;

/** Every other error of `jwtVerify` is a failure to load the key set. */
const TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema,
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  hd: z.string().optional(),
});

interface GoogleIdentityOptions {
  keySetUrl: string;
  /** With none, every token is refused. */
  clientIds: string[];
  timeoutMs?: number;
}

function readClaims(payload: unknown): IdTokenResult {
  const claims = claimsSchema.safeParse(payload);
  if (!claims.success) return { isValid: false, reason: 'expected the claims "sub" and "email"' };
  const { sub, email, email_verified, hd } = claims.data;
  return {
    isValid: true,
    account: { subject: sub, email, isEmailVerified: email_verified, hostedDomain: hd || null },
  };
}

export function createGoogleIdentity({
  keySetUrl,
  clientIds,
  timeoutMs = 5000,
}: GoogleIdentityOptions): GoogleIdentity {
  const keySet = createRemoteJWKSet(new URL(keySetUrl), { timeoutDuration: timeoutMs });
  return {
    async verifyIdToken(idToken, now) {
      if (clientIds.length === 0)
        return { isValid: false, reason: 'Google sign-in is not configured on this server' };
      try {
        const { payload } = await jwtVerify(idToken, keySet, {
          algorithms: ['RS256'],
          issuer: ISSUERS,
          audience: clientIds,
          requiredClaims: ['exp'],
          currentDate: now,
          clockTolerance: CLOCK_TOLERANCE_SECONDS,
        });
        return readClaims(payload);
      } catch (error) {
        if (!TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) throw error;
        return { isValid: false, reason: (error as Error).message };
      }
    },
  };
}
