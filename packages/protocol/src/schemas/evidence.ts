import * as z from 'zod';
import { layerResultSchema } from './layer-result';
import { base64Schema, timeSchema } from './values';

const MAX_CHAIN_LENGTH = 10;

const attestationChainSchema = z.array(base64Schema).max(MAX_CHAIN_LENGTH);

export const deviceKeySchema = z.object({
  id: z.guid(),
  platform: z.literal('android'),
  public_key_spki: base64Schema,
  attestation_chain: attestationChainSchema,
  attestation_challenge: base64Schema,
  registered_at: timeSchema,
});

export const biometricProofSchema = z.object({
  public_key_spki: base64Schema,
  attestation_chain: attestationChainSchema,
  signature: base64Schema,
});

const revocationSchema = z.object({ checked_at: timeSchema, revoked_serials: z.array(z.string()) });

export const evidenceSchema = z.object({
  device_sig: base64Schema,
  device_key: deviceKeySchema,
  biometric: biometricProofSchema.nullable(),
  integrity_token: z.string().nullable(),
  integrity_verdict: z.record(z.string(), z.unknown()).nullable(),
  revocation: revocationSchema.nullable(),
  layer_results: z.array(layerResultSchema),
});

export type DeviceKey = z.infer<typeof deviceKeySchema>;
export type BiometricProof = z.infer<typeof biometricProofSchema>;
export type Revocation = z.infer<typeof revocationSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
/** Google's `tokenPayloadExternal`, whole. Every field is optional. */
export type IntegrityVerdict = Record<string, unknown>;
