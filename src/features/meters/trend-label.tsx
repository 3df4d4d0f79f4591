import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Curve } from '../../domain/curve/curve';
import { calculateTrend } from '../../domain/curve/trend';
import { useFormatter } from '../../i18n/formatter-context';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const APPEARANCE_BY_DIRECTION = {
  up: { icon: ArrowUp, tone: 'warning' },
  down: { icon: ArrowDown, tone: 'positive' },
  level: { icon: ArrowRight, tone: 'normal' },
} as const;

export function TrendLabel({ curve }: { curve: Curve }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const trend = calculateTrend(curve);
  if (!trend) {
    return (
      <Text variant="bodySmall" tone="muted">
        {t('meters.trend.unavailable')}
      </Text>
    );
  }

  const { icon, tone } = APPEARANCE_BY_DIRECTION[trend.direction];
  const percent = trend.change === null ? '' : formatter.formatPercent(Math.abs(trend.change));
  return (
    <Column gap="none">
      <Row gap="xs">
        <Icon source={icon} size={16} tone={tone} />
        <Text variant="titleSmall" tone={tone}>
          {t(`meters.trend.${trend.direction}`, { percent }).trim()}
        </Text>
      </Row>
      <Text variant="bodySmall" tone="muted">
        {t(trend.direction === 'level' ? 'meters.trend.asBefore' : 'meters.trend.thanBefore')}
      </Text>
    </Column>
  );
}
