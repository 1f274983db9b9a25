import { expect, test } from 'vitest';
import { parsePack, parseTrustDocument, verifyPack } from '../src';
import { readPackDirectory } from './support/fixture-pack';
import { createPhoto, encodeJson, getFailures, verifySimulatedPack } from './support/reports';

const packJson = JSON.stringify(readPackDirectory().pack);

function verifyJson(json) {
  return verifyPack({ ...readPackDirectory(), pack: parsePack(Buffer.from(json)) });
}

test.each([
  ['nothing', '', 'invalid_json'],
  ['a truncated pack', packJson.slice(0, 500), 'invalid_json'],
  ['HTML', '<!doctype html><p>Sign in', 'invalid_json'],
  ['UTF-16', Buffer.from(`\ufeff${packJson}`, 'utf16le'), 'invalid_json'],
  ['a repeated key', packJson.replace('"title":', '"title":"Other","title":'), 'invalid_json'],
  [
    'a repeated key in another spelling',
    packJson.replace('"title":', '"\\u0074itle" :"Other","title":'),
    'invalid_json',
  ],
  ['a lone surrogate', packJson.replace('Unit 4B', '\\ud83d'), 'invalid_json'],
  ['a number beyond doubles', packJson.replace('"title":', '"extra":1e999,"title":'), 'invalid_json'],
  ['an unterminated string of escaped quotes', `"${'\\"'.repeat(500_000)}`, 'invalid_json'],
  ['null', 'null', 'invalid_schema'],
  ['an array', '[]', 'invalid_schema'],
  ['bad base64', packJson.replace('"server_sig":"', '"server_sig":"!'), 'invalid_schema'],
  ['a time without decimals', packJson.replace('17:05:00.000Z', '17:05:00Z'), 'invalid_schema'],
  ['a later protocol of another shape', '{"manifest":{"protocol":"2.0"}}', 'unsupported_protocol'],
  ['33 levels of nesting', '['.repeat(33) + ']'.repeat(33), 'limit_exceeded'],
  ['50,001 values', JSON.stringify(Array(50_001).fill(0)), 'limit_exceeded'],
  ['more than 4 MiB', packJson.padEnd(4 * 1024 * 1024 + 1), 'limit_exceeded'],
])('refuses %s', (_name, content, code) => {
  expect(() => parsePack(Buffer.from(content))).toThrow(expect.objectContaining({ code }));
});

test('names the field that has the wrong type', () => {
  const json = packJson.replace('"index":0', '"index":"0"');

  expect(() => parsePack(Buffer.from(json))).toThrow(/pack.json at captures.0.index: .*expected number/);
});

test('refuses a pack given as the trust document', () => {
  expect(() => parseTrustDocument(Buffer.from(packJson))).toThrow('trust document at protocol');
});

test('refuses a trust document of a later protocol', () => {
  expect(() => parseTrustDocument(encodeJson({ protocol: '2.0' }))).toThrow('unsupported protocol "2.0"');
});

function reverseKeys(_key, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte order mark', `\ufeff${packJson}`],
  ['tabs and CRLF', JSON.stringify(JSON.parse(packJson), null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(JSON.parse(packJson), reverseKeys)],
  ['escaped characters', packJson.replaceAll('ü', '\\u00fc').replaceAll('/', '\\/')],
  ['respelled numbers', packJson.replace('"accuracy_m":8', '"accuracy_m":0.80e1')],
])('verifies a pack saved with %s', async (_name, json) => {
  expect((await verifyJson(json)).verdict).toBe('verified');
});

test('verifies signed fields that it does not know', async () => {
  const { report } = await verifySimulatedPack({
    manifest: { weather: 'rain' },
    captures: [createPhoto({ heading: 90 })],
  });

  expect(report.verdict).toBe('verified');
});

test('verifies a device_model longer than this server accepts', async () => {
  const { report } = await verifySimulatedPack({ manifest: { device_model: 'x'.repeat(201) } });

  expect(report.verdict).toBe('verified');
});

test.each(['extra', '__proto__'])('hashes an added "%s" field of the evidence', async (key) => {
  const report = await verifyJson(packJson.replace('"platform":', `"${key}":{"a":1},"platform":`));

  expect(getFailures(report).server).toEqual(['seal.evidence_sha256']);
});

test.each(['server_sig', 'public_key_spki'])(
  'fails a %s with non-zero base64 padding bits',
  async (field) => {
    const report = await verifyJson(packJson.replace(new RegExp(`("${field}":"[^"]*).==`), '$1B=='));

    expect(report.verdict).toBe('failed');
  },
);
