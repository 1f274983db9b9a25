import { PROFILE_LIMITS } from '@photo-proof/api';
import { formatCount } from '@photo-proof/protocol/presentation';
import type { Profile } from '@photo-proof/protocol/signing';

export function describeProfile(profile: Profile): string {
  const { maxPhotoCount, maxVideoCount, maxVideoDurationMs } = PROFILE_LIMITS[profile];
  const photos = `Up to ${maxPhotoCount} photos`;
  if (maxVideoCount === 0) return `${photos}, no video`;
  return `${photos} and ${formatCount(maxVideoCount, 'video')} of ${maxVideoDurationMs / 1000}\u00a0s`;
}
