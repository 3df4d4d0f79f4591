import { sort } from 'd3-array';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listHouseholdSavings,
  type MeterSavings,
  type MonthlySavings,
} from '../../domain/billing/savings';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { MeterHeading } from '../../ui/card-headings';
import { EmptyState } from '../../ui/empty-state';
import { FigureRow } from '../../ui/figure-row';
import { ResponsiveGrid } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';
import { describeSavings } from './describe-billing';

const COLLAPSED_MONTH_COUNT = 3;

export function SavingsScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const savings = listHouseholdSavings(useHousehold(), useCurrentTime());
  if (savings.length === 0) {
    return (
      <Screen title={t('savings.title')}>
        <EmptyState
          icon={PiggyBank}
          title={t('savings.empty.title')}
          message={t('savings.empty.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen width="wide" title={t('savings.title')}>
      <Card>
        <Text role="heading" aria-level={2} variant="headlineSmall">
          {describeSavings(t, formatter, savings)}
        </Text>
        <Text tone="muted">{t('savings.method')}</Text>
      </Card>
      <ResponsiveGrid>
        {savings.map((meterSavings) => (
          <MeterSavingsCard key={meterSavings.meter.id} {...meterSavings} />
        ))}
      </ResponsiveGrid>
    </Screen>
  );
}

function MeterSavingsCard({ meter, months, excessAmount, potential }: MeterSavings): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const excessMonths = sort(
    months.filter((month) => month.excessAmount > 0),
    (month) => -(month.potential ?? 0),
  );
  const visibleMonths = isExpanded ? excessMonths : excessMonths.slice(0, COLLAPSED_MONTH_COUNT);
  return (
    <Card>
      <MeterHeading
        meter={meter}
        level={3}
        title={meter.name}
        subtitle={
          excessAmount > 0
            ? t('savings.excess', { use: formatAmount(excessAmount, meter.unit) })
            : t('savings.noExcess')
        }
        trailing={<Text variant="titleMedium">{formatMoney(potential)}</Text>}
      />
      {visibleMonths.map((savings) => (
        <MonthRow key={savings.month.start} savings={savings} unit={meter.unit} />
      ))}
      {visibleMonths.length < excessMonths.length && (
        <Button
          variant="secondary"
          label={t('savings.showAll', { monthCount: excessMonths.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

function MonthRow({ savings, unit }: { savings: MonthlySavings; unit: string }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatMoney } = useFormatter();
  const comparison = t('savings.comparison', {
    use: formatAmount(savings.amount, unit),
    bestUse: formatAmount(savings.bestAmount, unit),
    year: formatDate(savings.bestMonth.start, 'year'),
  });
  return (
    <FigureRow
      label={formatDate(savings.month.start, 'monthYear')}
      value={savings.potential === null ? t('savings.noPrice') : formatMoney(savings.potential)}
      details={[savings.isEstimated ? t('billing.estimated', { text: comparison }) : comparison]}
    />
  );
}
