import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meter } from '../../domain/meters/meter';
import type { FillUpEntry } from '../../domain/purchases/purchase-history';
import { getDistanceUnit } from '../../domain/vehicles/distance-unit';
import { useFormatter } from '../../i18n/formatter-context';
import { useMeterColors } from '../../ui/meter-colors';
import { Text } from '../../ui/text';
import { openFillUpEditor } from '../purchases/purchase-routes';
import { PurchaseRow } from '../purchases/purchase-row';
import { describeFillUpResult } from './describe-fill-up';

export function FillUpRow({ meter, entry }: { meter: Meter; entry: FillUpEntry }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { onContainer } = useMeterColors(meter.color);
  const { fillUp } = entry;
  const result = describeFillUpResult(t, formatter, meter, entry);
  const figure = entry.economy ? (
    <Text variant="titleMedium" style={{ color: onContainer }}>
      {result}
    </Text>
  ) : (
    <Text tone="muted">{result}</Text>
  );
  return (
    <PurchaseRow
      meter={meter}
      purchase={fillUp}
      title={formatter.formatDelta(fillUp.odometerMicros, getDistanceUnit(meter))}
      figure={figure}
      detail={formatter.formatDelta(fillUp.amountMicros, meter.unit)}
      accessibilityHint={t('vehicles.edit')}
      onPress={() => openFillUpEditor(fillUp)}
    />
  );
}
