import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useUserServices } from '../../services-context';
import { Dialog } from '../../ui/dialog';
import { RadioRow } from '../../ui/radio-row';
import { CollectionNameDialog } from './collection-name-dialog';
import type { CollectionChoice } from './collection-store';
import { describeCollection } from './describe-collection';
import { useCollectionSearch } from './use-collection-search';

interface CollectionPickerProps {
  selected: CollectionChoice | null;
  onSelect: (collection: CollectionChoice | null) => void;
  onClose: () => void;
}

export const CollectionPicker = observer(function CollectionPicker({
  selected,
  onSelect,
  onClose,
}: CollectionPickerProps): ReactNode {
  const { collections } = useUserServices();
  const { matches, searchField } = useCollectionSearch(collections.options);
  const [isNaming, setIsNaming] = useState(false);
  useEffect(() => void collections.refresh(), [collections]);

  function selectCollection(collection: CollectionChoice | null): void {
    onClose();
    onSelect(collection);
  }

  if (isNaming)
    return (
      <CollectionNameDialog
        onSubmit={(name) => selectCollection({ id: null, name })}
        onClose={() => setIsNaming(false)}
      />
    );
  return (
    <Dialog
      title="Choose a collection"
      message="Its packs share one link, one PDF and one zip."
      onDismiss={onClose}
      action={{ label: 'New collection', icon: 'plus', onPress: () => setIsNaming(true) }}
      renderList={(heading) => (
        <FlatList
          data={matches}
          keyExtractor={(option) => option.id}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <>
              {heading}
              {searchField}
              <RadioRow
                title="No collection"
                isSelected={selected === null}
                onSelect={() => selectCollection(null)}
              />
              {selected?.id === null && (
                <RadioRow isSelected title={selected.name} description="New" onSelect={onClose} />
              )}
            </>
          }
          renderItem={({ item }) => (
            <RadioRow
              title={item.name}
              description={describeCollection(item)}
              isSelected={item.id === selected?.id}
              onSelect={() => selectCollection(item)}
            />
          )}
        />
      )}
    />
  );
});
