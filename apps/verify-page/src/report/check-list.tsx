import type { CheckResult, LayerName, VerificationReport } from '@photo-proof/protocol';
import { getCheckAuthority, LAYER_TEXT } from '@photo-proof/protocol/presentation';
import type { JSX } from 'preact';
import { Status } from '../ui/status';

export function CheckList({ report }: { report: VerificationReport }): JSX.Element {
  return (
    <div>
      {report.layers.map(({ layer, checks }) => (
        <section key={layer} class="checks">
          <h3 class="label">{LAYER_TEXT[layer].title}</h3>
          <ul>
            {checks.map((check, index) => (
              <CheckRow key={index} layer={layer} check={check} />
            ))}
          </ul>
        </section>
      ))}
    </div>
  );
}

function CheckRow({ layer, check }: { layer: LayerName; check: CheckResult }): JSX.Element {
  return (
    <li data-check={check.id} data-status={check.status}>
      <Status name={check.status} />
      <div>
        <p>{check.detail}</p>
        <code class="muted">{check.id}</code>
      </div>
      <dl>
        <dt class="label">Expected</dt>
        <dd class="mono">{check.expected}</dd>
        <dt class="label">Actual</dt>
        <dd class="mono">{check.actual}</dd>
        <dt class="label">Vouched by</dt>
        <dd>{getCheckAuthority(layer, check.id)}</dd>
      </dl>
    </li>
  );
}
