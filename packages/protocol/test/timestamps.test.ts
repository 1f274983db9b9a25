import { expect, test } from 'vitest';
import { DEVELOPMENT_ISSUER_CHAIN } from '../dev/development-authority';
import { createPublicIdentity, issueCertificate } from '../dev/issue-certificate';
import { createSimulatedTimestampAuthority } from '../dev/simulated-timestamp-authority';
import {
  createTimestampRequest,
  decodeBase64,
  decodeHex,
  encodeBase64,
  readTimestampResponse,
  verifyTimestampToken,
} from '../src';
import { verifySimulatedPack } from './support/reports';

const data = new TextEncoder().encode('server signature');
const SERVER_AUTHENTICATION_OID = '1.3.6.1.5.5.7.3.1';
const [, OTHER_ROOT] = DEVELOPMENT_ISSUER_CHAIN;

function issueToken(options = {}) {
  const authority = createSimulatedTimestampAuthority({
    getTime: () => new Date('2020-01-05T17:05:02Z'),
    ...options,
  });
  return { token: authority.issueToken(data), data, rootCertificates: [authority.rootCertificate] };
}

function issueCrossCertificates() {
  const [root, other] = ['Simulated Timestamp Root', 'Other root'].map((name) => createPublicIdentity(name));
  return [
    issueCertificate({ subject: root, issuer: other }),
    issueCertificate({ subject: other, issuer: root }),
  ];
}

test('reports the authority and the time of a valid token', async () => {
  expect(await verifyTimestampToken(issueToken())).toEqual({
    isValid: true,
    authority: 'Simulated Timestamp Authority',
    time: '2020-01-05T17:05:02.000Z',
  });
});

test.each([
  ['whose signer has expired since', { signerNotAfter: new Date('2020-02-01') }],
  [
    'with a cross-certificate under an unlisted root',
    { extraCertificates: issueCrossCertificates().slice(0, 1) },
  ],
])('accepts a token %s', async (_name, options) => {
  expect(await verifyTimestampToken(issueToken(options))).toMatchObject({ isValid: true });
});

test.each([
  ['whose signer had expired', { signerNotAfter: new Date('2019-01-01') }, 'expired'],
  ['signed by a web server certificate', { keyPurposeOid: SERVER_AUTHENTICATION_OID }, 'extended key usage'],
  ['without an ESSCertID', { referencedCertificate: null }, 'ESSCertID attribute is missing'],
  [
    'whose ESSCertID names another certificate',
    { referencedCertificate: OTHER_ROOT },
    'ESSCertID does not match',
  ],
  ['with 9 certificates', { extraCertificates: Array(8).fill(OTHER_ROOT) }, 'certificate count exceeds'],
])('rejects a token %s', async (_name, options, reason) => {
  expect(await verifyTimestampToken(issueToken(options))).toEqual({
    isValid: false,
    reason: expect.stringContaining(reason),
  });
});

test.each([
  ['no root', []],
  ['another root', [OTHER_ROOT]],
])('rejects a token that embeds its own root when %s is listed', async (_name, rootCertificates) => {
  const input = issueToken({ extraCertificates: [createSimulatedTimestampAuthority().rootCertificate] });

  expect((await verifyTimestampToken({ ...input, rootCertificates })).reason).toContain(
    'No valid certificate paths',
  );
});

test('stops at certificates that sign each other', async () => {
  const input = issueToken({ extraCertificates: issueCrossCertificates() });

  const outcome = await verifyTimestampToken({ ...input, rootCertificates: [OTHER_ROOT] });

  expect(outcome.reason).toContain('certificate path length exceeds');
});

test('rejects a token with a changed signature', async () => {
  const input = issueToken();
  const token = decodeBase64(input.token);
  token[token.length - 1] ^= 1;

  expect(await verifyTimestampToken({ ...input, token: encodeBase64(token) })).toEqual({
    isValid: false,
    reason: 'signature is invalid',
  });
});

test('rejects a token with thousands of ASN.1 elements', async () => {
  const token = encodeBase64(decodeHex(`30821770${'0500'.repeat(3000)}`));

  const outcome = await verifyTimestampToken({ token, data, rootCertificates: [] });

  expect(outcome.reason).toMatch(/^token is not one ASN.1 value: .*node/i);
});

test('rejects a token with a changed time', async () => {
  const input = issueToken();
  const token = btoa(atob(input.token).replace('20200105170502Z', '20190105170502Z'));

  expect((await verifyTimestampToken({ ...input, token })).reason).toContain('Message digest');
});

test('a token for another seal lowers the verdict and is not reported as a time', async () => {
  const { token, rootCertificates } = issueToken();

  const { report } = await verifySimulatedPack({}, ({ pack, trustDocument }) => {
    pack.timestamp_tokens = [token];
    trustDocument.timestamp_root_certificates = rootCertificates;
  });

  expect(report).toMatchObject({
    verdict: 'caution',
    timestamps: [],
    warnings: [{ code: 'timestamp_invalid', detail: expect.stringContaining('for another seal') }],
  });
});

test('refuses the response to another request', () => {
  const response = createSimulatedTimestampAuthority().respond(createTimestampRequest(data).body);

  expect(() => readTimestampResponse(response, createTimestampRequest(data))).toThrow(
    /nonce is \d+, expected \d+/,
  );
});

test.each([
  ['a rejection', decodeHex('30053003020102')],
  ['an HTML page', Buffer.from('<html>Service unavailable</html>')],
])('refuses %s as a response', (_name, response) => {
  expect(() => readTimestampResponse(response, createTimestampRequest(data))).toThrow(
    expect.objectContaining({ code: 'invalid_timestamp_response' }),
  );
});
