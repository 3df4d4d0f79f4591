import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Meter } from '../../domain/meters/meter';
import { Card, Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/screen';
import { Text } from '../../ui/text';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { ExchangeRow, ReadingRow } from './history-rows';
import { useMeterHistoryQuery } from './use-meter-history-query';

interface ReadingListProps {
  meter: Meter;
  /** Scrolls with the list. */
  header?: ReactNode;
}

export function ReadingList({ meter, header }: ReadingListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { entries, loadMore } = useMeterHistoryQuery(meter);
  const lastEntry = entries?.at(-1);
  const rowColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => `${entry.type} ${entry.at}`}
      getItemType={(entry) => entry.type}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      // By default the list would scroll past a newly added first row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
      }}
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          <Section title={t('readings.listTitle')} />
        </Column>
      }
      ListEmptyComponent={
        entries && (
          <Card>
            <Text variant="bodyLarge" tone="muted">
              {t('readings.emptyList')}
            </Text>
          </Card>
        )
      }
      renderItem={({ item: entry, index }) => (
        <View
          style={[
            styles.row,
            rowColors,
            index === 0 && styles.firstRow,
            entry === lastEntry && styles.lastRow,
          ]}
        >
          {entry.type === 'exchange' ? (
            <ExchangeRow meter={meter} exchange={entry.exchange} />
          ) : (
            <ReadingRow meter={meter} readings={entry.readings} />
          )}
        </View>
      )}
    />
  );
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
