import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurveRange, measureUse } from '../../domain/curve/curve';
import { getMeterCurve } from '../../domain/curve/meter-curve';
import { TREND_WINDOW_MS } from '../../domain/curve/trend';
import { getLastReadingTime } from '../../domain/household';
import { listTariffs, type Meter } from '../../domain/meters/meter';
import { findPointBefore } from '../../domain/readings/check-reading';
import { describeAge, describeDuration } from '../../i18n/describe-time';
import { useFormatter } from '../../i18n/formatter-context';
import { CounterDisplay } from '../../ui/counter-display';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';
import { TankStock } from '../tanks/tank-stock';
import { AverageEconomy } from '../vehicles/vehicle-economy';
import { LABELS_BY_MODE } from './mode-labels';

export function LastReadingAge({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const formatter = useFormatter();
  const now = useCurrentTime();

  if (meter.mode === 'usage' || meter.mode === 'virtual') {
    const range = getCurveRange(getMeterCurve(household, meter));
    const emptyText =
      meter.mode === 'virtual' ? t('meters.noSourceReadings') : t('meters.noReadings');
    return (
      <Text tone="muted">
        {range ? t('meters.knownUntil', { date: formatter.formatDate(range.end - 1) }) : emptyText}
      </Text>
    );
  }
  const takenAt = getLastReadingTime(household, meter);
  const labels = LABELS_BY_MODE[meter.mode];
  return (
    <Text tone="muted">
      {takenAt === null
        ? t(labels.none)
        : t(labels.last, { age: describeAge(t, takenAt, now, formatter.timeZone) })}
    </Text>
  );
}

interface LatestValueProps {
  meter: Meter;
  size?: 'medium' | 'large';
}

/** Shows the one figure that sums up a meter of its mode. */
export function LatestValue({ meter, size }: LatestValueProps): ReactElement {
  switch (meter.mode) {
    case 'counter':
      return <CounterValues meter={meter} size={size} />;
    case 'tank':
      return <TankStock meter={meter} isDetailed={size === 'large'} />;
    case 'vehicle':
      return <AverageEconomy meter={meter} />;
    case 'usage':
    case 'virtual':
      return <RecentUse meter={meter} />;
  }
}

function CounterValues({ meter, size }: LatestValueProps): ReactElement | null {
  const { t } = useTranslation();
  const household = useHousehold();
  const counters = listTariffs(meter).flatMap((tariff) => {
    const point = findPointBefore(household, meter, tariff, Infinity);
    return point ? [{ tariff, valueMicros: point.valueMicros }] : [];
  });
  if (counters.length === 0) return null;
  return (
    <Column gap="xs">
      {counters.map(({ tariff, valueMicros }) => (
        <Row key={tariff} justify="space-between" wrap>
          <CounterDisplay meter={meter} valueMicros={valueMicros} size={size} />
          {tariff !== 'single' && <Text tone="muted">{t(`readings.shortTariff.${tariff}`)}</Text>}
        </Row>
      ))}
    </Column>
  );
}

function RecentUse({ meter }: { meter: Meter }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const curve = getMeterCurve(useHousehold(), meter);
  const range = getCurveRange(curve);
  if (!range) return null;
  const use = measureUse(curve, { start: range.end - TREND_WINDOW_MS, end: range.end });
  return (
    <Row align="baseline" wrap>
      <Text variant="headlineSmall">{formatter.formatAmount(use.amount, meter.unit)}</Text>
      <Text tone="muted">{describeDuration(t, use.coveredMs)}</Text>
    </Row>
  );
}
