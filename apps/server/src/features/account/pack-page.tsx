import { formatPrice, type ArchivalQuote } from '@photo-proof/api';
import { formatCount, formatDate, formatLocalTime, getPackTitle } from '@photo-proof/protocol/presentation';
import type { VNode } from 'preact';
import type { Page } from '../../http/send-page';
import type { CheckoutRow } from '../billing/checkout-row';
import { describePack } from '../retention/describe-pack';
import type { LivePack } from '../retention/live-packs';
import { DeletionForm, type DeletionFormState } from './deletion-form';
import { Form } from './form-controls';
import { PendingPaymentNotice } from './pending-payment-notice';

interface PackPageState extends DeletionFormState {
  pack: LivePack;
  quotes: ArchivalQuote[];
  pendingCheckout: CheckoutRow | undefined;
}

function QuoteRow({ years, archival_until, price }: ArchivalQuote): VNode {
  return (
    <li class="row">
      <div>
        <strong>{formatCount(years, 'more year')}</strong>
        <p class="muted">Until {formatDate(archival_until)}</p>
      </div>
      <button class="button" name="years" value={years}>
        <span class="visually-hidden">Order {formatCount(years, 'more year')}: </span>
        {formatPrice(price, 'en')}
      </button>
    </li>
  );
}

export function createPackPage({ pack, quotes, pendingCheckout, ...formState }: PackPageState): Page {
  const path = `/account/packs/${pack.id}`;
  return {
    title: getPackTitle(pack),
    subtitle: describePack(pack),
    content: (
      <>
        <section class="stack">
          <dl class="title-block">
            <div>
              <dt>Expires</dt>
              <dd>{formatLocalTime(pack.available_until.toISOString())}</dd>
            </div>
          </dl>
          {pendingCheckout && <PendingPaymentNotice checkout={pendingCheckout} />}
        </section>
        <section class="stack">
          <h2>Download</h2>
          <p>A downloaded zip can be verified for ever, even after the pack has expired or been deleted.</p>
          <div class="actions">
            <a class="button primary" href={`${path}/pack.zip`}>
              Zip of originals
            </a>
            <a class="button" href={`${path}/report.pdf`}>
              PDF report
            </a>
            <a class="button" href={`${path}/court-bundle.zip`}>
              Court bundle
            </a>
          </div>
        </section>
        <Form action={`${path}/archival`} csrfToken={formState.csrfToken}>
          <h2>Buy archival</h2>
          <p>Keep this pack and its links online for longer, whatever your plan.</p>
          <ul class="rows">
            {quotes.map((quote) => (
              <QuoteRow {...quote} />
            ))}
          </ul>
        </Form>
        <section class="stack">
          <h2>Delete this pack</h2>
          <p>
            Its photos and videos are erased at once and its links stop working. This cannot be undone, and
            the pack still counts towards your plan.
          </p>
          <DeletionForm action={`${path}/delete`} buttonLabel="Delete pack" {...formState} />
        </section>
      </>
    ),
  };
}
