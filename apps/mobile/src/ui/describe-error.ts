import { MAX_COLLECTION_PACK_COUNT, MAX_LINK_COUNT, MAX_UNSEALED_PACK_COUNT } from '@photo-proof/api';
import type { AppErrorCode } from '../errors/app-error';

const SERVER_PROBLEM = 'The server has a problem. Try again in a few minutes.';
const FILE_CHANGED = 'A file on this phone no longer matches what was signed when it was captured.';
const SIGNED_OUT = 'You have been signed out. Go to the Vault and sign in again.';
const NOT_UNDERSTOOD = "The server doesn't accept what this version of the app sent. Update the app.";
const TRANSFER_INTERRUPTED = 'A transfer was interrupted.';
const NOT_VOUCHED_FOR = "Google Play hasn't vouched for this phone yet.";
const UNKNOWN_PROBLEM = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: "Can't reach the server. Check your connection and try again.",
  internal_error: SERVER_PROBLEM,
  service_unavailable: SERVER_PROBLEM,
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  invalid_request: NOT_UNDERSTOOD,
  not_found: NOT_UNDERSTOOD,
  range_not_satisfiable: NOT_UNDERSTOOD,
  unsupported_media_type: NOT_UNDERSTOOD,
  aborted: TRANSFER_INTERRUPTED,
  invalid_url_signature: TRANSFER_INTERRUPTED,
  uploads_incomplete: TRANSFER_INTERRUPTED,
  url_expired: TRANSFER_INTERRUPTED,
  session_expired: SIGNED_OUT,
  unauthorized: SIGNED_OUT,
  invalid_refresh_token: SIGNED_OUT,
  invalid_credentials: 'Wrong e-mail or password.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  invalid_google_token: "Google couldn't confirm this account. Try again, or use your e-mail.",
  google_link_requires_password:
    'This e-mail already has an account. Enter its password to use Google with it.',
  invalid_challenge: "The server couldn't register this phone's signing key.",
  device_key_not_found: "The server has lost its record of this phone's signing key.",
  device_key_unavailable: "This phone's signing key isn't ready. Connect to the internet and try again.",
  device_key_replaced:
    "This phone's signing key was replaced, so the captures from before that can't be sealed. Save a copy of them first.",
  storage_full: "This phone's storage is full. Free some space and try again.",
  integrity_unavailable: NOT_VOUCHED_FOR,
  integrity_token_expired: NOT_VOUCHED_FOR,
  file_missing: 'A file of this pack is no longer on this phone.',
  file_too_large: 'That capture is too large to be sealed. Take it again.',
  capture_failed: "The camera didn't deliver that capture. Take it again.",
  save_failed: "That couldn't be saved. Try again.",
  guide_unavailable: "The earlier photos aren't on this phone yet. Connect to the internet to load them.",
  hash_mismatch: FILE_CHANGED,
  length_mismatch: FILE_CHANGED,
  invalid_signature: "The server couldn't confirm this phone's signature.",
  profile_limit_exceeded: 'This pack holds more than its profile allows.',
  payload_too_large: 'A file of this pack is too large to be sealed.',
  reference_not_found: "A photo repeats one that this account hasn't sealed.",
  too_many_unsealed_packs: `${MAX_UNSEALED_PACK_COUNT} other packs are waiting to be sealed. Seal or delete one of them first.`,
  pack_limit_reached: 'Your plan has no packs left.',
  pack_changed: 'The pack changed while it was being sealed.',
  pack_already_sealed:
    "This pack was already sealed before your last changes, and a seal can't be changed. Save a copy to keep them.",
  pack_not_found: 'This pack is no longer on the server.',
  capture_not_found: 'That capture is no longer on the server.',
  checkout_not_found: 'That order no longer exists. Start a new one.',
  link_not_found: 'This link has already been revoked.',
  too_many_links: `There are already ${MAX_LINK_COUNT} links. Revoke one first.`,
  collection_not_found: 'This collection has been deleted.',
  collection_full: `A collection holds up to ${MAX_COLLECTION_PACK_COUNT} packs. Start another one.`,
  has_live_link: 'Someone has a link to that collection and would have seen this pack.',
  unknown: UNKNOWN_PROBLEM,
} satisfies Record<AppErrorCode | 'save_failed' | 'has_live_link', string>;

/** `fallbackMessage` is for a code that only a newer server knows. */
export function describeError(code: string, fallbackMessage = UNKNOWN_PROBLEM): string {
  return MESSAGES_BY_CODE[code] ?? fallbackMessage;
}
