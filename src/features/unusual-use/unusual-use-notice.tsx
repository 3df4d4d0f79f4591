import { useDeferredValue, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Household } from '../../domain/household';
import type { Meter } from '../../domain/meters/meter';
import { DAY_MS, type Instant } from '../../domain/time/time-range';
import { findUnusualUse, type UnusualUse } from '../../domain/unusual-use/unusual-use';
import { Button } from '../../ui/button';
import { describeRange, type ChartLocale } from '../../ui/chart/chart-labels';
import { useChartLocale } from '../../ui/chart/use-chart-locale';
import { Notice } from '../../ui/notice';
import { useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';
import { useWrite } from '../shell/use-write';

const MAX_RECENT_AGE_MS = 60 * DAY_MS;

interface UnusualUseNoticeProps {
  meter: Meter;
  /** Hides a finding whose last reading is earlier than this. */
  since?: Instant;
  style?: StyleProp<ViewStyle>;
}

function describeUnusualUse(locale: ChartLocale, meter: Meter, finding: UnusualUse): string {
  const { t, formatter } = locale;
  const formatAmount = (amount: number): string => formatter.formatAmount(amount, meter.unit);
  const comparison = t('unusualUse.comparison', {
    amount: formatAmount(finding.amount),
    expectedAmount: formatAmount(finding.expectedAmount),
    range: describeRange(locale, finding.range),
  });
  const projection =
    finding.annualCost === null
      ? t('unusualUse.annualAmount', { amount: formatAmount(finding.annualExcess) })
      : t('unusualUse.annualCost', { cost: formatter.formatMoney(finding.annualCost, 0) });
  const text = `${comparison} ${projection}`;
  return meter.kind === 'water' ? `${text}\n\n${t('unusualUse.leakHint')}` : text;
}

export function UnusualUseNotice({
  meter,
  since = -Infinity,
  style,
}: UnusualUseNoticeProps): ReactElement | null {
  const locale = useChartLocale();
  const { t } = locale;
  const write = useWrite();
  // Deferred, so that fitting each meter's forecast does not delay the screen's first frame.
  const household = useDeferredValue<Household | null>(useHousehold(), null);
  const finding = household && findUnusualUse(household, meter);
  if (!finding || finding.range.end < since) return null;

  const dismissFinding = (): void =>
    void write((writer) => writer.saveRecords('dismissals', [finding.dismissal]));
  return (
    <View style={style}>
      <Notice
        severity="warning"
        title={t('unusualUse.title', { name: meter.name })}
        message={describeUnusualUse(locale, meter, finding)}
      >
        <Button
          variant="text"
          label={t('unusualUse.dismiss')}
          aria-label={t('unusualUse.dismissFor', { name: meter.name })}
          onPress={dismissFinding}
        />
      </Notice>
    </View>
  );
}

/** Omits findings about old readings, such as an imported history. */
export function RecentUnusualUseNotice(props: Omit<UnusualUseNoticeProps, 'since'>): ReactElement {
  return <UnusualUseNotice {...props} since={useCurrentTime() - MAX_RECENT_AGE_MS} />;
}
