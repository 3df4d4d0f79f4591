import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMeterCurve } from '../../domain/curve/meter-curve';
import type { Meter } from '../../domain/meters/meter';
import { findMeterProblem, type MeterProblem } from '../../domain/meters/meter-problem';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { MeterBillCard } from '../billing/meter-bill-card';
import { MeterChart } from '../charts/meter-chart';
import { getDeliveryRoute } from '../purchases/purchase-routes';
import { useHousehold } from '../shell/store-context';
import { MeterSolarLink } from '../solar/solar-links';
import { UnusualUseNotice } from '../unusual-use/unusual-use-notice';
import { TankFigures } from '../tanks/tank-stock';
import { VehicleFigures } from '../vehicles/vehicle-economy';
import { LastReadingAge, LatestValue } from './latest-value';
import { MeterActions } from './meter-actions';
import { TrendLabel } from './trend-label';
import { useMeterCommands } from './use-meter-commands';

export function MeterOverview({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const { setArchived } = useMeterCommands(meter);
  const curve = getMeterCurve(household, meter);
  const problem = findMeterProblem(household, meter);
  return (
    <Column gap="md">
      {meter.archived && (
        <Notice message={t('meters.archive.notice')}>
          <Button label={t('meters.archive.restore')} onPress={() => void setArchived(false)} />
        </Notice>
      )}
      {problem && <ProblemNotice meter={meter} problem={problem} />}
      <UnusualUseNotice meter={meter} />
      <Card>
        <LastReadingAge meter={meter} />
        <LatestValue meter={meter} size="large" />
        {curve.times.length > 0 && <TrendLabel meter={meter} />}
      </Card>
      <MeterActions meter={meter} />
      <MeterSolarLink meterId={meter.id} />
      <CostCard meter={meter} />
      <MeterChart meter={meter} />
    </Column>
  );
}

function CostCard({ meter }: { meter: Meter }): ReactElement {
  if (meter.mode === 'tank') return <TankFigures meter={meter} />;
  if (meter.mode === 'vehicle') return <VehicleFigures meter={meter} />;
  return <MeterBillCard meter={meter} />;
}

function ProblemNotice({ meter, problem }: { meter: Meter; problem: MeterProblem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  switch (problem.type) {
    case 'cycle': {
      const chain = problem.meters.map((meter) => meter.name).join(' → ');
      return <Notice severity="warning" message={t('virtualMeters.cycle', { chain })} />;
    }
    case 'missingSource':
      return <Notice severity="warning" message={t('virtualMeters.missingSource')} />;
    case 'mismatchedEntries':
      return <Notice severity="warning" message={t('meters.mismatchedEntries')} />;
    case 'fallingOdometer':
      return (
        <Notice
          severity="warning"
          message={t('vehicles.fallingOdometer', { date: formatter.formatDate(problem.at) })}
        />
      );
    case 'risingLevel':
      return (
        <Notice
          severity="warning"
          message={t('tanks.missingDelivery', { date: formatter.formatDate(problem.at) })}
        >
          <Button
            variant="text"
            label={t('tanks.delivery.addMissing')}
            onPress={() => router.navigate(getDeliveryRoute(meter.id, { backdatedTo: problem.at }))}
          />
        </Notice>
      );
    case 'fallingCounter':
      return (
        <Notice
          severity="warning"
          message={t('meters.fallingCounter', { date: formatter.formatDateTime(problem.at) })}
        />
      );
  }
}
