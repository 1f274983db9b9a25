import type { Profile } from '@photo-proof/protocol/signing';

export const UNTITLED_PACK = 'Untitled pack';

export const PROFILE_NAMES: Record<Profile, string> = {
  quick: 'Quick',
  standard: 'Standard',
  extended: 'Extended',
};
