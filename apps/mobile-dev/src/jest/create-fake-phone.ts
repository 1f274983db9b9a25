import { encode } from 'jpeg-js';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FakePhone } from '../fakes/fake-phone';
import { createPhoneState } from '../fakes/phone-state';
import type { Sensor } from '../fakes/sensor';
import { openWasmSqlite } from '../fakes/wasm-sqlite';

const PHOTO_SIZE = { width: 24, height: 32 };

// Tiny noise photos: no test looks at them, and the server decodes each one for its previews.
const noiseSensor: Sensor = {
  Viewfinder: () => null,
  async readPhoto() {
    const data = crypto.getRandomValues(new Uint8Array(PHOTO_SIZE.width * PHOTO_SIZE.height * 4));
    return new Uint8Array(encode({ ...PHOTO_SIZE, data }).data);
  },
  readVideo: async () => new Uint8Array(readFileSync(join(__dirname, '../../assets/room.mp4'))),
  readVideoFrame: () => noiseSensor.readPhoto(),
};

/** A new phone for one test. */
export async function createFakePhone(): Promise<FakePhone> {
  return new FakePhone(createPhoneState(), await openWasmSqlite(), noiseSensor);
}
