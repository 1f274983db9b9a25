import type { Evidence } from '../schemas/evidence';
import type { Pack } from '../schemas/pack';

/** A pack before `layer_results` and the seal are added: all that the device layers read. */
export interface UnsealedPack extends Pick<Pack, 'manifest' | 'captures'> {
  evidence: Omit<Evidence, 'layer_results'>;
}
