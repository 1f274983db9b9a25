import { readFileSync } from 'node:fs';
import path from 'node:path';
import { encodeCanonicalJson, hashCanonicalJson } from '@photo-proof/protocol';
import { expect, test } from 'vitest';
import { parseStrictJson } from '../../packages/protocol/src/parsing/parse-strict-json';
import { DATA_DIRECTORY } from './data-directory';

const readData = (name) => readFileSync(path.join(DATA_DIRECTORY, 'jcs', name));

test.each(JSON.parse(readData('expected.json')))(
  'canonicalises $input',
  ({ input, output, outputSha256 }) => {
    const value = parseStrictJson(readData(input), input);

    expect(Buffer.from(encodeCanonicalJson(value))).toEqual(readData(output));
    expect(hashCanonicalJson(value)).toBe(outputSha256);
  },
);
