export interface GoogleAccount {
  /** Google's permanent id of the account. Its address can change. */
  subject: string;
  /** In lower case. */
  email: string;
  isEmailVerified: boolean;
  /** Set for a Google Workspace account. */
  hostedDomain: string | null;
}

export type IdTokenResult = { isValid: true; account: GoogleAccount } | { isValid: false; reason: string };

export interface GoogleIdentity {
  /** Rejects only when the token cannot be checked, because Google's keys are unavailable. */
  verifyIdToken(idToken: string, now: Date): Promise<IdTokenResult>;
}
