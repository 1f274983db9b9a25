import { linkViewSchema, type LinkedPack } from '@photo-proof/api';
import { getMediaPath, parsePack, type CaptureRecord } from '@photo-proof/protocol';
import { fetchBytes } from './fetch-bytes';
import { getMediaUrl, getPreviewUrl } from './link-urls';
import type { FileSource, PackSource, ReportSource } from './report-source';

const FIRST_PREVIEW_TIMEOUT_MS = 1000;

export async function loadLink(linkPath: string): Promise<ReportSource> {
  const viewText = new TextDecoder().decode(await fetchBytes(`${linkPath}/view.json`));
  const { collection, packs: links } = linkViewSchema.parse(JSON.parse(viewText));
  const initialPacks = await Promise.all(links.slice(0, 1).map(loadPack));
  return {
    collection: collection && {
      name: collection.name,
      unavailablePackCount: collection.unavailable_pack_count,
    },
    initialPacks,
    loadRemainingPacks: async () => {
      await Promise.all(initialPacks.map(waitForFirstPreview));
      return Promise.all(links.slice(1).map(loadPack));
    },
  };
}

async function loadPack(link: LinkedPack): Promise<PackSource> {
  const pack = parsePack(await fetchBytes(`${link.base_path}/pack.json`));
  const records = pack.captures.filter((record) => record !== null);
  const files = new Map(records.map((record) => [getMediaPath(record), createFileSource(link, record)]));
  return { pack, files, link };
}

function createFileSource(link: LinkedPack, record: CaptureRecord): FileSource {
  const url = getMediaUrl(link, record);
  return {
    id: url,
    bytes: record.bytes,
    openInput: () => Promise.resolve({ url, sealedBytes: record.bytes }),
  };
}

/** The document preloads this image. Requesting it here would use up the preload, so this only observes. */
async function waitForFirstPreview({ pack, link }: PackSource): Promise<void> {
  const record = pack.captures.find((capture) => capture?.kind === 'photo');
  if (!record || !link) return;
  const { href } = new URL(getPreviewUrl(link, record, 'previews'), location.href);
  if (performance.getEntriesByName(href).length > 0) return;

  let observer: PerformanceObserver | undefined;
  await new Promise<void>((resolve) => {
    observer = new PerformanceObserver((entries) => entries.getEntriesByName(href).length > 0 && resolve());
    observer.observe({ type: 'resource' });
    setTimeout(resolve, FIRST_PREVIEW_TIMEOUT_MS);
  });
  observer?.disconnect();
}
