import type { ReactNode } from 'react';
import type { UnsealedPack } from '../sealing/unsealed-pack';
import { SealedPackRow } from './sealed-pack-row';
import { UnsealedPackRow } from './unsealed-pack-row';
import type { VaultRow } from './vault-store';

interface VaultPackRowProps {
  pack: VaultRow | UnsealedPack;
  isCollectionHidden?: boolean;
}

export function VaultPackRow({ pack, isCollectionHidden }: VaultPackRowProps): ReactNode {
  return 'sealed_at' in pack ? (
    <SealedPackRow {...pack} isCollectionHidden={isCollectionHidden} />
  ) : (
    <UnsealedPackRow pack={pack} isCollectionHidden={isCollectionHidden} />
  );
}
