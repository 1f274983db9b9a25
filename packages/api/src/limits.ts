import type { CaptureKind, Profile } from '@photo-proof/protocol/signing';

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES: Record<CaptureKind, number> = { photo: 30 * MEGABYTE, video: 200 * MEGABYTE };
export const MAX_JSON_BODY_BYTES = MEGABYTE;
export const MAX_UNSEALED_PACK_COUNT = 10;
export const MAX_COLLECTION_PACK_COUNT = 50;
/** Per pack and per collection. */
export const MAX_LINK_COUNT = 100;
/** For collection names and link labels, in code points. */
export const MAX_NAME_LENGTH = 80;
export const MAX_SEARCH_LENGTH = 200;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const EXPIRES_SOON_DAYS = 30;

/** Recorders stop late, so a video may exceed `maxVideoDurationMs` by this much. */
export const VIDEO_DURATION_TOLERANCE_MS = 2000;

export interface ProfileLimits {
  maxPhotoCount: number;
  maxVideoCount: number;
  maxVideoDurationMs: number;
}

export const PROFILE_LIMITS: Record<Profile, ProfileLimits> = {
  quick: { maxPhotoCount: 3, maxVideoCount: 0, maxVideoDurationMs: 0 },
  standard: { maxPhotoCount: 10, maxVideoCount: 1, maxVideoDurationMs: 30_000 },
  extended: { maxPhotoCount: 25, maxVideoCount: 3, maxVideoDurationMs: 60_000 },
};
