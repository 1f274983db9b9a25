import { formatCount } from '@photo-proof/protocol/presentation';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Footer } from '../../ui/footer';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { RequestState } from '../../ui/request-state';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { StaleNotice } from '../../ui/stale-notice';
import { GUTTER } from '../../ui/theme';
import { DownloadSection } from '../documents/download-section';
import { LinkButtons } from '../links/link-buttons';
import { ShareSection } from '../links/share-section';
import { createCollectionShareSource } from '../links/share-source';
import { usePackLimitGuard } from '../plan/pack-limit';
import { RetakeRow } from '../profile-picker/retake-row';
import { VaultPackRow } from '../vault/vault-pack-row';
import { CollectionNameDialog } from './collection-name-dialog';
import { DeleteCollectionSection } from './delete-collection-section';
import { useCollectionDetail } from './use-collection-detail';

export const CollectionScreen = observer(function CollectionScreen({
  navigation,
  route,
}: ScreenProps<'Collection'>): ReactNode {
  const { collectionId } = route.params;
  const userServices = useUserServices();
  const { collections, vault, unsealedPacks } = userServices;
  const guardPackLimit = usePackLimitGuard();
  const { value: detail, errorCode, refresh } = useCollectionDetail(collectionId);
  const [isRenaming, setIsRenaming] = useState(false);

  const name = (collections.options.find(({ id }) => id === collectionId) ?? detail)?.name ?? 'Collection';
  const sealedRows = vault.getCollectionRows(collectionId);
  const unsealedRows = unsealedPacks.packs
    .filter(({ id }) => collections.findForPack(id)?.id === collectionId)
    .filter(({ id }) => !sealedRows.some((row) => row.id === id))
    .reverse();
  const packs = [...sealedRows, ...unsealedRows];
  const liveRows = sealedRows.filter(({ state }) => state === 'sealed');
  const firstPhotoPack = liveRows.find((row) => row.photo_count > 0);
  const source =
    detail && liveRows.length > 0
      ? createCollectionShareSource(userServices, { ...detail, name }, refresh)
      : null;

  function startPack(): void {
    void guardPackLimit(() => navigation.navigate('ProfilePicker', { collectionId }));
  }

  return (
    <Screen>
      <Header overline="Collection" title={name}>
        <IconButton icon="edit" label="Rename" color="onBand" onPress={() => setIsRenaming(true)} />
      </Header>
      <FlatList
        data={packs}
        keyExtractor={(pack) => pack.id}
        renderItem={({ item }) => <VaultPackRow isCollectionHidden pack={item} />}
        ListHeaderComponent={
          <>
            {errorCode !== null && packs.length > 0 && <StaleNotice onRefresh={refresh} />}
            {unsealedRows.length > 0 && (
              <Banner
                tone="caution"
                icon="phone"
                message="The link and the PDF leave out packs that are only on this phone, until they are sealed."
              />
            )}
            {source && <ActionRow icon="plus" title="New pack" onPress={startPack} />}
            {firstPhotoPack && <RetakeRow packId={firstPhotoPack.id} />}
            {packs.length > 0 && <Section title={formatCount(packs.length, 'pack')} />}
          </>
        }
        ListEmptyComponent={
          detail ? (
            <EmptyState
              icon="collection"
              title="No packs in it yet"
              message="Start a new pack here, or open a pack in the Vault and choose Add to collection."
            />
          ) : (
            <RequestState failureTitle="Can't load this collection" errorCode={errorCode} onRetry={refresh} />
          )
        }
        ListFooterComponent={
          <>
            {source && (
              <>
                <ShareSection
                  source={source}
                  linksDescription="Give each recipient a link, or revoke one."
                  onOpenLinks={() => navigation.navigate('CollectionLinks', { collectionId })}
                />
                <DownloadSection source={source} />
              </>
            )}
            <DeleteCollectionSection collectionId={collectionId} />
          </>
        }
        contentContainerStyle={{ flexGrow: 1, paddingBottom: GUTTER }}
      />
      <Footer>
        {source ? (
          <LinkButtons source={source} />
        ) : (
          <Button icon="plus" label="New pack" onPress={startPack} />
        )}
      </Footer>
      {isRenaming && (
        <CollectionNameDialog
          currentName={name}
          onSubmit={(newName) => collections.rename(collectionId, newName)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
});
