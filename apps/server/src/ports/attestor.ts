import type { IntegrityVerdict } from '@photo-proof/protocol';

/** The longest that `decodeIntegrityToken` may take. */
export const ATTESTOR_TIMEOUT_MS = 10_000;

export interface Attestor {
  /** Rejects when the provider refuses or times out. Only a token's first decoding gives a full verdict. */
  decodeIntegrityToken(integrityToken: string): Promise<IntegrityVerdict>;
}
