import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meter } from '../../domain/meters/meter';
import { getDistanceUnit } from '../../domain/vehicles/distance-unit';
import { calculateFuelEconomy } from '../../domain/vehicles/fuel-economy';
import { getVehicleLog } from '../../domain/vehicles/vehicle-log';
import { formatDistanceCost, formatEconomy } from '../../i18n/format-fuel';
import { useFormatter } from '../../i18n/formatter-context';
import { Card } from '../../ui/card';
import { FigureRow } from '../../ui/figure-row';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useHousehold } from '../shell/store-context';

export function AverageEconomy({ meter }: { meter: Meter }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fillUps, intervals } = getVehicleLog(useHousehold(), meter);
  if (fillUps.length === 0) return null;

  const economy = calculateFuelEconomy(intervals);
  if (!economy) return <Text>{t('vehicles.needsTwoFull')}</Text>;
  return (
    <Row align="baseline" wrap>
      <Text variant="headlineSmall">{formatEconomy(formatter, meter, economy)}</Text>
      <Text tone="muted">{t('vehicles.onAverage')}</Text>
    </Row>
  );
}

export function VehicleFigures({ meter }: { meter: Meter }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { intervals } = getVehicleLog(useHousehold(), meter);
  const average = calculateFuelEconomy(intervals);
  if (!average) return null;

  const latest = calculateFuelEconomy(intervals.slice(-1));
  const distanceUnit = getDistanceUnit(meter);
  return (
    <Card>
      {latest && (
        <FigureRow
          label={t('vehicles.lastEconomy')}
          value={formatEconomy(formatter, meter, latest)}
        />
      )}
      {average.costPerDistance !== null && (
        <FigureRow
          label={t(`vehicles.cost.${distanceUnit}`)}
          value={formatDistanceCost(formatter, average.costPerDistance, distanceUnit)}
        />
      )}
      <FigureRow
        label={t('vehicles.distance')}
        value={formatter.formatAmount(average.distance, distanceUnit)}
      />
    </Card>
  );
}
