import { encode } from 'jpeg-js';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FakePhone } from '../fakes/fake-phone';
import { createPhoneState } from '../fakes/phone-state';
import type { Sensor } from '../fakes/sensor';
import { openWasmSqlite } from '../fakes/wasm-sqlite';

// Tiny, because no test looks at a photo and the server decodes each one for its previews.
const GRAY_JPEG = encode({ width: 24, height: 32, data: new Uint8Array(24 * 32 * 4).fill(128) }).data;
// The marker and the length of a JPEG comment segment with 16 bytes of content.
const COMMENT_HEADER = [0xff, 0xfe, 0, 18];

const testSensor: Sensor = {
  Viewfinder: () => null,
  async readPhoto() {
    const comment = [...COMMENT_HEADER, ...crypto.getRandomValues(new Uint8Array(16))];
    return new Uint8Array([...GRAY_JPEG.subarray(0, 2), ...comment, ...GRAY_JPEG.subarray(2)]);
  },
  readVideo: async () => new Uint8Array(readFileSync(join(__dirname, '../../assets/room.mp4'))),
  readVideoFrame: () => testSensor.readPhoto(),
};

/** A new phone for one test. */
export async function createFakePhone(): Promise<FakePhone> {
  return new FakePhone(createPhoneState(), await openWasmSqlite(), testSensor);
}
