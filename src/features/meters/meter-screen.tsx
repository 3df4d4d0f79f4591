import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { getSerial } from '../../domain/household';
import type { Meter } from '../../domain/meters/meter';
import { Button, IconButton } from '../../ui/button';
import { Column, ResponsiveGrid, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/theme';
import { useIsWide } from '../../ui/use-is-wide';
import { ReadingList } from '../readings/reading-list';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useHousehold } from '../shell/store-context';
import { MeterMenu } from './meter-menu';
import { MeterOverview } from './meter-overview';
import { openMeterEditor, openReadingForm, useRouteMeter } from './meter-routes';
import { LABELS_BY_MODE } from './mode-labels';
import { VirtualFormula } from './virtual-formula';

export function MeterScreen(): ReactElement {
  const household = useHousehold();
  const meter = useRouteMeter();
  if (!meter) return <NotFoundScreen />;
  return <MeterPage meter={meter} serial={getSerial(household, meter)} />;
}

const MeterPage = memo(function MeterPage({
  meter,
  serial,
}: {
  meter: Meter;
  serial: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const isVirtual = meter.mode === 'virtual';
  return (
    <Screen
      width="wide"
      isScrollable={isVirtual}
      title={meter.name}
      subtitle={serial ? t('meters.serial', { serial }) : undefined}
      actions={
        <>
          <IconButton
            label={t('meterEditor.editTitle')}
            icon={Pencil}
            onPress={() => openMeterEditor(meter.id)}
          />
          <MeterMenu meter={meter} />
        </>
      }
      floatingButton={
        !isVirtual &&
        !meter.archived && (
          <Button
            variant="floating"
            icon={Plus}
            label={t(LABELS_BY_MODE[meter.mode].add)}
            onPress={() => openReadingForm(meter.id)}
          />
        )
      }
    >
      {isVirtual ? (
        <ResponsiveGrid>
          <MeterOverview meter={meter} />
          <VirtualFormula meter={meter} />
        </ResponsiveGrid>
      ) : (
        <OverviewWithReadings meter={meter} />
      )}
    </Screen>
  );
});

function OverviewWithReadings({ meter }: { meter: Meter }): ReactElement {
  const isWide = useIsWide();
  if (!isWide) return <ReadingList meter={meter} header={<MeterOverview meter={meter} />} />;
  return (
    <Row gap="none" align="stretch" fill>
      <ScrollView style={styles.overviewPane} contentContainerStyle={styles.overviewContent}>
        <MeterOverview meter={meter} />
      </ScrollView>
      <Column fill>
        <ReadingList meter={meter} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  overviewPane: { flex: 1 },
  overviewContent: { paddingLeft: spacing.lg, paddingBottom: spacing.xxl },
});
