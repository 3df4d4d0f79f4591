import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Meter } from '../../domain/meters/meter';
import { Card } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOpenMeterCharts } from '../charts/chart-routes';
import { openExport } from '../export/export-routes';
import { getDeliveryRoute } from '../purchases/purchase-routes';
import { openExchangeForm, openScan } from './meter-routes';

export const MeterActions = memo(function MeterActions({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const openMeterCharts = useOpenMeterCharts();
  const hasActiveCounter = meter.mode === 'counter' && !meter.archived;
  return (
    <Card isList style={styles.actions}>
      {hasActiveCounter && (
        <Action label={t('scan.action')} icon={ScanLine} onPress={() => openScan(meter.id)} />
      )}
      {hasActiveCounter && (
        <Action
          label={t('readings.exchange.action')}
          icon={Repeat}
          onPress={() => openExchangeForm(meter.id)}
        />
      )}
      {meter.mode === 'tank' && !meter.archived && (
        <Action
          label={t('tanks.delivery.add')}
          icon={Truck}
          onPress={() => router.navigate(getDeliveryRoute(meter.id))}
        />
      )}
      <Action
        label={t('charts.title')}
        icon={ChartColumn}
        onPress={() => void openMeterCharts(meter.id)}
      />
      <Action label={t('export.title')} icon={Share} onPress={() => openExport(meter.id)} />
    </Card>
  );
});

interface ActionProps {
  label: string;
  icon: IconSource;
  onPress: () => void;
}

function Action({ label, icon, onPress }: ActionProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon source={icon} />
      <Text variant="labelMedium">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
});
