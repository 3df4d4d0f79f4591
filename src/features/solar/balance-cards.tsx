import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartContext } from '../../domain/charts/chart-context';
import type { SolarBalance } from '../../domain/solar/solar-balance';
import { computeMonthlyStack } from '../../domain/solar/solar-charts';
import type { SolarSystem } from '../../domain/solar/solar-system';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { describeRange } from '../../ui/chart/chart-labels';
import { ChartView } from '../../ui/chart/chart-view';
import { useChartLocale } from '../../ui/chart/use-chart-locale';
import { FigureRow } from '../../ui/figure-row';
import { useMeterColors } from '../../ui/meter-colors';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { openMeterEditor } from '../meters/meter-routes';
import { listEnergyRows, listMoneyRows, SHARE_DECIMALS, type EnergyTotal } from './balance-rows';

const CHART_HEIGHT = 180;

interface BalanceProps {
  system: SolarSystem;
  balance: SolarBalance;
  /** The context of the house use meter, whose range `balance` was measured in. */
  context: ChartContext;
}

export function SelfSufficiencyCard({ system, balance, context }: BalanceProps): ReactElement {
  const locale = useChartLocale();
  const { t, formatter } = locale;
  const { colors } = useAppTheme();
  const { mark } = useMeterColors(system.ownUse.color);
  if (balance.ownUse < 0 || balance.import < 0)
    return <Notice severity="warning" message={t('solar.implausible')} />;

  const share = balance.selfSufficiency ?? 0;
  const range = describeRange(locale, balance.range);
  const isWholeInterval = range === describeRange(locale, context.range);
  return (
    <Card style={styles.summaryCard}>
      <Text role="heading" aria-level={2} variant="headlineSmall">
        {t('solar.selfSufficient', { percent: formatter.formatPercent(share, SHARE_DECIMALS) })}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        <View style={{ backgroundColor: mark, width: `${100 * share}%` }} />
      </View>
      <Text tone="muted">
        {t(isWholeInterval ? 'solar.wholeInterval' : 'solar.sharedTime', { range })}
      </Text>
    </Card>
  );
}

export function MoneyCard({ system, balance }: Omit<BalanceProps, 'context'>): ReactElement {
  const locale = useChartLocale();
  const { t } = locale;
  const unpricedMeters = [
    ...(balance.importCost === null ? system.importMeters : []),
    ...(balance.feedInIncome === null ? system.exportMeters : []),
  ];
  return (
    <Card style={styles.summaryCard}>
      {listMoneyRows(locale, balance).map((row) => (
        <FigureRow key={row.label} {...row} />
      ))}
      {unpricedMeters.length > 0 && <Text tone="muted">{t('solar.missingPrice')}</Text>}
      {unpricedMeters.map(({ id, name }) => (
        <Button
          key={id}
          variant="secondary"
          label={t('solar.addPrice', { name })}
          onPress={() => openMeterEditor(id)}
        />
      ))}
    </Card>
  );
}

export function EnergySection({
  system,
  balance,
  context,
  total,
}: BalanceProps & { total: EnergyTotal }): ReactElement {
  const locale = useChartLocale();
  const title = locale.t(`solar.${total}Title`);
  const chart = useMemo(() => {
    const gridMeters = total === 'generation' ? system.exportMeters : system.importMeters;
    return computeMonthlyStack(context, [system.ownUse, ...gridMeters]);
  }, [context, system, total]);
  return (
    <Section title={title}>
      <Card>
        {listEnergyRows(locale, balance, total, system.houseUse.unit).map((row) => (
          <FigureRow key={row.label} {...row} />
        ))}
        {chart && <ChartView label={title} data={chart} height={CHART_HEIGHT} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  summaryCard: { flexGrow: 1, justifyContent: 'space-between' },
  track: {
    flexDirection: 'row',
    height: spacing.md,
    borderRadius: radius.wheel,
    overflow: 'hidden',
  },
});
