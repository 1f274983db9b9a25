import * as z from 'zod';
import { MAX_CAPTURE_COUNT } from '../limits';
import { captureRecordSchema } from './capture-record';
import { biometricProofSchema, evidenceSchema } from './evidence';
import { manifestSchema, submittedManifestSchema } from './manifest';
import { base64Schema, PROTOCOL_VERSION, sha256Schema, timeSchema } from './values';

export const MAX_TIMESTAMP_TOKEN_COUNT = 16;

const sealSchema = z.object({
  protocol: z.literal(PROTOCOL_VERSION),
  pack_id: z.guid(),
  manifest_sha256: sha256Schema,
  evidence_sha256: sha256Schema,
  sealed_at: timeSchema,
  server_key_id: sha256Schema,
});

/** Validates `pack.json`. Hash the input, not this schema's output, which lacks unknown fields. */
export const packSchema = z.object({
  manifest: manifestSchema,
  captures: z.array(captureRecordSchema.nullable()).max(MAX_CAPTURE_COUNT),
  evidence: evidenceSchema,
  seal: sealSchema,
  server_sig: base64Schema,
  timestamp_tokens: z.array(base64Schema).max(MAX_TIMESTAMP_TOKEN_COUNT),
});

/** What the phone has signed once the user taps Done: the body of `PUT /packs/{id}`. */
export const submissionSchema = z.object({
  manifest: submittedManifestSchema,
  captures: z.array(captureRecordSchema).min(1).max(MAX_CAPTURE_COUNT),
  device_sig: base64Schema,
  biometric: biometricProofSchema.nullable(),
});

export type Seal = z.infer<typeof sealSchema>;
export type Pack = z.infer<typeof packSchema>;
export type Submission = z.infer<typeof submissionSchema>;
