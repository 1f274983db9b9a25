import { describe, expect, test } from 'vitest';
import { readBody } from '../src/hashing/read-body';

describe.each([
  ['a byte stream', 'bytes'],
  ['a default stream', undefined],
])('%s', (_name, type) => {
  function createBody(...chunks) {
    return new ReadableStream({
      type,
      start(controller) {
        for (const chunk of chunks) controller.enqueue(Uint8Array.from(chunk));
        controller.close();
      },
    });
  }

  test('is read in order', async () => {
    const content = await readBody(createBody([1, 2], [3]), new ArrayBuffer(10), () => {});

    expect([...content]).toEqual([1, 2, 3]);
  });

  test('is refused when it exceeds the buffer', async () => {
    await expect(readBody(createBody([1, 2], [3, 4]), new ArrayBuffer(3), () => {})).rejects.toThrow();
  });
});
