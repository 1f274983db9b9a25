import { errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../http/api-error';
import type { Settings } from '../../settings/settings';
import type { AuthDependencies } from './auth-dependencies';
import { computeHmac } from './secrets';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

interface AccessTokenClaims {
  userId: string;
  sessionId: string;
}

function deriveSigningKey(settings: Settings): Uint8Array {
  return Buffer.from(computeHmac(settings, 'access-token', 'signing-key'), 'base64url');
}

export function signAccessToken(
  { settings, clock }: AuthDependencies,
  { userId, sessionId }: AccessTokenClaims,
): Promise<string> {
  const issuedAt = Math.floor(clock.now().getTime() / 1000);
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ACCESS_TOKEN_LIFETIME_SECONDS)
    .sign(deriveSigningKey(settings));
}

/** Checks the signature and the expiry, not whether the session still exists. */
export async function verifyAccessToken(
  { settings, clock }: AuthDependencies,
  accessToken: string,
): Promise<AccessTokenClaims> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      accessToken,
      deriveSigningKey(settings),
      {
        algorithms: ['HS256'],
        currentDate: clock.now(),
      },
    );
    return { userId: payload.sub, sessionId: payload.sid };
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw createUnauthorizedError(
      `the access token is ${error instanceof errors.JWTExpired ? 'expired' : 'invalid'}`,
    );
  }
}

export function createUnauthorizedError(message: string): ApiError {
  return new ApiError('unauthorized', message, { 'www-authenticate': 'Bearer' });
}
