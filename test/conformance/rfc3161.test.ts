import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readTimestampResponse, verifyTimestampToken } from '@photo-proof/protocol';
import { describe, expect, test } from 'vitest';
import { DATA_DIRECTORY } from './data-directory';
import { parsePem } from './parse-pem';

const readData = (name) => readFileSync(path.join(DATA_DIRECTORY, 'rfc3161', name));
const samples = JSON.parse(readData('expected.json'));

function readInput({ response, nonce, data, root, certificates, embeddedCertificateCount }) {
  const listedFiles = embeddedCertificateCount > 0 ? [root] : [root, certificates];
  return {
    token: readTimestampResponse(readData(response), { nonce: nonce && BigInt(nonce) }),
    data: readData(data),
    rootCertificates: listedFiles.flatMap((name) => parsePem(readData(name))),
  };
}

describe.each(samples)('$response', (sample) => {
  test('is valid at its stated time', async () => {
    expect(await verifyTimestampToken(readInput(sample))).toEqual({
      isValid: true,
      authority: expect.stringMatching(/digicert|trustid|globalsign|freetsa|sigstore/i),
      time: new Date(sample.genTime).toISOString(),
    });
  });

  test('is invalid for other data', async () => {
    const outcome = await verifyTimestampToken({ ...readInput(sample), data: Buffer.from('other') });

    expect(outcome).toEqual({ isValid: false, reason: 'token is for another seal' });
  });

  test('is invalid under the root of another authority', async () => {
    const rootCertificates = parsePem(readData(samples.find(({ root }) => root !== sample.root).root));

    expect(await verifyTimestampToken({ ...readInput(sample), rootCertificates })).toMatchObject({
      isValid: false,
    });
  });

  test('is invalid with a changed signature', async () => {
    const input = readInput(sample);
    const token = Buffer.from(input.token, 'base64');
    token[token.length - 1] ^= 1;

    expect(await verifyTimestampToken({ ...input, token: token.toString('base64') })).toEqual({
      isValid: false,
      reason: 'signature is invalid',
    });
  });
});

test('refuses a response with the status "rejection"', () => {
  expect(() => readTimestampResponse(readData('rejected.tsr'), { nonce: 1n })).toThrow('status is 2');
});
