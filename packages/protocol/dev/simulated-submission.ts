import {
  type CaptureRecord,
  encodeCanonicalJson,
  encodeCaptureMessage,
  getBiometricChallenge,
  hashBytes,
  hashCanonicalJson,
  type Manifest,
  MIME_BY_KIND,
  PROTOCOL_VERSION,
  type Submission,
} from '../src/signing';
import type { SimulatedKeyOverrides } from './encode-key-description';
import { generateSimulatedKey, type SimulatedKey } from './simulated-key';
import { signWithSimulatedKey } from './software-key';

const CLOCK_ELAPSED_MS = 30_000;
const DENVER_LOCATION = { lat: 39.7392, lon: -104.9903, accuracy_m: 8, location_age_ms: 900 };
const NO_LOCATION = { lat: null, lon: null, accuracy_m: -1, location_age_ms: null };

/** A file and the fields of its record that differ from the defaults. */
export interface SimulatedCapture extends Partial<CaptureRecord> {
  content: Uint8Array;
}

export interface SimulatedSubmissionOptions {
  deviceKey: SimulatedKey;
  deviceKeyId: string;
  captures: SimulatedCapture[];
  manifest?: Partial<Manifest>;
  capturedAt?: Date;
  /** Defaults to a new key. Null means that the user declined the prompt. */
  biometricKey?: SimulatedKey | null;
}

/** Does what the phone does from the first shutter to Done. Overrides are applied before signing. */
export function createSimulatedSubmission(options: SimulatedSubmissionOptions): Submission {
  const {
    deviceKey,
    capturedAt = new Date(),
    biometricKey = generateSimulatedBiometricKey(deviceKey),
  } = options;
  const packId = options.manifest?.pack_id ?? crypto.randomUUID();
  const captures = options.captures.map((capture, index): CaptureRecord => {
    const record = createUnsignedRecord(capture, index, capturedAt);
    const signature =
      capture.device_sig ?? signWithSimulatedKey(deviceKey, encodeCaptureMessage(packId, record));
    return { ...record, device_sig: signature };
  });
  const manifest: Manifest = {
    protocol: PROTOCOL_VERSION,
    profile: 'standard',
    captures: captures.map(hashCanonicalJson),
    device_key_id: options.deviceKeyId,
    biometric_ok: biometricKey !== null,
    captured_start: capturedAt.toISOString(),
    title: null,
    note: null,
    capturer_name: null,
    device_model: 'Simulated device',
    app_version: '1.0.0',
    ...options.manifest,
    pack_id: packId,
  };
  const message = encodeCanonicalJson(manifest);
  return {
    manifest,
    captures,
    device_sig: signWithSimulatedKey(deviceKey, message),
    biometric: biometricKey && {
      public_key_spki: biometricKey.publicKeySpki,
      attestation_chain: biometricKey.attestationChain,
      signature: signWithSimulatedKey(biometricKey, message),
    },
  };
}

export function generateSimulatedBiometricKey(
  deviceKey: SimulatedKey,
  overrides?: SimulatedKeyOverrides,
): SimulatedKey {
  const challenge = getBiometricChallenge(deviceKey.publicKeySpki);
  return generateSimulatedKey({ challenge, requiresBiometric: true, ...overrides });
}

function createUnsignedRecord(
  { content, ...overrides }: SimulatedCapture,
  index: number,
  capturedAt: Date,
): Omit<CaptureRecord, 'device_sig'> {
  const { kind = 'photo', location_status = 'ok', sha256 = hashBytes(content) } = overrides;
  return {
    index,
    kind,
    mime: MIME_BY_KIND[kind],
    bytes: content.length,
    duration_ms: kind === 'video' ? 5000 : null,
    sha256,
    captured_at: capturedAt.toISOString(),
    utc_offset_minutes: -420,
    clock_synced_at: new Date(capturedAt.getTime() - CLOCK_ELAPSED_MS).toISOString(),
    clock_elapsed_ms: CLOCK_ELAPSED_MS,
    ...(location_status === 'ok' || location_status === 'mocked' ? DENVER_LOCATION : NO_LOCATION),
    location_status,
    caption: null,
    reference_sha256: null,
    ...overrides,
  };
}
