import { hash } from 'node:crypto';
import { getMediaPath, parsePack, parseTrustDocument, verifyPack } from '@photo-proof/protocol';
import { sendRequest } from './send-request';

/** Downloads what a pack's link serves and runs the verifier on it. */
export async function verifyLink(verifyUrl) {
  const pack = parsePack((await sendRequest('GET', `${verifyUrl}/pack.json`)).bytes);
  const trustDocument = parseTrustDocument((await sendRequest('GET', new URL('/keys', verifyUrl))).bytes);
  const files = new Map();
  for (const record of pack.captures.filter(Boolean)) {
    const { status, bytes } = await sendRequest('GET', `${verifyUrl}/media/${record.index}`);
    if (status === 200)
      files.set(getMediaPath(record), { bytes: bytes.length, sha256: hash('sha256', bytes) });
  }
  return verifyPack({ pack, trustDocument, files });
}

export function getLayerStatuses(layers) {
  return Object.fromEntries(layers.map(({ layer, status }) => [layer, status]));
}
