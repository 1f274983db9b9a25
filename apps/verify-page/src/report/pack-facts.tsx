import { describeDevice, formatLocalTime } from '@photo-proof/protocol/presentation';
import type { JSX } from 'preact';
import type { PackCheck } from '../checking/pack-check';

interface FactProps {
  label: string;
  value: string | null | undefined;
  remark?: string | null;
  isWide?: boolean;
}

export function PackFacts({ check }: { check: PackCheck }): JSX.Element {
  const { manifest, seal } = check.pack;
  const report = check.signatureReport.value;
  const utcOffsetMinutes = check.captures.at(-1)?.record.utc_offset_minutes;
  const timestamp = report?.timestamps[0];
  return (
    <dl class="title-block">
      <Fact label="Nearest town" value={check.link?.nearest_town} remark="Not sealed" />
      <Fact label="Taken by" value={manifest.capturer_name} remark="Self-declared" />
      <Fact
        label="Sealed"
        value={formatLocalTime(seal.sealed_at, utcOffsetMinutes)}
        remark={
          timestamp &&
          `${timestamp.authority} confirms that the seal existed by ${formatLocalTime(timestamp.time, utcOffsetMinutes)}`
        }
        isWide
      />
      <Fact
        label="Phone"
        value={manifest.device_model ?? 'Model not stated'}
        remark={report && describeDevice(report.device)}
        isWide
      />
      <div class="wide">
        <dt>Pack ID</dt>
        <dd class="mono">{manifest.pack_id}</dd>
      </div>
    </dl>
  );
}

function Fact({ label, value, remark, isWide }: FactProps): JSX.Element | null {
  if (!value) return null;
  return (
    <div class={isWide ? 'wide' : undefined}>
      <dt>{label}</dt>
      <dd dir="auto">{value}</dd>
      {remark && <dd class="muted">{remark}</dd>}
    </div>
  );
}
