import type { LayerName } from '../schemas/layer-result';
import type { Pack } from '../schemas/pack';
import type { VerificationReport } from '../verification/report';

/** A pack that has been through `verifyPack`, whatever its verdict. */
export interface VerifiedPack {
  pack: Pack;
  report: VerificationReport;
  nearestTown?: string | null;
}

export function isLayerPassing({ layers }: VerificationReport, name: LayerName): boolean {
  return layers.some(({ layer, status }) => layer === name && status === 'pass');
}
