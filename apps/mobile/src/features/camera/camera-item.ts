import type { CaptureKind } from '@photo-proof/protocol/signing';
import type { Files } from '../../ports/files';
import type { UnsealedPack } from '../sealing/unsealed-pack';

export interface CameraItem {
  index: number;
  kind: CaptureKind;
  /** 'saved' is the check mark: the file is durable and its signed record is in SQLite. */
  status: 'saving' | 'saved';
  uri: string | null;
  thumbnailUri: string | null;
  caption: string | null;
  durationMs: number | null;
}

export function listCameraItems(files: Files, pack: UnsealedPack): CameraItem[] {
  return pack.captures.map(({ index, kind, caption, signedFile }) => ({
    index,
    kind,
    status: signedFile ? 'saved' : 'saving',
    uri: signedFile && files.getUri(pack.getFilePath({ index, kind })),
    thumbnailUri: pack.getThumbnailUri(index),
    caption,
    durationMs: signedFile?.duration_ms ?? null,
  }));
}
