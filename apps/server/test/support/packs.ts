import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getBiometricChallenge, hashCanonicalJson } from '@photo-proof/protocol';
import {
  createSimulatedIntegrityToken,
  createSimulatedSubmission,
  generateSimulatedKey,
} from '@photo-proof/protocol/dev';
import sharp from 'sharp';
import { getPackDirectory } from '../../src/features/files/storage-keys';
import { getSuccessBody } from './send-request';

const BLANK_JPEG = await sharp({ create: { width: 64, height: 48, channels: 3, background: '#8aa4bf' } })
  .jpeg()
  .toBuffer();

/** A small valid JPEG, made unique by a comment segment after its start marker. */
export function createPhoto() {
  const comment = Buffer.from(randomUUID());
  const commentHeader = Buffer.from([0xff, 0xfe, 0, comment.length + 2]);
  return Buffer.concat([BLANK_JPEG.subarray(0, 2), commentHeader, comment, BLANK_JPEG.subarray(2)]);
}

export async function registerDevice(user, keyOptions) {
  const { attestation_challenge } = getSuccessBody(await user.request('POST', '/device-keys/challenges'));
  const deviceKey = generateSimulatedKey({ challenge: attestation_challenge, ...keyOptions });
  const registration = {
    platform: 'android',
    public_key_spki: deviceKey.publicKeySpki,
    attestation_chain: deviceKey.attestationChain,
    attestation_challenge,
  };
  const { id } = getSuccessBody(await user.request('POST', '/device-keys', registration));
  const biometricKey = generateSimulatedKey({
    challenge: getBiometricChallenge(deviceKey.publicKeySpki),
    requiresBiometric: true,
  });
  return { id, deviceKey, biometricKey, registration };
}

/** Signs a pack on the user's simulated phone without sending it. Each capture may override record fields. */
export async function buildPack(user, options = {}) {
  const {
    profile = 'standard',
    title = null,
    note = null,
    biometric = true,
    captures = [{}],
    manifest,
  } = options;
  const device = options.device ?? (await (user.device ??= registerDevice(user)));
  const files = captures.map((capture) => capture.content ?? createPhoto());
  const submission = createSimulatedSubmission({
    deviceKey: device.deviceKey,
    deviceKeyId: device.id,
    biometricKey: biometric ? device.biometricKey : null,
    captures: captures.map((capture, position) => ({ ...capture, content: files[position] })),
    capturedAt: user.server.clock.now(),
    manifest: { pack_id: randomUUID(), profile, title, note, ...manifest },
  });
  return { id: submission.manifest.pack_id, submission, files };
}

export function submitPack(user, pack) {
  return user.request('PUT', `/packs/${pack.id}`, pack.submission);
}

/** Sends the file of `upload`, one entry of the response to `submitPack`. */
export function uploadFile(user, pack, upload) {
  const position = pack.submission.captures.findIndex((record) => record.index === upload.index);
  const headers = { 'content-type': pack.submission.captures[position].mime };
  return user.server.request('PUT', upload.url, { body: pack.files[position], headers });
}

export async function uploadPack(user, options) {
  const pack = await buildPack(user, options);
  const { uploads } = getSuccessBody(await submitPack(user, pack));
  await Promise.all(uploads.map(async (upload) => getSuccessBody(await uploadFile(user, pack, upload))));
  return pack;
}

export function createIntegrityToken(user, pack) {
  const requestHash = hashCanonicalJson(pack.submission.manifest);
  return createSimulatedIntegrityToken({ requestHash, issuedAt: user.server.clock.now() });
}

export function sealPack(user, pack, integrityToken = createIntegrityToken(user, pack)) {
  return user.request('POST', `/packs/${pack.id}/seal`, { integrity_token: integrityToken });
}

export async function createSealedPack(user, options) {
  const pack = await uploadPack(user, options);
  const seal = getSuccessBody(await sealPack(user, pack));
  return { ...pack, seal, verifyUrl: seal.verify_url, slug: seal.verify_url.split('/').at(-1) };
}

/** The path of the original that is stored at `index`. If there is none, a path that does not exist. */
export function getStoredFilePath(server, packId, index) {
  const directory = path.join(server.storageDirectory, getPackDirectory(packId));
  const names = existsSync(directory) ? readdirSync(directory) : [];
  return path.join(directory, names.find((name) => name.match(`^${index}-[0-9a-f]{64}$`)) ?? 'missing');
}

export async function changeStoredByte(server, packId, index) {
  const filePath = getStoredFilePath(server, packId, index);
  const content = await readFile(filePath);
  content[content.length - 3] ^= 1;
  await writeFile(filePath, content);
}
