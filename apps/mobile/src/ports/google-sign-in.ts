export interface GoogleSignIn {
  /** Shows the account chooser. Null if the user dismisses it; rejects on any other failure. */
  requestIdToken(): Promise<string | null>;
}
