import { startRecording, takePhoto } from '../../src/adapters/vision-camera-capture';
import { pauseTimers } from '../support/timers';

function createVideoOutput(start) {
  const recorder = { startRecording: start, stopRecording: jest.fn(async () => {}) };
  return { recorder, output: { createRecorder: async () => recorder } };
}

function blockForever() {
  return new Promise(() => {});
}

test('copies the JPEG before the camera reuses its buffer', async () => {
  const cameraBytes = new Uint8Array([1, 2, 3]);
  const photo = { getFileDataAsync: async () => cameraBytes.buffer, dispose: () => cameraBytes.fill(0) };

  expect([...(await takePhoto({ capturePhoto: async () => photo }))]).toEqual([1, 2, 3]);
});

test('rejects a photo that the camera never delivers', async () => {
  pauseTimers();
  const result = takePhoto({ capturePhoto: blockForever }).catch((error) => error.message);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toBe('no result after 20000 ms');
});

test('stops a recording that never starts', async () => {
  pauseTimers();
  const { output, recorder } = createVideoOutput(blockForever);
  const result = startRecording(output, '/video.mp4', 30_000).catch((error) => error.message);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toBe('no result after 20000 ms');
  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
});

test('finishes a recording after a recorder error', async () => {
  const start = jest.fn(async () => {});
  const { finished } = await startRecording(createVideoOutput(start).output, '/video.mp4', 30_000);
  const [[, onError]] = start.mock.calls;

  onError(new Error('insufficient storage'));

  await expect(finished).resolves.toBeUndefined();
});
