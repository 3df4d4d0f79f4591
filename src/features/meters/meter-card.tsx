import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMeterCurve } from '../../domain/curve/meter-curve';
import type { Household } from '../../domain/household';
import type { Meter } from '../../domain/meters/meter';
import { isMeterAffected } from '../../domain/meters/meter-changes';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { MeterAvatar } from '../../ui/meter-avatar';
import { Text } from '../../ui/text';
import { spacing, TOUCH_TARGET, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DueBadge } from '../reminders/due-badge';
import { ScreenHouseholdContext, useHousehold } from '../shell/store-context';
import { RecentUnusualUseNotice } from '../unusual-use/unusual-use-notice';
import { LastReadingAge, LatestValue } from './latest-value';
import { openMeter, openReadingForm } from './meter-routes';
import { LABELS_BY_MODE } from './mode-labels';
import { Sparkline } from './sparkline';
import { TrendLabel } from './trend-label';

interface MeterCardProps {
  meter: Meter;
  /** If false, the card mounts in the background after the screen's first frame. */
  isInFirstFrame: boolean;
}

export function MeterCard({ meter, isInFirstFrame }: MeterCardProps): ReactElement | null {
  const household = useHousehold();
  const isMounted = useDeferredValue(true, isInFirstFrame);
  return isMounted ? <MemoizedCard household={household} meter={meter} /> : null;
}

/** Keeps its snapshot while only unrelated meters change, so that a new reading renders one card. */
const MemoizedCard = memo(
  function MemoizedCard({
    household,
    meter,
  }: {
    household: Household;
    meter: Meter;
  }): ReactElement {
    return (
      <ScreenHouseholdContext value={household}>
        <CardContent meter={meter} />
      </ScreenHouseholdContext>
    );
  },
  (previous, next) =>
    previous.meter === next.meter &&
    !isMeterAffected(previous.household, next.household, next.meter),
);

function CardContent({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const curve = getMeterCurve(useHousehold(), meter);
  return (
    <Card isList style={styles.card}>
      <Touchable onPress={() => openMeter(meter.id)} style={styles.content}>
        <Row gap="md" style={styles.header}>
          <MeterAvatar meter={meter} />
          <Column gap="none" fill>
            <Row>
              <Text variant="titleMedium" numberOfLines={2}>
                {meter.name}
              </Text>
              <DueBadge meter={meter} />
            </Row>
            <LastReadingAge meter={meter} />
          </Column>
        </Row>
        <LatestValue meter={meter} />
        {curve.times.length > 0 && (
          <Row gap="md" align="flex-end">
            <Column fill>
              <TrendLabel meter={meter} />
            </Column>
            <Sparkline curve={curve} color={meter.color} />
          </Row>
        )}
      </Touchable>
      <RecentUnusualUseNotice meter={meter} style={styles.notice} />
      {meter.mode !== 'virtual' && (
        <IconButton
          label={t(LABELS_BY_MODE[meter.mode].addFor, { name: meter.name })}
          icon={Plus}
          onPress={() => openReadingForm(meter.id)}
          style={[styles.addButton, { backgroundColor: colors.surfaceVariant }]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  notice: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  header: { paddingRight: TOUCH_TARGET },
  // A sibling of the card's button, because screen readers cannot reach nested buttons.
  addButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
