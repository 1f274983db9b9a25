import type { WarningCode } from '@photo-proof/protocol';
import {
  formatList,
  LAYER_TEXT,
  WARNING_TITLES,
  type VerifiedPack,
} from '@photo-proof/protocol/presentation';
import { Info, TriangleAlert } from 'lucide-preact';
import type { JSX } from 'preact';

interface Caution {
  code?: WarningCode;
  title: string;
  detail: string;
  lowersVerdict: boolean;
}

/** The warnings, and the failed layers that the first sentence leaves out. Packs share identical entries. */
export function Cautions({ verifiedPacks }: { verifiedPacks: VerifiedPack[] }): JSX.Element | null {
  const cautionsByPack = verifiedPacks.map(listCautions);
  const cautions = [...new Map(cautionsByPack.flat().map((caution) => [getCautionKey(caution), caution]))];
  if (cautions.length === 0) return null;
  cautions.sort(([, left], [, right]) => Number(right.lowersVerdict) - Number(left.lowersVerdict));

  function describeScope(key: string): string {
    const packNumbers = cautionsByPack.flatMap((packCautions, index) =>
      packCautions.map(getCautionKey).includes(key) ? [String(index + 1)] : [],
    );
    if (packNumbers.length === verifiedPacks.length) return '';
    return ` (${packNumbers.length === 1 ? 'pack' : 'packs'} ${formatList(packNumbers)})`;
  }

  return (
    <ul class="cautions" aria-label="Warnings">
      {cautions.map(([key, { code, title, detail, lowersVerdict }]) => (
        <li key={key} class={lowersVerdict ? 'caution' : 'neutral'} data-warning={code}>
          {lowersVerdict ? <TriangleAlert size={20} /> : <Info size={20} />}
          <p>
            <strong>
              {title}
              {describeScope(key)}.
            </strong>{' '}
            {detail}
          </p>
        </li>
      ))}
    </ul>
  );
}

function getCautionKey({ title, detail }: Caution): string {
  return `${title} ${detail}`;
}

function listCautions({ report }: VerifiedPack): Caution[] {
  const failedLayers =
    report.verdict === 'failed' ? [] : report.layers.filter(({ status }) => status === 'fail');
  return [
    ...failedLayers.map(({ layer, detail, checks }) => ({
      title: `${LAYER_TEXT[layer].title} failed`,
      detail: checks.find(({ status }) => status === 'fail')?.detail ?? detail,
      lowersVerdict: true,
    })),
    ...report.warnings.map(({ code, detail, lowers_verdict }) => ({
      code,
      title: WARNING_TITLES[code],
      detail,
      lowersVerdict: lowers_verdict,
    })),
  ];
}
