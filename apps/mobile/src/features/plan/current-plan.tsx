import { PLANS, type Account } from '@photo-proof/api';
import type { ReactNode } from 'react';
import { formatDate } from '../../ui/format-dates';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TitleBlock, TitleBlockCell } from '../../ui/title-block';

export function getPlanTitle({ tier, billing_period }: Pick<Account, 'tier' | 'billing_period'>): string {
  const { name } = PLANS[tier];
  return { none: name, month: `${name}, monthly`, year: `${name}, yearly` }[billing_period];
}

export function CurrentPlan({ account }: { account: Account }): ReactNode {
  const { packs_used, pack_limit, period_start, period_end } = account;
  const period =
    period_start && period_end
      ? `from ${formatDate(period_start)} to ${formatDate(period_end)}`
      : 'since the account was created';
  return (
    <>
      <Row style={{ paddingVertical: 20 }}>
        <Text variant="label" color="textMuted">
          Current plan
        </Text>
        <Stack gap={8}>
          <Text variant="display">{getPlanTitle(account)}</Text>
          <ProgressBar
            label="Packs used"
            fraction={packs_used / pack_limit}
            color={packs_used < pack_limit ? 'accent' : 'fail'}
          />
          <Text variant="secondary" color="textMuted">
            {packs_used} of {pack_limit} packs used {period}. Deleted packs count too.
          </Text>
        </Stack>
      </Row>
      <TitleBlock>
        <TitleBlockCell label="Packs kept for" value={PLANS[account.tier].retentionLabel} />
        <TitleBlockCell
          label="Renewal date"
          value={period_end ? formatDate(period_end) : 'None'}
          detail={describeNextPeriod(account)}
        />
      </TitleBlock>
    </>
  );
}

function describeNextPeriod({ next_tier, paid_until }: Account): string | undefined {
  if (next_tier === null || paid_until === null) return;
  return next_tier === 'free'
    ? 'Then Free, unless you renew'
    : `Then ${PLANS[next_tier].name}. Paid until ${formatDate(paid_until)}`;
}
