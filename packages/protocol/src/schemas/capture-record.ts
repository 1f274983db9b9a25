import * as z from 'zod';
import { base64Schema, createTextSchema, sha256Schema, TEXT_LIMITS, timeSchema } from './values';

export const captureKindSchema = z.enum(['photo', 'video']);
const mimeSchema = z.enum(['image/jpeg', 'video/mp4']);
const locationStatusSchema = z.enum(['ok', 'mocked', 'no_fix', 'disabled', 'denied']);

const knownFieldsSchema = z.object({
  index: z.int32().nonnegative(),
  kind: captureKindSchema,
  mime: mimeSchema,
  bytes: z.int().nonnegative(),
  duration_ms: z.number().nonnegative().nullable(),
  sha256: sha256Schema,
  captured_at: timeSchema,
  utc_offset_minutes: z.int().min(-1440).max(1440),
  clock_synced_at: timeSchema,
  clock_elapsed_ms: z.number().nonnegative().nullable(),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  accuracy_m: z.number(),
  location_status: locationStatusSchema,
  location_age_ms: z.number().nullable(),
  caption: createTextSchema(TEXT_LIMITS.caption).nullable(),
  /** The hash of the earlier photo that this one repeats. A missing field means null. */
  reference_sha256: sha256Schema.nullish(),
  device_sig: base64Schema,
});

// Signed objects are loose: unknown fields are part of the hashed bytes and must survive parsing.
export const captureRecordSchema: z.ZodType<CaptureRecord, CaptureRecord> = knownFieldsSchema.loose();

export type CaptureRecord = z.infer<typeof knownFieldsSchema>;
export type CaptureKind = z.infer<typeof captureKindSchema>;
export type Mime = z.infer<typeof mimeSchema>;
export type LocationStatus = z.infer<typeof locationStatusSchema>;

export const MIME_BY_KIND: Record<CaptureKind, Mime> = { photo: 'image/jpeg', video: 'video/mp4' };

/** The path of a capture's file in a bundle, relative to `pack.json`. */
export function getMediaPath({ index, mime }: Pick<CaptureRecord, 'index' | 'mime'>): string {
  return `media/${index}.${mime === 'image/jpeg' ? 'jpg' : 'mp4'}`;
}
