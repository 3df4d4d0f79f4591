import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCounterLog } from '../../domain/curve/meter-curve';
import { getSerial } from '../../domain/household';
import type { Meter } from '../../domain/meters/meter';
import { toUnits } from '../../domain/numbers/micros';
import { getReadingDelta, type ReadingDelta } from '../../domain/readings/counter-log';
import type { Exchange } from '../../domain/readings/exchange';
import type { Reading, Tariff } from '../../domain/readings/reading';
import { DAY_MS } from '../../domain/time/time-range';
import { useFormatter } from '../../i18n/formatter-context';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { useMeterColors } from '../../ui/meter-colors';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { openExchangeForm, openReadingForm } from '../meters/meter-routes';
import { useHousehold } from '../shell/store-context';

/** Over a shorter time, use per day would only repeat or extrapolate the Δ. */
const MIN_RATE_DURATION_MS = 1.5 * DAY_MS;

function calculateDailyUse(deltas: readonly (ReadingDelta | null)[]): number | null {
  let dailyUse = 0;
  for (const delta of deltas) {
    if (!delta || delta.elapsedMs < MIN_RATE_DURATION_MS) return null;
    dailyUse += (toUnits(delta.useMicros) * DAY_MS) / delta.elapsedMs;
  }
  return dailyUse;
}

/** `readings` holds the tariffs of one minute. */
export function ReadingRow({
  meter,
  readings,
}: {
  meter: Meter;
  readings: Reading[];
}): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const formatter = useFormatter();
  const { onContainer } = useMeterColors(meter.color);

  const [{ takenAt, endsAt, temperature }] = readings;
  const note = readings.find((reading) => reading.note)?.note;
  const deltas = readings.map(({ tariff, valueMicros }) =>
    endsAt === null
      ? getReadingDelta(getCounterLog(household, meter, tariff), takenAt)
      : { useMicros: valueMicros, elapsedMs: endsAt - takenAt },
  );
  const dailyUse = calculateDailyUse(deltas);
  const details = [
    endsAt === null
      ? formatter.formatDateTime(takenAt)
      : formatter.formatTimeRange({ start: takenAt, end: endsAt }),
    temperature !== null && `${formatter.formatNumber(temperature, 1)} °C`,
  ];
  return (
    <Touchable
      accessibilityHint={t('readings.edit')}
      onPress={() => openReadingForm(meter.id, takenAt)}
      style={styles.row}
    >
      {readings.map(({ tariff, valueMicros }, index) => (
        <Row key={tariff} justify="space-between" wrap style={styles.line}>
          <Text variant="titleMedium">
            <TariffPrefix tariff={tariff} />
            {formatter.formatReading(valueMicros, meter)}
          </Text>
          {endsAt === null && deltas[index] && (
            <Text variant="titleMedium" style={{ color: onContainer }}>
              Δ {formatter.formatDelta(deltas[index].useMicros, meter.unit)}
            </Text>
          )}
        </Row>
      ))}
      <Row justify="space-between" wrap style={styles.line}>
        <Text tone="muted">{details.filter(Boolean).join(' · ')}</Text>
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
  exchange,
}: {
  meter: Meter;
  exchange: Exchange;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const oldSerial = getSerial(useHousehold(), meter, exchange.exchangedAt);
  return (
    <Touchable onPress={() => openExchangeForm(meter.id, exchange.id)} style={styles.row}>
      <Row>
        <Icon source={Repeat} size={18} />
        <Text variant="titleMedium">{t('readings.exchange.title')}</Text>
      </Row>
      <Text tone="muted">{formatter.formatDateTime(exchange.exchangedAt)}</Text>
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
