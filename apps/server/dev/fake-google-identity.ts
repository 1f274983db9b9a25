import { emailSchema } from '@photo-proof/api';
import type { GoogleIdentity } from '../src/ports/google-identity';

/** Accepts `fake-google:<email>` as the ID token of a personal Google account with that address. */
export function createFakeGoogleIdentity(): GoogleIdentity {
  return {
    async verifyIdToken(idToken) {
      const { data: email } = emailSchema.safeParse(idToken.match(/^fake-google:(.+)$/)?.[1]);
      if (!email) return { isValid: false, reason: 'expected fake-google:<email>' };
      return {
        isValid: true,
        account: { subject: `subject-${email}`, email, isEmailVerified: true, hostedDomain: null },
      };
    },
  };
}
