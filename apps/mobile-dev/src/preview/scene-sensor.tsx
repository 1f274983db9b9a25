import { drawScene, SCENE_CAPTIONS, SCENE_SIZE } from '@photo-proof/protocol/dev/scene';
import type { Bytes } from '@photo-proof/protocol/signing';
import { type ReactElement, useEffect, useRef } from 'react';
import videoUrl from '../../assets/room.mp4';
import type { Sensor, ViewfinderProps } from '../fakes/sensor';
import { loadSimulatorSettings } from './simulator-settings';

/** Shows one room at a time. Each photo moves on to the next room. */
export function createSceneSensor(): Sensor {
  let seed = 0;
  let updateViewfinder = (): void => {};

  function Viewfinder({ isTorchOn }: ViewfinderProps): ReactElement {
    const imageRef = useRef<HTMLImageElement>(null);
    useEffect(() => {
      const image = imageRef.current!;
      const update = (): void => void (image.src = getSceneUrl(seed));
      // Every pack starts in the first room, so that "Photograph again" meets the rooms in the same order.
      seed = SCENE_CAPTIONS.length * Math.floor(Math.random() * 1_000_000);
      updateViewfinder = update;
      update();
      window.addEventListener('storage', update);
      return () => window.removeEventListener('storage', update);
    }, []);

    const filter = isTorchOn ? 'brightness(1.2)' : 'none';
    return (
      <img
        ref={imageRef}
        alt=""
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain', filter }}
      />
    );
  }

  return {
    Viewfinder,
    readPhoto() {
      const photo = renderJpeg(getSceneUrl(seed++));
      updateViewfinder();
      return photo;
    },
    readVideo: async () => new Uint8Array(await (await fetch(videoUrl)).arrayBuffer()),
    readVideoFrame: () => renderJpeg(getSceneUrl(0)),
  };
}

function getSceneUrl(seed: number): string {
  const { hasDamage } = loadSimulatorSettings();
  return `data:image/svg+xml,${encodeURIComponent(drawScene({ seed, hasDamage }))}`;
}

async function renderJpeg(sceneUrl: string): Promise<Bytes> {
  const image = new Image();
  image.src = sceneUrl;
  await image.decode();

  const { width, height } = SCENE_SIZE;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.drawImage(image, 0, 0);
  // Sensor noise, so that no two photos have the same hash.
  context.fillStyle = '#0001';
  for (let count = 0; count < 4000; count++)
    context.fillRect(Math.random() * width, Math.random() * height, 2, 2);

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return new Uint8Array(await jpeg.arrayBuffer());
}
