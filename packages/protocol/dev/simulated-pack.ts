import { ed25519 } from '@noble/curves/ed25519.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { encodeSequence } from '../src/der/encode-der';
import { OIDS } from '../src/der/object-identifiers';
import { sealPack } from '../src/sealing/seal-pack';
import {
  type Bytes,
  encodeBase64,
  getKeyFingerprint,
  getMediaPath,
  hashCanonicalJson,
  type Manifest,
  type Pack,
  PROTOCOL_VERSION,
  type Revocation,
  type TrustDocument,
} from '../src/signing';
import type { FileDigests, VerificationReport } from '../src/verification/report';
import { DEVELOPMENT_ANDROID_APP, DEVELOPMENT_ROOT_FINGERPRINT } from './development-authority';
import { encodeAlgorithm, encodeBitString } from './encode-der-values';
import type { SimulatedKeyOptions } from './encode-key-description';
import {
  createSimulatedIntegrityToken,
  decodeSimulatedIntegrityToken,
  type SimulatedIntegrityOptions,
} from './simulated-integrity-token';
import { generateSimulatedKey } from './simulated-key';
import {
  createSimulatedSubmission,
  generateSimulatedBiometricKey,
  type SimulatedCapture,
} from './simulated-submission';
import { derivePublicSecret } from './software-key';

const SERVER_SECRET_KEY = derivePublicSecret('Photo Proof Simulated Server');
const CAPTURE_TO_SEAL_MS = 5 * 60_000;

export interface SimulatedPackOptions {
  /** Defaults to two photos whose bytes are not images. */
  captures?: SimulatedCapture[];
  manifest?: Partial<Manifest>;
  sealedAt?: Date;
  deviceKey?: Partial<SimulatedKeyOptions>;
  /** Null means that the user declined the prompt. */
  biometricKey?: Partial<SimulatedKeyOptions> | null;
  /** Null means that Play Integrity was unavailable. */
  integrity?: Partial<SimulatedIntegrityOptions> | null;
  revocation?: Revocation | null;
  /** By default the trust document lists the development root as if it were Google's, so packs are `verified`. */
  isDevelopmentRoot?: boolean;
}

export interface SimulatedPack {
  pack: Pack;
  report: VerificationReport;
  trustDocument: TrustDocument;
  /** By media path. */
  files: Map<string, Bytes>;
  fileDigests: FileDigests;
}

/** Plays both the phone and the server. All simulated packs are sealed with one key. */
export async function createSimulatedPack(options: SimulatedPackOptions = {}): Promise<SimulatedPack> {
  const {
    captures = ['first photo', 'second photo'].map((text) => ({ content: new TextEncoder().encode(text) })),
    sealedAt = new Date('2027-01-05T17:05:00.000Z'),
    revocation = { checked_at: sealedAt.toISOString(), revoked_serials: [] },
    biometricKey = {},
    integrity = {},
  } = options;
  const capturedAt = new Date(sealedAt.getTime() - CAPTURE_TO_SEAL_MS);
  const challenge = encodeBase64(randomBytes(32));
  const deviceKey = generateSimulatedKey({ challenge, ...options.deviceKey });
  const deviceKeyId = crypto.randomUUID();
  const submission = createSimulatedSubmission({
    deviceKey,
    deviceKeyId,
    captures,
    capturedAt,
    manifest: options.manifest,
    biometricKey: biometricKey && generateSimulatedBiometricKey(deviceKey, biometricKey),
  });
  const requestHash = hashCanonicalJson(submission.manifest);
  const integrityToken =
    integrity && createSimulatedIntegrityToken({ requestHash, issuedAt: sealedAt, ...integrity });
  const fileDigests = new Map(
    submission.captures.map((record) => [
      getMediaPath(record),
      { bytes: record.bytes, sha256: record.sha256 },
    ]),
  );
  const serverKey = getServerKey();
  const trustDocument = createTrustDocument(serverKey, options);

  const { pack, report } = await sealPack({
    submission,
    deviceKey: {
      id: deviceKeyId,
      platform: 'android',
      public_key_spki: deviceKey.publicKeySpki,
      attestation_chain: deviceKey.attestationChain,
      attestation_challenge: challenge,
      registered_at: capturedAt.toISOString(),
    },
    files: fileDigests,
    integrityToken,
    integrityVerdict: integrityToken === null ? null : decodeSimulatedIntegrityToken(integrityToken),
    revocation,
    sealedAt,
    serverKeyId: serverKey.id,
    sign: (message) => ed25519.sign(message, SERVER_SECRET_KEY),
    trustDocument,
  });
  const files = new Map(
    submission.captures.map((record, position) => [
      getMediaPath(record),
      captures[position]?.content as Bytes,
    ]),
  );
  return { pack, report, trustDocument, files, fileDigests };
}

function getServerKey(): TrustDocument['server_keys'][number] {
  const publicKey = ed25519.getPublicKey(SERVER_SECRET_KEY);
  const spki = encodeBase64(encodeSequence(encodeAlgorithm(OIDS.ed25519), encodeBitString(publicKey)));
  return { id: getKeyFingerprint(spki), public_key_spki: spki, retired_at: null };
}

function createTrustDocument(
  serverKey: TrustDocument['server_keys'][number],
  { isDevelopmentRoot }: SimulatedPackOptions,
): TrustDocument {
  return {
    protocol: PROTOCOL_VERSION,
    server_keys: [serverKey],
    attestation_root_fingerprints: isDevelopmentRoot ? [] : [DEVELOPMENT_ROOT_FINGERPRINT],
    development_root_fingerprints: isDevelopmentRoot ? [DEVELOPMENT_ROOT_FINGERPRINT] : [],
    timestamp_root_certificates: [],
    android_app: DEVELOPMENT_ANDROID_APP,
  };
}
