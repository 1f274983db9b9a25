import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useServices } from '../../services-context';
import { Chip } from '../../ui/chip';
import { Dialog } from '../../ui/dialog';
import { formatMonth } from '../../ui/format-dates';
import { IconButton } from '../../ui/icon-button';
import { Stack } from '../../ui/stack';
import { ANY_DATE, getMonthRange, getRecentRange, getYearRange, type DateRange } from './date-ranges';

const RECENT_DAY_COUNTS = [1, 7, 30];
const MONTH_INDEXES = Array.from({ length: 12 }, (_, monthIndex) => monthIndex);

interface DateFilterDialogProps {
  selectedRange: DateRange;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateFilterDialog({ selectedRange, onSelect, onClose }: DateFilterDialogProps): ReactNode {
  const today = new Date(useServices().ports.clock.getWallTimeMs());
  const [year, setYear] = useState(new Date(selectedRange.from ?? today).getFullYear());

  function renderChip(range: DateRange, style: ViewStyle, label = range.label): ReactNode {
    return (
      <Chip
        key={range.label}
        role="radio"
        label={label}
        isSelected={range.label === selectedRange.label}
        onPress={() => {
          onSelect(range);
          onClose();
        }}
        style={style}
      />
    );
  }

  return (
    <Dialog title="When was it sealed?" onDismiss={onClose}>
      <Stack isPadded gap={8} style={styles.content}>
        <View style={styles.grid}>
          {renderChip(ANY_DATE, styles.half)}
          {RECENT_DAY_COUNTS.map((dayCount) => renderChip(getRecentRange(today, dayCount), styles.half))}
        </View>
        <View style={styles.yearRow}>
          <IconButton icon="chevronLeft" label="Previous year" onPress={() => setYear(year - 1)} />
          {renderChip(getYearRange(year), styles.half)}
          <IconButton
            icon="chevronRight"
            label="Next year"
            isDisabled={year >= today.getFullYear()}
            onPress={() => setYear(year + 1)}
          />
        </View>
        <View style={styles.grid}>
          {MONTH_INDEXES.map((monthIndex) =>
            renderChip(
              getMonthRange(year, monthIndex),
              styles.quarter,
              formatMonth(new Date(year, monthIndex).getTime()),
            ),
          )}
        </View>
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  yearRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 16 },
  half: { flexGrow: 1, minWidth: '40%' },
  quarter: { flexGrow: 1, minWidth: '21%' },
});
