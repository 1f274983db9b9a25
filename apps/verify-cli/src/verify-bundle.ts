import { type FileDigests, parsePack, parseTrustDocument, verifyPack } from '@photo-proof/protocol';
import type { BundledPack } from '@photo-proof/protocol/bundle/rules';
import type { VerifiedPack } from '@photo-proof/protocol/presentation';
import type { DigestsByFile } from './hashing/hash-files';
import { createDiskFile } from './input/disk-file';
import { type InputFile, readDocument } from './input/input-file';

export interface VerifiedBundlePack extends VerifiedPack {
  directory: string;
}

export async function verifyBundle(
  bundle: BundledPack<InputFile>[],
  pendingDigests: Promise<DigestsByFile>,
  keysPath: string,
): Promise<VerifiedBundlePack[]> {
  const trustDocument = parseTrustDocument(await readDocument(createDiskFile(keysPath)));
  const packs = await Promise.all(
    bundle.map(async ({ directory, packEntry, mediaEntries }) => ({
      directory,
      mediaEntries,
      pack: parsePack(await readDocument(packEntry), packEntry.path),
    })),
  );

  return Promise.all(
    packs.map(async ({ directory, mediaEntries, pack }) => {
      const files = pendingDigests.then((digests) => selectDigests(mediaEntries, digests));
      return { directory, pack, report: await verifyPack({ pack, trustDocument, files }) };
    }),
  );
}

function selectDigests(mediaEntries: Map<string, InputFile>, digests: DigestsByFile): FileDigests {
  return new Map(
    [...mediaEntries].map(([mediaPath, file]) => {
      const digest = digests.get(file);
      if (!digest) throw new Error(`${file.path} was not hashed`);
      return [mediaPath, digest];
    }),
  );
}
