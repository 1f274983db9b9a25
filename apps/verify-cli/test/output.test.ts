import { appendFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  copyFixture,
  editPackJson,
  FIXTURE_DIRECTORY,
} from '../../../packages/protocol/test/support/fixture-pack';
import { createPhoto, verifySimulatedPack } from '../../../packages/protocol/test/support/reports';
import { formatTextReport } from '../src/output/text-report';
import { FIXTURE_KEYS_PATH, runVerifier, verifyAsJson, verifyInput } from './support/run-verifier';

test('prints the documented JSON fields', () => {
  const { layers, warnings } = verifyAsJson(FIXTURE_DIRECTORY);

  expect(Object.keys(layers[0])).toEqual(['layer', 'status', 'detail', 'checks']);
  expect(Object.keys(layers[0].checks[0])).toEqual(['id', 'status', 'expected', 'actual', 'detail']);
  expect(Object.keys(warnings[0])).toEqual(['code', 'detail', 'lowers_verdict']);
});

test('leads with the changed photo and gives both hashes', () => {
  const directory = copyFixture();
  appendFileSync(path.join(directory, 'media/2.jpg'), 'x');

  const { stdout } = verifyInput(directory);

  expect(stdout).toMatch(/^FAILED VERIFICATION\nPhoto 2 is different from the one that was sealed\./);
  expect(stdout).toMatch(/capture\.2\.sha256\n +Expected +[0-9a-f]{64}\n +Actual +[0-9a-f]{64}/);
});

test('does not call a photo unchanged when its own signature fails under a valid seal', async () => {
  const verifiedPack = await verifySimulatedPack({
    captures: [createPhoto({ device_sig: 'AAAA' }), createPhoto()],
  });

  const text = formatTextReport([{ ...verifiedPack, directory: '' }], { isVerbose: false });

  expect(text.match(/Photo \d: .*/g)).toEqual(['Photo 1: Not proven', 'Photo 2: Unchanged']);
});

test.each([
  ['the device', 'Secure hardware (TEE), Android 15, security patch December 2026'],
  ['the independent time', 'That time does not rest on Photo Proof’s word.'],
  ['a redaction', '2 of 3 captures are shown.'],
  ['a missing location', 'Location unavailable'],
  ['what is not proved', 'That the scene was not staged'],
])('the readable report states %s', (_name, text) => {
  expect(verifyInput(FIXTURE_DIRECTORY).stdout).toContain(text);
});

test('--verbose lists every check of the JSON report', () => {
  const checkIds = verifyAsJson(FIXTURE_DIRECTORY).layers.flatMap(({ checks }) => checks.map(({ id }) => id));

  const { stdout } = verifyInput(FIXTURE_DIRECTORY, '--verbose');

  expect([...stdout.matchAll(/^ +Check +(\S+)$/gm)].map(([, id]) => id)).toEqual(checkIds);
});

test('a caption cannot control the terminal or start a line', () => {
  const directory = copyFixture();
  editPackJson(directory, (pack) => (pack.captures[0].caption = '\x1b[2J\x9b\u202e\nVerdict: verified'));

  expect(verifyInput(directory).stdout).toContain('“\\u001b[2J\\u009b\\u202e Verdict: verified”');
});

test('an error message cannot control the terminal', () => {
  const directory = copyFixture();
  editPackJson(directory, (pack) => (pack.manifest.protocol = '\x1b[2J'));

  expect(verifyInput(directory).stderr).toContain('unsupported protocol "\\u001b[2J"');
});

test('names a field of the wrong type, without a stack trace', () => {
  const directory = copyFixture();
  writeFileSync(path.join(directory, 'pack.json'), '{"manifest":7}');

  const { status, stderr } = verifyInput(directory);

  expect(status).toBe(2);
  expect(stderr).toMatch(
    /^.*could not be checked.*\ninvalid_schema: pack.json at manifest: .*expected object.*\n$/,
  );
});

test('names a file that does not exist', () => {
  expect(verifyInput('missing.zip')).toMatchObject({
    status: 2,
    stderr: expect.stringMatching(/^unreadable_input: .*missing\.zip'\n$/),
  });
});

test.each([
  ['--keys is required', [FIXTURE_DIRECTORY]],
  ['got 0 inputs, expected 1', ['--keys', FIXTURE_KEYS_PATH]],
  ["Unknown option '--fast'", [FIXTURE_DIRECTORY, '--fast']],
])('prints the usage after %j', (message, args) => {
  const { status, stderr } = runVerifier(args);

  expect(status).toBe(2);
  expect(stderr).toMatch(new RegExp(`${message}.*Usage:`, 's'));
});

test('shows progress when standard error is a terminal', () => {
  const env = { NODE_OPTIONS: '--import=data:text/javascript,process.stderr.isTTY=true' };

  const { stderr } = runVerifier([FIXTURE_DIRECTORY, '--keys', FIXTURE_KEYS_PATH], { env });

  expect(stderr).toContain('Checked 1 of 2 files');
});
