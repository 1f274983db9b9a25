import { type FileDigests, parsePack, parseTrustDocument, verifyPack } from '@photo-proof/protocol';
import type { VerifiedPack } from '@photo-proof/protocol/presentation';
import { type DigestsByFile, hashFiles } from './hashing/hash-files';
import { createDiskFile } from './input/disk-file';
import { type InputFile, readDocument } from './input/input-file';
import { openBundle } from './input/open-bundle';

export interface VerifiedBundlePack extends VerifiedPack {
  directory: string;
}

export async function verifyBundle(inputPath: string, keysPath: string): Promise<VerifiedBundlePack[]> {
  const trustDocument = parseTrustDocument(await readDocument(createDiskFile(keysPath)));
  const packs = await Promise.all(
    (await openBundle(inputPath)).map(async ({ directory, packEntry, mediaEntries }) => ({
      directory,
      mediaEntries,
      pack: parsePack(await readDocument(packEntry), packEntry.path),
    })),
  );

  // Not awaited: the signatures are checked while worker threads hash.
  const digests = hashFiles(packs.flatMap(({ mediaEntries }) => [...mediaEntries.values()]));
  return Promise.all(
    packs.map(async ({ directory, mediaEntries, pack }) => {
      const files = digests.then((digestsByFile) => selectDigests(mediaEntries, digestsByFile));
      return { directory, pack, report: await verifyPack({ pack, trustDocument, files }) };
    }),
  );
}

function selectDigests(mediaEntries: Map<string, InputFile>, digestsByFile: DigestsByFile): FileDigests {
  return new Map(
    [...mediaEntries].map(([mediaPath, file]) => {
      const digest = digestsByFile.get(file);
      if (!digest) throw new Error(`${file.path} was not hashed`);
      return [mediaPath, digest];
    }),
  );
}
