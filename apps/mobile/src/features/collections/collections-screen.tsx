import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useFocusRefresh } from '../../hooks/use-focus-refresh';
import type { ScreenProps } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Footer } from '../../ui/footer';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { StaleNotice } from '../../ui/stale-notice';
import { CollectionNameDialog } from './collection-name-dialog';
import { describeCollection } from './describe-collection';
import { useCollectionSearch } from './use-collection-search';

export const CollectionsScreen = observer(function CollectionsScreen({
  navigation,
}: ScreenProps<'Collections'>): ReactNode {
  const { collections } = useUserServices();
  const { matches, searchField } = useCollectionSearch(collections.options);
  const [isCreating, setIsCreating] = useState(false);
  useFocusRefresh(collections.refresh);

  function openCollection(collectionId: string): void {
    navigation.navigate('Collection', { collectionId });
  }

  return (
    <Screen>
      <Header title="Collections" />
      <FlatList
        data={matches}
        keyExtractor={(option) => option.id}
        renderItem={({ item }) => (
          <ActionRow
            icon="collection"
            title={item.name}
            description={describeCollection(item)}
            onPress={() => openCollection(item.id)}
          />
        )}
        ListHeaderComponent={
          <>
            {collections.isStale && <StaleNotice onRefresh={collections.refresh} />}
            {searchField}
          </>
        }
        ListEmptyComponent={
          collections.options.length > 0 ? (
            <EmptyState icon="search" title="No collections found" message="Try fewer words." />
          ) : (
            <EmptyState
              icon="collection"
              title="No collections yet"
              message="Group the packs of one address, claim or job, and share them with one link or one PDF."
            />
          )
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      />
      <Footer>
        <Button icon="plus" label="New collection" onPress={() => setIsCreating(true)} />
      </Footer>
      {isCreating && (
        <CollectionNameDialog
          onSubmit={async (name) => openCollection(await collections.create(name))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
});
