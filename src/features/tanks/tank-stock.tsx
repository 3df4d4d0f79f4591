import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Meter } from '../../domain/meters/meter';
import { FORECAST_YEARS, getTankOutlook, type TankOutlook } from '../../domain/tanks/tank-outlook';
import { getTankSettings, needsCapacity } from '../../domain/tanks/tank-settings';
import { formatUnitPrice } from '../../i18n/format-fuel';
import { useFormatter } from '../../i18n/formatter-context';
import { Card } from '../../ui/card';
import { FigureRow } from '../../ui/figure-row';
import { Column, Row } from '../../ui/layout';
import { useMeterColors } from '../../ui/meter-colors';
import { Text } from '../../ui/text';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';

function useTankOutlook(meter: Meter): TankOutlook | null {
  return getTankOutlook(useHousehold(), meter, useCurrentTime());
}

/** What is in the tank now, and when to order. */
export function TankStock({
  meter,
  isDetailed,
}: {
  meter: Meter;
  isDetailed: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const outlook = useTankOutlook(meter);
  if (!outlook) return null;

  const { fillRatio, advice } = outlook;
  const amount = formatter.formatAmount(outlook.stock, meter.unit);
  return (
    <Column gap="sm">
      <Row align="baseline" justify="space-between" wrap>
        <Text variant="headlineSmall">
          {outlook.isEstimated ? t('tanks.estimatedStock', { amount }) : amount}
        </Text>
        {fillRatio !== null && !needsCapacity(meter) && (
          <Text tone="muted">{formatter.formatPercent(fillRatio)}</Text>
        )}
      </Row>
      {fillRatio !== null && <FillBar meter={meter} fillRatio={fillRatio} />}
      {!meter.archived && (
        <Column gap="none">
          <Text variant="titleMedium" tone={ADVICE_TONES[advice.type]}>
            {t(`tanks.advice.${advice.type}`, {
              date: advice.type === 'orderBy' ? formatter.formatDate(advice.at) : '',
              years: FORECAST_YEARS,
            })}
          </Text>
          {isDetailed && (
            <Text tone="muted">
              {t(`tanks.adviceDetail.${advice.type}`, {
                reserve: formatter.formatAmount(outlook.reserve, meter.unit),
              })}
            </Text>
          )}
        </Column>
      )}
    </Column>
  );
}

const ADVICE_TONES = {
  orderNow: 'warning',
  orderBy: 'normal',
  beyondForecast: 'normal',
  tooEarly: 'muted',
} as const;

/** Repeats the stated stock as a picture. The notch marks the reserve. */
function FillBar({ meter, fillRatio }: { meter: Meter; fillRatio: number }): ReactElement {
  const { surface } = useAppTheme().colors;
  const { mark, container } = useMeterColors(meter.color);
  const { reservePercent } = getTankSettings(meter);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: container }]}>
      <View style={{ width: `${100 * fillRatio}%`, backgroundColor: mark }} />
      <View style={[styles.notch, { left: `${reservePercent}%`, backgroundColor: surface }]} />
    </View>
  );
}

export function TankFigures({ meter }: { meter: Meter }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const outlook = useTankOutlook(meter);
  if (!outlook || outlook.stock === 0) return null;

  const { emptyAt, unitPrice, stock } = outlook;
  if (emptyAt === null && unitPrice === null) return null;
  return (
    <Card>
      {emptyAt !== null && (
        <FigureRow label={t('tanks.emptyAt')} value={formatter.formatDate(emptyAt)} />
      )}
      {unitPrice !== null && (
        <>
          <FigureRow
            label={t('tanks.stockPrice')}
            value={formatUnitPrice(formatter, unitPrice, meter.unit)}
          />
          <FigureRow
            label={t('tanks.stockValue')}
            value={formatter.formatMoney(stock * unitPrice, 0)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.lg,
    flexDirection: 'row',
    borderRadius: radius.wheel,
    overflow: 'hidden',
  },
  notch: { position: 'absolute', top: 0, bottom: 0, width: 2 },
});
