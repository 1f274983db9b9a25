import type { LayerStatus, Verdict } from '@photo-proof/protocol';
import {
  CAPTURE_STATUS_TITLES,
  LAYER_STATUS_TITLES,
  VERDICT_TITLES,
} from '@photo-proof/protocol/presentation';
import {
  Check,
  CircleQuestionMark,
  Hourglass,
  Minus,
  TriangleAlert,
  X,
  type LucideIcon,
} from 'lucide-preact';
import type { JSX } from 'preact';
import type { CaptureCheckStatus } from '../checking/pack-check';

export type StatusName = Verdict | LayerStatus | CaptureCheckStatus;

interface StatusStyle {
  tone: 'pass' | 'caution' | 'fail' | 'neutral';
  Icon: LucideIcon;
}

const PASS: StatusStyle = { tone: 'pass', Icon: Check };
const CAUTION: StatusStyle = { tone: 'caution', Icon: TriangleAlert };
const FAIL: StatusStyle = { tone: 'fail', Icon: X };
const ABSENT: StatusStyle = { tone: 'neutral', Icon: Minus };
const UNKNOWN: StatusStyle = { tone: 'neutral', Icon: CircleQuestionMark };

export const STATUS_STYLES: Record<StatusName, StatusStyle> = {
  verified: PASS,
  caution: CAUTION,
  incomplete: UNKNOWN,
  failed: FAIL,
  pass: PASS,
  fail: FAIL,
  absent: ABSENT,
  unchanged: PASS,
  file_changed: FAIL,
  record_changed: FAIL,
  not_supplied: UNKNOWN,
  redacted: ABSENT,
  unproven: CAUTION,
  not_checked: UNKNOWN,
  checking: { tone: 'neutral', Icon: Hourglass },
};

const STATUS_TITLES: Record<StatusName, string> = {
  ...VERDICT_TITLES,
  ...LAYER_STATUS_TITLES,
  ...CAPTURE_STATUS_TITLES,
  not_checked: 'Not checked',
  checking: 'Checking',
};

export function Status({ name }: { name: StatusName }): JSX.Element {
  const { tone, Icon } = STATUS_STYLES[name];
  return (
    <span class={`status ${tone}`}>
      <Icon size={16} strokeWidth={2.5} />
      {STATUS_TITLES[name]}
    </span>
  );
}
