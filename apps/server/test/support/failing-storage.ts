import { Readable } from 'node:stream';

export const STORAGE_FAILURE_POINTS = [
  'before_stage',
  'during_stage',
  'before_commit',
  'after_commit',
  'before_discard',
  'before_delete',
];

/** Wraps a storage. Each entry of `armedPoints` fails the next write that reaches that point, once. */
export function createFailingStorage(storage, armedPoints, onFailure = () => {}) {
  function failIfArmed(point) {
    if (!armedPoints.delete(point)) return;
    onFailure(point);
    throw new Error(`injected storage failure at ${point}`);
  }

  async function* passChunks(body) {
    for await (const chunk of body) {
      yield chunk;
      failIfArmed('during_stage');
    }
  }

  return {
    ...storage,
    async stage(key, body, byteCount) {
      failIfArmed('before_stage');
      const failingBody = Readable.from(passChunks(body), { objectMode: false });
      const stagedFile = await storage.stage(key, failingBody, byteCount);
      return {
        async commit() {
          failIfArmed('before_commit');
          await stagedFile.commit();
          failIfArmed('after_commit');
        },
        async discard() {
          failIfArmed('before_discard');
          await stagedFile.discard();
        },
      };
    },
    async deleteFile(key) {
      failIfArmed('before_delete');
      await storage.deleteFile(key);
    },
    async deleteDirectory(directory) {
      failIfArmed('before_delete');
      await storage.deleteDirectory(directory);
    },
  };
}
