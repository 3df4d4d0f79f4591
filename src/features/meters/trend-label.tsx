import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMeterCurve } from '../../domain/curve/meter-curve';
import { calculateTrend } from '../../domain/curve/trend';
import { hasPurchases, type Meter } from '../../domain/meters/meter';
import { getMeterFlow } from '../../domain/solar/meter-flow';
import { useFormatter } from '../../i18n/formatter-context';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useHousehold } from '../shell/store-context';

const ICON_BY_DIRECTION = { up: ArrowUp, down: ArrowDown, level: ArrowRight };

/** Less generation is mostly the season, so it is no warning. */
const TONES = {
  consumption: { up: 'warning', down: 'positive', level: 'normal' },
  generation: { up: 'positive', down: 'normal', level: 'normal' },
} as const;

export function TrendLabel({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const household = useHousehold();
  const trend = calculateTrend(getMeterCurve(household, meter));
  if (!trend) {
    return (
      <Text variant="bodySmall" tone="muted">
        {t('meters.trend.unavailable')}
      </Text>
    );
  }

  const isConsumption = getMeterFlow(household, meter) === 'consumption';
  const tone = TONES[isConsumption ? 'consumption' : 'generation'][trend.direction];
  const percent = trend.change === null ? '' : formatter.formatPercent(Math.abs(trend.change));
  const change = t(`meters.trend.${trend.direction}`, { percent }).trim();
  // Below a stock or a fuel economy, "more" alone would seem to describe that figure.
  const namesUse = hasPurchases(meter) && trend.direction !== 'level';
  return (
    <Column gap="none">
      <Row gap="xs">
        <Icon source={ICON_BY_DIRECTION[trend.direction]} size={16} tone={tone} />
        <Text variant="titleSmall" tone={tone}>
          {namesUse ? t('purchases.trend', { change }) : change}
        </Text>
      </Row>
      <Text variant="bodySmall" tone="muted">
        {t(trend.direction === 'level' ? 'meters.trend.asBefore' : 'meters.trend.thanBefore')}
      </Text>
    </Column>
  );
}
