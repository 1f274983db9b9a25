import * as z from 'zod';
import { base64Schema, PROTOCOL_VERSION, sha256Schema, timeSchema } from './values';

export const trustDocumentSchema = z.object({
  protocol: z.literal(PROTOCOL_VERSION),
  server_keys: z.array(
    z.object({ id: sha256Schema, public_key_spki: base64Schema, retired_at: timeSchema.nullable() }),
  ),
  attestation_root_fingerprints: z.array(sha256Schema),
  development_root_fingerprints: z.array(sha256Schema),
  timestamp_root_certificates: z.array(base64Schema),
  android_app: z.object({ package_name: z.string(), signing_certificate_sha256: z.array(sha256Schema) }),
});

export type TrustDocument = z.infer<typeof trustDocumentSchema>;
