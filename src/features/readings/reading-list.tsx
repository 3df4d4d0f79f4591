import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Meter } from '../../domain/meters/meter';
import type { HistoryEntry } from '../../domain/readings/history';
import { Card, Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListCell } from '../../ui/list-cell';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/screen';
import { Text } from '../../ui/text';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { LABELS_BY_MODE } from '../meters/mode-labels';
import { DeliveryRow } from '../tanks/delivery-row';
import { FillUpRow } from '../vehicles/fill-up-row';
import { ExchangeRow, ReadingRow } from './history-rows';
import { useMeterHistoryQuery } from './use-meter-history-query';

interface ReadingListProps {
  meter: Meter;
  /** Scrolls with the list. */
  header?: ReactNode;
}

function getEntryKey(entry: HistoryEntry): string {
  if (entry.type === 'delivery') return entry.delivery.id;
  return entry.type === 'fillUp' ? entry.fillUp.id : `${entry.type} ${entry.at}`;
}

export function ReadingList({ meter, header }: ReadingListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { entries, loadMore } = useMeterHistoryQuery(meter);
  const lastEntry = entries?.at(-1);
  const labels = LABELS_BY_MODE[meter.mode];
  return (
    <FlatList
      data={entries}
      keyExtractor={getEntryKey}
      windowSize={3}
      maxToRenderPerBatch={5}
      CellRendererComponent={ListCell}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
      }}
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          <Section title={t(labels.listTitle)} />
        </Column>
      }
      ListEmptyComponent={
        entries && (
          <Card>
            <Text variant="bodyLarge" tone="muted">
              {t(labels.emptyList)}
            </Text>
          </Card>
        )
      }
      renderItem={({ item: entry, index }) => (
        <HistoryItem
          meter={meter}
          entry={entry}
          isFirst={index === 0}
          isLast={entry === lastEntry}
        />
      )}
    />
  );
}

interface HistoryItemProps {
  meter: Meter;
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** Entries are queried again after every write, so they are compared by value. */
function hasEqualValues(previous: HistoryItemProps, next: HistoryItemProps): boolean {
  return JSON.stringify(previous) === JSON.stringify(next);
}

const HistoryItem = memo(function HistoryItem({
  meter,
  entry,
  isFirst,
  isLast,
}: HistoryItemProps): ReactElement {
  const { colors } = useAppTheme();
  const rowColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.row, rowColors, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <HistoryRow meter={meter} entry={entry} />
    </View>
  );
}, hasEqualValues);

function HistoryRow({ meter, entry }: { meter: Meter; entry: HistoryEntry }): ReactElement {
  switch (entry.type) {
    case 'readings':
      return <ReadingRow meter={meter} entry={entry} />;
    case 'exchange':
      return <ExchangeRow meter={meter} entry={entry} />;
    case 'delivery':
      return <DeliveryRow meter={meter} delivery={entry.delivery} />;
    case 'fillUp':
      return <FillUpRow meter={meter} entry={entry} />;
  }
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  row: { borderTopWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
