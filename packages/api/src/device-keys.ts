import { base64Schema, deviceKeySchema, timeSchema } from '@photo-proof/protocol/signing';
import * as z from 'zod';
import { idSchema } from './ids';

export const timeResponseSchema = z.object({ now: timeSchema });
export const challengeResponseSchema = z.object({ attestation_challenge: base64Schema });
export const deviceKeyRequestSchema = deviceKeySchema.omit({ id: true, registered_at: true });
export const deviceKeyResponseSchema = z.object({ id: idSchema });

export type DeviceKeyRequest = z.infer<typeof deviceKeyRequestSchema>;
