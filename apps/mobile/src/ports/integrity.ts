/** Play Integrity's standard request. */
export interface Integrity {
  /** Starts the slow preparation of the token provider, if it is not prepared. Never throws. */
  prepare(): void;
  /** Null if this phone or build cannot get a token. Rejects on a failure that a retry may resolve. */
  requestToken(requestHash: string): Promise<string | null>;
}
