import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createChartContext } from '../../domain/charts/chart-context';
import type { ChartInterval } from '../../domain/charts/chart-interval';
import { createMeterSubject } from '../../domain/charts/chart-subject';
import { measureSolarBalance } from '../../domain/solar/solar-balance';
import {
  listSourceMeters,
  resolveSolarSystem,
  type SolarSystem,
} from '../../domain/solar/solar-system';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ResponsiveGrid } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { IntervalPicker } from '../charts/interval-picker';
import { openReadingForm, useRouteMeter } from '../meters/meter-routes';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useHousehold } from '../shell/store-context';
import { EnergySection, MoneyCard, SelfSufficiencyCard } from './balance-cards';

/** The route names the system's house use meter. */
export function SolarScreen(): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const meter = useRouteMeter();
  const system = useMemo(() => meter && resolveSolarSystem(household, meter), [household, meter]);
  if (!system) return <NotFoundScreen />;
  return (
    <Screen width="wide" title={t('solar.title')}>
      <SolarOverview system={system} />
    </Screen>
  );
}

function SolarOverview({ system }: { system: SolarSystem }): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const [now] = useState(Date.now);
  const [interval, selectInterval] = useState<ChartInterval | null>(null);
  const context = useMemo(() => {
    const subject = createMeterSubject(system.houseUse);
    return createChartContext(household, { subject, interval, showsTemperature: false, now });
  }, [household, interval, now, system]);
  if (!context) return <NoSharedReadings system={system} />;

  const balance = measureSolarBalance(household, system, context.range);
  return (
    <>
      <IntervalPicker context={context} onChange={selectInterval} />
      {balance ? (
        <ResponsiveGrid>
          <SelfSufficiencyCard system={system} balance={balance} context={context} />
          <MoneyCard system={system} balance={balance} />
          <EnergySection system={system} balance={balance} context={context} total="houseUse" />
          <EnergySection system={system} balance={balance} context={context} total="generation" />
        </ResponsiveGrid>
      ) : (
        <Notice message={t('solar.noData')} />
      )}
    </>
  );
}

function NoSharedReadings({ system }: { system: SolarSystem }): ReactElement {
  const { t } = useTranslation();
  const realMeters = listSourceMeters(system).filter(({ mode }) => mode !== 'virtual');
  return (
    <EmptyState icon={Sun} title={t('solar.empty.title')} message={t('solar.empty.message')}>
      {realMeters.map(({ id, name }) => (
        <Button
          key={id}
          variant="secondary"
          icon={Plus}
          label={t('meters.addReadingFor', { name })}
          onPress={() => openReadingForm(id)}
        />
      ))}
    </EmptyState>
  );
}
