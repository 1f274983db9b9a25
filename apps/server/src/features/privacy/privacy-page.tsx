import { PLANS } from '@photo-proof/api';
import type { Page } from '../../http/send-page';
import { PAYMENT_GRACE_DAYS } from '../retention/is-pack-live';

const STORED_DATA = (
  <>
    <h2>What this server stores</h2>
    <ul>
      <li>
        <strong>Your account:</strong> your e-mail address, a hash of your password, your Google account id if
        you use Google, when you signed up, your sessions, and when we last sent you a reminder.
      </li>
      <li>
        <strong>Your phones:</strong> each phone's public key and the certificates that vouch for it, which
        name its Android version and security state. Private keys and biometric data never leave the phone.
      </li>
      <li>
        <strong>Your packs:</strong> the original photos and videos with their sound, smaller previews, the
        time and position of each capture, the phone's make and model, everything you typed (title, note,
        captions, your name), the signatures, and Google's verdict on the phone and the app.
      </li>
      <li>
        <strong>Your links and collections,</strong> with their labels and names.
      </li>
      <li>
        <strong>Your plan and orders:</strong> item, price, reference and dates. No card or bank details.
      </li>
      <li>
        <strong>For a short time:</strong> mail that is waiting to be sent, the address and a hash of each
        sign-in code (20 minutes at most), and counters that limit abuse (about a day at most). The counters
        hold keyed hashes, never an e-mail or IP address.
      </li>
    </ul>
    <p>
      The server's log records the kind, result and duration of each request. It holds no e-mail address, IP
      address, link, position or title. Verify pages set no cookie. The account page sets two, to keep you
      signed in and to protect its forms.
    </p>
  </>
);

const SHARED_DATA = (
  <>
    <h2>Who else sees anything</h2>
    <ul>
      <li>
        <strong>Anyone who has one of your links</strong> sees the pack's title, note and phone details, your
        name if you gave one, and the captures which that link shows, with their times and positions. You can
        revoke a link at any time.
      </li>
      <li>
        <strong>Google</strong> checks the phone and the app when you seal a pack, and receives a hash of the
        pack, not its content. It also handles Google sign-in. Crash reports (Firebase Crashlytics) carry
        error codes, stack traces, the phone's model and an installation id: no media, positions, titles or
        links.
      </li>
      <li>
        <strong>A timestamp authority,</strong> if this server uses one, receives a hash of each seal.
      </li>
      <li>
        <strong>The operator of this server,</strong> and its hosting and mail providers, hold the data above
        in order to run the service. Reminder mails name your packs' titles.
      </li>
    </ul>
    <p>Maps are drawn by this server, so no map service learns a position.</p>
  </>
);

const DELETED_DATA = (
  <>
    <h2>When a pack expires or you delete it</h2>
    <p>
      A pack is kept for {PLANS.free.retentionLabel} on Free, {PLANS.personal.retentionLabel} on Personal and{' '}
      {PLANS.pro.retentionLabel} on Pro, plus any archival you buy, and up to {PAYMENT_GRACE_DAYS} days more
      while we wait for a payment. An upload that is never sealed is removed after 7 days.
    </p>
    <p>
      <strong>Erased:</strong> the photos, videos, previews, positions, signatures, links and everything you
      typed. This happens at once when you delete, and within a day of expiry. If the storage is unavailable
      at that moment, nobody can open the files, and the server retries until they are gone.
    </p>
    <p>
      <strong>Kept until you delete your account:</strong> the pack's id, profile and collection; when it was
      started, uploaded, sealed and due to expire; its orders; the type and size of each file; and SHA-256
      hashes of the files and the pack. They count the pack towards your plan and let a later photo refer to
      an earlier one. A photo cannot be rebuilt from its hash.
    </p>
    <h2>When you delete your account</h2>
    <p>
      Delete it in the app's Settings or on <a href="/account">your account page</a>. Everything above is
      erased, including your address and orders, and every session and link ends at once. Only random ids, no
      longer tied to you, stay in the server's task lists until those tasks finish, and the abuse counters run
      out by themselves.
    </p>
    <p>
      Deletion cannot reach copies that you or a recipient downloaded, mail already sent, the operator's bank
      records, or the operator's backups until they are replaced.
    </p>
  </>
);

export const PRIVACY_PAGE: Page = {
  title: 'Privacy',
  subtitle: 'What is stored, who sees it, and what remains after deletion.',
  content: (
    <article class="prose">
      <p class="notice">
        <strong>
          Your photos and videos are never used for advertising, analytics or machine-learning training.
        </strong>{' '}
        They are shared only through links that you send.
      </p>
      {STORED_DATA}
      {SHARED_DATA}
      {DELETED_DATA}
    </article>
  ),
};
