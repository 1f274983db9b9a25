import { layerNameSchema, type LayerName } from '@photo-proof/protocol';
import { LAYER_TEXT } from '@photo-proof/protocol/presentation';
import type { JSX } from 'preact';
import type { PackCheck } from '../checking/pack-check';
import { Status } from '../ui/status';

export function LayerList({ check }: { check: PackCheck }): JSX.Element {
  return (
    <ol class="rows layers" aria-label="Layers">
      {layerNameSchema.options.map((layer) => (
        <LayerRow key={layer} layer={layer} check={check} />
      ))}
    </ol>
  );
}

function LayerRow({ layer, check }: { layer: LayerName; check: PackCheck }): JSX.Element {
  const report = layer === 'hash' ? check.report.value : check.signatureReport.value;
  const result = report?.layers.find((candidate) => candidate.layer === layer);
  const status = result?.status ?? check.pendingStatus.value;
  return (
    <li data-layer={layer} data-status={status}>
      <strong>{LAYER_TEXT[layer].title}</strong>
      <Status name={status} />
      <p>{result?.detail ?? LAYER_TEXT[layer].proves}</p>
    </li>
  );
}
