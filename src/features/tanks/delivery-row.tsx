import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meter } from '../../domain/meters/meter';
import type { Purchase } from '../../domain/purchases/purchase';
import { useFormatter } from '../../i18n/formatter-context';
import { Text } from '../../ui/text';
import { getDeliveryRoute } from '../purchases/purchase-routes';
import { PurchaseRow } from '../purchases/purchase-row';

export function DeliveryRow({
  meter,
  delivery,
}: {
  meter: Meter;
  delivery: Purchase;
}): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatter().formatDelta(delivery.amountMicros, meter.unit);
  return (
    <PurchaseRow
      meter={meter}
      purchase={delivery}
      icon={Truck}
      title={t('tanks.delivery.title')}
      figure={<Text variant="titleMedium">+{amount}</Text>}
      accessibilityHint={t('tanks.delivery.edit')}
      onPress={() => router.navigate(getDeliveryRoute(meter.id, { purchaseId: delivery.id }))}
    />
  );
}
