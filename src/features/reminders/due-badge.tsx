import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Meter } from '../../domain/meters/meter';
import { isMeterDue } from '../../domain/reminders/due-meters';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';

export function DueBadge({ meter }: { meter: Meter }): ReactElement | null {
  const { t } = useTranslation();
  const backgroundColor = useAppTheme().colors.warningContainer;
  const household = useHousehold();
  const now = useCurrentTime();
  if (!isMeterDue(household, meter, now)) return null;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      <Icon source={BellRing} size={14} tone="warning" />
      <Text variant="labelMedium" tone="warning">
        {t('reminders.due')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.control },
});
