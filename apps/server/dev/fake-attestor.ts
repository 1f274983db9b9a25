import { decodeSimulatedIntegrityToken } from '@photo-proof/protocol/dev';
import type { Attestor } from '../src/ports/attestor';

/** Decodes the simulated device's tokens and refuses every other, as Google refuses a foreign one. */
export function createFakeAttestor(): Attestor {
  return {
    async decodeIntegrityToken(integrityToken) {
      const verdict = decodeSimulatedIntegrityToken(integrityToken);
      if (!verdict) throw new Error('integrityToken is not a token of the simulated device');
      return verdict;
    },
  };
}
