import type { SimulatedCapture } from '@photo-proof/protocol/dev';
import { drawScene, SCENE_CAPTIONS } from '@photo-proof/protocol/dev/scene';
import sharp from 'sharp';

export const DEMO_MANIFEST = {
  title: '12 Elm St, Unit 4B: move-out',
  note: 'Demo pack from the simulated phone. Its pictures are drawings.',
};

export function createDemoCaptures(): Promise<SimulatedCapture[]> {
  return Promise.all(
    SCENE_CAPTIONS.slice(0, 4).map(async (caption, seed) => ({
      caption,
      content: await sharp(Buffer.from(drawScene({ seed })))
        .jpeg()
        .toBuffer(),
    })),
  );
}
