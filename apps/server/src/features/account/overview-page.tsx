import type { PackList, PlanOffer } from '@photo-proof/api';
import type { Page } from '../../http/send-page';
import { Form } from './form-controls';
import type { AccountSummary } from './load-account';
import { PackListSection, type PackFilter } from './pack-list-section';
import { PendingPaymentNotice } from './pending-payment-notice';
import { PlanSection } from './plan-section';

interface Overview {
  csrfToken: string;
  account: AccountSummary;
  offers: PlanOffer[];
  packList: PackList;
  filter: PackFilter;
  isPackDeleted: boolean;
}

export function createOverviewPage({
  csrfToken,
  account,
  offers,
  packList,
  filter,
  isPackDeleted,
}: Overview): Page {
  return {
    title: 'Your account',
    subtitle: account.user.email,
    content: (
      <>
        {isPackDeleted && (
          <p class="notice pass" role="status">
            <strong>Pack deleted.</strong> Its links no longer work.
          </p>
        )}
        {account.pendingCheckout && <PendingPaymentNotice checkout={account.pendingCheckout} />}
        <PlanSection csrfToken={csrfToken} account={account} offers={offers} />
        <PackListSection packList={packList} filter={filter} />
        <Form action="/account/sign-out" csrfToken={csrfToken} layout="actions">
          <button class="button">Sign out</button>
          <a class="button danger" href="/account/delete">
            Delete account
          </a>
        </Form>
      </>
    ),
  };
}
