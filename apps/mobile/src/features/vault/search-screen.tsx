import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { Band } from '../../ui/band';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { createStylesHook, GUTTER } from '../../ui/theme';
import { DateFilterDialog } from './date-filter-dialog';
import { ANY_DATE, type DateRange } from './date-ranges';
import { VaultList } from './vault-list';

export const SearchScreen = observer(function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { vault } = useUserServices();
  const { query, expiresSoon } = vault.filter;
  const [dateRange, setDateRange] = useState(ANY_DATE);
  const [isDateDialogOpen, setIsDateDialogOpen] = useState(false);

  useEffect(() => navigation.addListener('beforeRemove', () => vault.clearFilter()), [navigation, vault]);

  function applyDateRange(range: DateRange): void {
    setDateRange(range);
    vault.setFilter({ sealedFrom: range.from, sealedBefore: range.before });
  }

  function clearSearch(): void {
    setDateRange(ANY_DATE);
    vault.clearFilter();
  }

  return (
    <Screen>
      <Band>
        <View style={styles.bar}>
          <IconButton icon="back" label="Back" color="onBand" onPress={navigation.goBack} />
          <View style={styles.field}>
            <SearchField
              autoFocus
              label="Search packs"
              placeholder="Title, note, caption, collection"
              query={query}
              onChange={(text) => vault.setFilter({ query: text })}
            />
          </View>
        </View>
      </Band>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <VaultList
          bottomInset={insets.bottom}
          header={
            <View style={styles.filters}>
              <Chip
                role="button"
                icon="calendar"
                label={dateRange.label}
                isSelected={dateRange !== ANY_DATE}
                onPress={() => setIsDateDialogOpen(true)}
              />
              <Chip
                role="checkbox"
                icon={expiresSoon ? 'check' : 'clock'}
                label="Expires soon"
                isSelected={expiresSoon}
                onPress={() => vault.setFilter({ expiresSoon: !expiresSoon })}
              />
            </View>
          }
          emptyState={
            <EmptyState
              icon="search"
              title="No packs found"
              message={
                vault.isStale
                  ? 'Only the packs saved on this phone were searched. Connect to search them all.'
                  : 'Try fewer words or another date.'
              }
            >
              {vault.isFiltered && <Button variant="secondary" label="Clear search" onPress={clearSearch} />}
            </EmptyState>
          }
        />
      </KeyboardAvoidingView>
      {isDateDialogOpen && (
        <DateFilterDialog
          selectedRange={dateRange}
          onSelect={applyDateRange}
          onClose={() => setIsDateDialogOpen(false)}
        />
      )}
    </Screen>
  );
});

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 4,
    paddingEnd: GUTTER,
    paddingVertical: 8,
  },
  field: { flex: 1 },
  results: { flex: 1 },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
