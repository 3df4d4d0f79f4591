import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Meter } from '../../domain/meters/meter';
import {
  calculateDailyUse,
  type ExchangeEntry,
  type ReadingsEntry,
} from '../../domain/readings/history';
import type { Tariff } from '../../domain/readings/reading';
import { getPeriodStart } from '../../domain/time/periods';
import type { Instant } from '../../domain/time/time-range';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/formatter-context';
import { joinDetails } from '../../i18n/join-details';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { useMeterColors } from '../../ui/meter-colors';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { openExchangeForm, openReadingForm } from '../meters/meter-routes';

/** Omits the time at midnight, where the rows of a file without times are stored. */
function formatEntryTime(formatter: Formatter, instant: Instant): string {
  const isMidnight = instant === getPeriodStart(instant, 'day', formatter.timeZone);
  return isMidnight ? formatter.formatDate(instant) : formatter.formatDateTime(instant);
}

export function ReadingRow({ meter, entry }: { meter: Meter; entry: ReadingsEntry }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { onContainer } = useMeterColors(meter.color);

  const { readings } = entry;
  const [{ takenAt, endsAt, temperature }] = readings;
  const note = readings.find((reading) => reading.note)?.note;
  const dailyUse = calculateDailyUse(entry);
  const details = [
    endsAt === null
      ? formatEntryTime(formatter, takenAt)
      : formatter.formatTimeRange({ start: takenAt, end: endsAt }),
    temperature !== null && `${formatter.formatNumber(temperature, 1)} °C`,
  ];
  return (
    <Touchable
      accessibilityHint={t('readings.edit')}
      onPress={() => openReadingForm(meter.id, takenAt)}
      style={styles.row}
    >
      {readings.map(({ tariff, valueMicros, delta }) => (
        <Row key={tariff} justify="space-between" wrap style={styles.line}>
          <Text variant="titleMedium">
            <TariffPrefix tariff={tariff} />
            {formatter.formatReading(valueMicros, meter)}
          </Text>
          {endsAt === null && delta && (
            <Text variant="titleMedium" style={{ color: onContainer }}>
              Δ {formatter.formatDelta(delta.useMicros, meter.unit)}
            </Text>
          )}
        </Row>
      ))}
      <Row justify="space-between" wrap style={styles.line}>
        <Text tone="muted">{joinDetails(details)}</Text>
        {dailyUse !== null && (
          <Text tone="muted">
            {t('readings.perDay', { amount: formatter.formatAmount(dailyUse, meter.unit) })}
          </Text>
        )}
      </Row>
      {note ? <Text numberOfLines={4}>{note}</Text> : null}
    </Touchable>
  );
}

export function ExchangeRow({
  meter,
  entry,
}: {
  meter: Meter;
  entry: ExchangeEntry;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { exchange, oldSerial } = entry;
  return (
    <Touchable onPress={() => openExchangeForm(meter.id, exchange.id)} style={styles.row}>
      <Row>
        <Icon source={Repeat} size={18} />
        <Text variant="titleMedium">{t('readings.exchange.title')}</Text>
      </Row>
      <Text tone="muted">{formatEntryTime(formatter, exchange.exchangedAt)}</Text>
      {exchange.counters.map(({ tariff, oldFinalMicros, newStartMicros }) => (
        <Text key={tariff}>
          <TariffPrefix tariff={tariff} />
          {formatter.formatReading(oldFinalMicros, meter)} →{' '}
          {formatter.formatReading(newStartMicros, meter)}
        </Text>
      ))}
      {(oldSerial ?? exchange.newSerial) !== null && (
        <Text tone="muted">
          {t('meters.serial', { serial: `${oldSerial ?? '–'} → ${exchange.newSerial ?? '–'}` })}
        </Text>
      )}
    </Touchable>
  );
}

function TariffPrefix({ tariff }: { tariff: Tariff }): ReactElement | null {
  const { t } = useTranslation();
  return tariff === 'single' ? null : (
    <Text tone="muted">{t(`readings.shortTariff.${tariff}`)} </Text>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { rowGap: 0 },
});
