import { formatPrice, PLANS, type PlanOffer } from '@photo-proof/api';
import { formatDate } from '@photo-proof/protocol/presentation';
import type { VNode } from 'preact';
import { describePurchase } from '../billing/describe-checkout';
import { describePlan } from '../plans/describe-plan';
import { Form } from './form-controls';
import type { AccountSummary } from './load-account';

function PlanFacts({ plan, usedPackCount }: AccountSummary): VNode {
  const { name, packLimit, retentionLabel } = PLANS[plan.tier];
  const [period] = plan.periods;
  return (
    <dl class="title-block">
      <div>
        <dt>Plan</dt>
        <dd>{name}</dd>
      </div>
      <div>
        <dt>Keeps packs for</dt>
        <dd>{retentionLabel}</dd>
      </div>
      {period && (
        <div>
          <dt>Renewal date</dt>
          <dd>{formatDate(period.end.toISOString())}</dd>
        </div>
      )}
      <div class="wide">
        <dt>{period ? `Packs sealed this billing ${period.billing_period}` : 'Packs sealed in total'}</dt>
        <dd>
          {usedPackCount} of {packLimit}
          <progress value={usedPackCount} max={packLimit} aria-label="Packs used" />
        </dd>
      </div>
      {plan.periods.length > 1 && (
        <div class="wide">
          <dt>Paid ahead</dt>
          <dd>{describePlan(plan)}</dd>
        </div>
      )}
    </dl>
  );
}

function OfferRow({ csrfToken, offer }: { csrfToken: string; offer: PlanOffer }): VNode {
  const { price, ...plan } = offer;
  const { packLimit, retentionLabel } = PLANS[plan.tier];
  const name = describePurchase({ kind: 'plan', ...plan });
  return (
    <li class="row">
      <div class="grow">
        <strong>{name}</strong>
        <p class="muted">
          {packLimit} packs, kept {retentionLabel}
        </p>
      </div>
      <Form action="/account/plan" csrfToken={csrfToken} hiddenValues={plan} layout="actions">
        <button class="button">
          <span class="visually-hidden">Order {name}: </span>
          {formatPrice(price, 'en')}
        </button>
      </Form>
    </li>
  );
}

interface PlanSectionProps {
  csrfToken: string;
  account: AccountSummary;
  offers: PlanOffer[];
}

export function PlanSection({ csrfToken, account, offers }: PlanSectionProps): VNode {
  return (
    <>
      <section class="stack" aria-label="Your plan">
        {account.usedPackCount >= PLANS[account.plan.tier].packLimit && (
          <p class="notice fail">
            <strong>Pack limit reached.</strong> New packs wait on your phone until your plan has room.
          </p>
        )}
        <PlanFacts {...account} />
      </section>
      <section class="stack">
        <h2>{account.plan.tier === 'free' ? 'Upgrade' : 'Renew or change your plan'}</h2>
        <ul class="rows">
          {offers.map((offer) => (
            <OfferRow csrfToken={csrfToken} offer={offer} />
          ))}
        </ul>
        <p class="muted">
          Plans do not renew by themselves. An upgrade starts when it is paid and extends the packs you
          already have. You keep all the time you have paid for.
        </p>
      </section>
    </>
  );
}
