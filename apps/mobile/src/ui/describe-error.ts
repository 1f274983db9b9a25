import { MAX_COLLECTION_PACK_COUNT, MAX_LINK_COUNT, MAX_UNSEALED_PACK_COUNT } from '@photo-proof/api';

const SERVER_PROBLEM = 'The server has a problem. Try again in a few minutes.';
const FILE_CHANGED = 'A file on this phone no longer matches what was signed when it was captured.';

const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: "Can't reach the server. Check your connection and try again.",
  internal_error: SERVER_PROBLEM,
  service_unavailable: SERVER_PROBLEM,
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  session_expired: 'You have been signed out. Go to the Vault and sign in again.',
  invalid_credentials: 'Wrong e-mail or password.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  invalid_google_token: "Google couldn't confirm this account. Try again, or use your e-mail.",
  device_key_unavailable: "This phone's signing key isn't ready. Connect to the internet and try again.",
  device_key_replaced:
    "This phone's signing key was replaced, so the captures from before that can't be sealed. Save a copy of them first.",
  storage_full: "This phone's storage is full. Free some space and try again.",
  integrity_unavailable: "Google Play hasn't vouched for this phone yet.",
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
  pack_not_found: 'This pack is no longer available.',
  link_not_found: 'This link has already been revoked.',
  too_many_links: `There are already ${MAX_LINK_COUNT} links. Revoke one first.`,
  collection_not_found: 'This collection has been deleted.',
  collection_full: `A collection holds up to ${MAX_COLLECTION_PACK_COUNT} packs. Start another one.`,
  has_live_link: 'Someone has a link to that collection and would have seen this pack.',
};

export function describeError(code: string): string {
  return MESSAGES_BY_CODE[code] ?? 'Something went wrong. Try again.';
}
