import { utc } from '@date-fns/utc';
import { formatCount, formatLocalTime, getPackTitle } from '@photo-proof/protocol/presentation';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { signUrl, type UrlSigner } from '../../http/signed-urls';
import { addDuration } from '../plans/add-duration';
import { describePack } from './describe-pack';
import { PAYMENT_GRACE_DAYS } from './is-pack-live';
import type { LivePack } from './live-packs';

/** Keeps the mail under the 102 kB at which Gmail clips a message. */
const MAX_LISTED_PACK_COUNT = 100;

/** The URL is signed for the owner, so it works without a link, and until the end of a payment grace. */
function describeExpiringPack(signer: UrlSigner, pack: LivePack): string {
  const urlExpiresAt = addDuration(pack.available_until, { days: PAYMENT_GRACE_DAYS });
  return [
    `${getPackTitle(pack)} (${describePack(pack)})`,
    `Expires: ${formatLocalTime(pack.available_until.toISOString())}`,
    `Download: ${signUrl(signer, `/downloads/packs/${pack.id}/pack.zip`, urlExpiresAt)}`,
  ].join('\n');
}

function composeSubject(packs: LivePack[], now: Date): string {
  const dayCounts = packs.map((pack) => differenceInCalendarDays(pack.available_until, now, { in: utc }));
  const [firstDayCount = 0] = dayCounts;
  const packCount = dayCounts.lastIndexOf(firstDayCount) + 1;
  const time = new Intl.RelativeTimeFormat('en', { numeric: 'auto' }).format(firstDayCount, 'day');
  return `${formatCount(packCount, 'Photo Proof pack')} will expire ${time}`;
}

/** `packs` are in the order in which they expire. */
export function composeReminder(signer: UrlSigner, packs: LivePack[]): { subject: string; text: string } {
  const unlistedCount = packs.length - MAX_LISTED_PACK_COUNT;
  const paragraphs = [
    'When a pack expires, its photos and videos are deleted and its links stop working. ' +
      'A pack that you have downloaded can be verified for ever.',
    ...packs.slice(0, MAX_LISTED_PACK_COUNT).map((pack) => describeExpiringPack(signer, pack)),
    unlistedCount > 0 && `Your account page lists ${formatCount(unlistedCount, 'more pack')} expiring soon.`,
    `To keep a pack online for longer, buy archival: ${signer.settings.PUBLIC_URL}/account`,
    'Anyone who has this message can use its download links, so do not forward it.',
  ];
  return {
    subject: composeSubject(packs, signer.clock.now()),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}
