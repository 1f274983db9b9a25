import { formatDate } from '@photo-proof/protocol/presentation';
import type { Page } from '../../http/send-page';
import { DeletionForm, type DeletionFormState } from './deletion-form';
import type { AccountSummary } from './load-account';

export function createDeleteAccountPage({ user, plan }: AccountSummary, formState: DeletionFormState): Page {
  const paidUntil = plan.periods.at(-1)?.end;
  return {
    title: 'Delete your account',
    subtitle: user.email,
    content: (
      <section class="stack">
        <p class="notice fail">
          <strong>This cannot be undone.</strong> Every pack, photo and video in this account is erased, every
          link you have shared stops working, and you are signed out everywhere.
        </p>
        {paidUntil && (
          <p>You also lose your plan, which is paid until {formatDate(paidUntil.toISOString())}.</p>
        )}
        <p>
          <a href="/account#packs">Download your packs first</a>: a downloaded pack can be verified for ever.
          The <a href="/privacy">privacy page</a> says exactly what is erased.
        </p>
        <DeletionForm action="/account/delete" buttonLabel="Delete account" {...formState} />
      </section>
    ),
  };
}

export const ACCOUNT_DELETED_PAGE: Page = {
  title: 'Your account has been deleted',
  content: (
    <p>
      Your packs are gone and their links no longer work. You can still{' '}
      <a href="/verify">check any pack that you downloaded</a>. Uninstall the app to remove what it keeps on
      your phone.
    </p>
  ),
};
