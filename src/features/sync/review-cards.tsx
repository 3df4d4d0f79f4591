import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listReadingsAt } from '../../db/reading-queries';
import { resolveConflict, type ConflictChoice } from '../../db/sync/conflict-writes';
import {
  discardLateEntries,
  restoreDeletedMeter,
  type DeletedMeter,
} from '../../db/sync/deleted-meters';
import type { Meter } from '../../domain/meters/meter';
import type { Reading } from '../../domain/readings/reading';
import type { ConflictItem } from '../../domain/sync/review-items';
import { appendTariffName } from '../../i18n/describe-reading';
import { formatCount } from '../../i18n/format-count';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { MeterHeading } from '../../ui/card-headings';
import { Column } from '../../ui/layout';
import { useConfirmation } from '../../ui/overlay/use-confirmation';
import { Text } from '../../ui/text';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { HOUSEHOLD_QUERY_KEY, useStore } from '../shell/store-context';
import { useWrite } from '../shell/use-write';

export function ConflictCard({ conflict, meter, losingReading }: ConflictItem): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatTimeRange } = useFormatter();
  const store = useStore();
  const write = useWrite();
  const { tariff, takenAt, endsAt } = losingReading;
  const currentReadings = useQuery({
    queryKey: [HOUSEHOLD_QUERY_KEY, 'conflictWinners', meter.id, takenAt],
    queryFn: () => store.read((database) => listReadingsAt(database, meter.id, takenAt)),
  }).data;

  const renderOption = (choice: ConflictChoice, reading: Reading | undefined): ReactElement => (
    <ValueOption
      meter={meter}
      reading={reading}
      choice={choice}
      onPress={() => void write((writer) => resolveConflict(writer, conflict, choice, takenAt))}
    />
  );
  return (
    <Card>
      <MeterHeading
        meter={meter}
        title={appendTariffName(t, meter.name, tariff)}
        subtitle={
          endsAt === null
            ? formatDateTime(takenAt)
            : formatTimeRange({ start: takenAt, end: endsAt })
        }
      />
      {currentReadings && (
        <Column gap="sm">
          {renderOption(
            'keepCurrent',
            currentReadings.find((reading) => reading.tariff === tariff),
          )}
          {renderOption('useOther', losingReading)}
        </Column>
      )}
    </Card>
  );
}

interface ValueOptionProps {
  meter: Meter;
  /** Undefined if the reading was deleted. */
  reading: Reading | undefined;
  choice: ConflictChoice;
  onPress: () => void;
}

function ValueOption({ meter, reading, choice, onPress }: ValueOptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatReading } = useFormatter();
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return (
    <Touchable onPress={onPress} style={[styles.option, { backgroundColor }]}>
      <Column gap="none" fill>
        <Text tone="muted">{t(`syncReview.${choice}.label`)}</Text>
        <Text variant="titleMedium">
          {reading ? formatReading(reading.valueMicros, meter) : t('syncReview.deleted')}
        </Text>
        {reading?.note ? <Text>{reading.note}</Text> : null}
      </Column>
      <Text variant="labelLarge">{t(`syncReview.${choice}.action`)}</Text>
    </Touchable>
  );
}

export function DeletedMeterCard({ meter, lateEntryCount }: DeletedMeter): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const store = useStore();
  const confirmAction = useConfirmation();
  const write = useWrite();
  const entries = t('syncReview.lateEntries', formatCount(formatter, lateEntryCount));

  const confirmAndDiscard = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('syncReview.discardTitle', { name: meter.name }),
      message: t('syncReview.discardMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed)
      await write((writer) => discardLateEntries(writer, store.getHousehold(), meter.id));
  };
  return (
    <Card>
      <MeterHeading meter={meter} title={meter.name} subtitle={entries} />
      <Text>{t('syncReview.deletedMeterHint')}</Text>
      <Column gap="xs">
        <Button
          label={t('syncReview.bringBack')}
          onPress={() => void write((writer) => restoreDeletedMeter(writer, meter.id))}
        />
        <Button
          variant="text"
          label={t('syncReview.discard')}
          onPress={() => void confirmAndDiscard()}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
});
