import * as z from 'zod';
import { MAX_CAPTURE_COUNT } from '../limits';
import { createTextSchema, PROTOCOL_VERSION, sha256Schema, TEXT_LIMITS, timeSchema } from './values';

const MAX_DEVICE_TEXT_LENGTH = 200;

export const profileSchema = z.enum(['quick', 'standard', 'extended']);

const knownFieldsSchema = z.object({
  protocol: z.literal(PROTOCOL_VERSION),
  pack_id: z.guid(),
  profile: profileSchema,
  captures: z.array(sha256Schema).min(1).max(MAX_CAPTURE_COUNT),
  device_key_id: z.guid(),
  biometric_ok: z.boolean(),
  captured_start: timeSchema,
  title: createTextSchema(TEXT_LIMITS.title).nullable(),
  note: createTextSchema(TEXT_LIMITS.note).nullable(),
  capturer_name: createTextSchema(TEXT_LIMITS.capturerName).nullable(),
  device_model: z.string().nullable(),
  app_version: z.string().nullable(),
});

export const manifestSchema: z.ZodType<Manifest, Manifest> = knownFieldsSchema.loose();

/** The server bounds the two texts that the protocol does not, since its reports print them. */
export const submittedManifestSchema: z.ZodType<Manifest, Manifest> = knownFieldsSchema
  .extend({
    device_model: createTextSchema(MAX_DEVICE_TEXT_LENGTH).nullable(),
    app_version: createTextSchema(MAX_DEVICE_TEXT_LENGTH).nullable(),
  })
  .loose();

export type Manifest = z.infer<typeof knownFieldsSchema>;
export type Profile = z.infer<typeof profileSchema>;
