import type { LinkView } from '@photo-proof/api';
import type { Dependencies } from '../../dependencies';
import { getLinkPath } from '../links/slugs';
import { findPackTown } from '../maps/find-pack-town';
import { readAsset } from '../site/read-asset';
import type { Grant } from './grant';
import { loadShare, loadSharedPacks } from './load-share';

function getPackPath({ slug, collectionId }: Grant, packId: string): string {
  const linkPath = getLinkPath(slug!);
  return collectionId ? `${linkPath}/packs/${packId}` : linkPath;
}

export async function getLinkView(dependencies: Dependencies, grant: Grant): Promise<LinkView> {
  const { collection, packs } = await loadShare(dependencies, grant);
  return {
    collection: collection && {
      name: collection.name,
      unavailable_pack_count: collection.unavailablePackCount,
    },
    packs: await Promise.all(
      packs.map(async ({ id, pack, availableUntil }) => ({
        base_path: getPackPath(grant, id),
        nearest_town: await findPackTown(dependencies, pack),
        available_until: availableUntil.toISOString(),
      })),
    ),
  };
}

/** The page's HTML. It holds no title, image or position, so a messenger's link preview shows none. */
export async function renderLinkPage(dependencies: Dependencies, grant: Grant): Promise<string> {
  const [{ id, pack }] = await loadSharedPacks(dependencies, grant, 1);
  const linkPath = getLinkPath(grant.slug!);
  const packPath = getPackPath(grant, id);

  const preloads = [`${linkPath}/view.json`, `${packPath}/pack.json`, '/keys'].map(
    (href) => `<link rel="preload" as="fetch" crossorigin href="${href}">`,
  );
  const firstPhoto = pack.captures.find((record) => record?.kind === 'photo');
  if (firstPhoto) {
    preloads.push(
      `<link rel="preload" as="image" fetchpriority="high" href="${packPath}/previews/${firstPhoto.index}">`,
    );
  }

  const template = await readAsset(dependencies.assetsDirectory, 'web/pack.html');
  return template.replaceAll('__LINK_PATH__', linkPath).replace('<!--preload-->', preloads.join(''));
}
