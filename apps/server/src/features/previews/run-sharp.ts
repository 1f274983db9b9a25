import pLimit from 'p-limit';
import type sharp from 'sharp';

// A pipeline occupies one of libuv's four threads, and file I/O must always find a free one.
const limitPipelines = pLimit(3);

/** Imports sharp on first use, which keeps libvips out of the server's start-up. */
export async function runSharp<Result>(
  task: (createImage: typeof sharp) => Promise<Result>,
): Promise<Result> {
  const { default: createImage } = await import('sharp');
  // No input is processed twice, so the operation cache would only keep users' photos in memory.
  createImage.cache(false);
  // An Ultra HDR photo is then read as the plain JPEG that it starts with, by one decoder with known limits.
  createImage.block({ operation: ['VipsForeignLoadUhdr'] });
  return limitPipelines(() => task(createImage));
}
