import BellRing from 'lucide-react-native/icons/bell-ring';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Group } from '../../domain/meters/group';
import { listRoundMeters, type RoundScope } from '../../domain/readings/reading-round';
import { Button } from '../../ui/button';
import { spacing } from '../../ui/theme';
import { useIsWide } from '../../ui/use-is-wide';
import { useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';
import { openRound } from './round-routes';

const DUE_SCOPE: RoundScope = { type: 'due' };

function useRoundMeterCount(scope: RoundScope): number {
  return listRoundMeters(useHousehold(), scope, useCurrentTime()).length;
}

export function DueRoundButton(): ReactElement | null {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const count = useRoundMeterCount(DUE_SCOPE);
  if (count === 0) return null;
  return (
    <Button
      icon={BellRing}
      label={t('round.startDue', { count })}
      onPress={() => openRound(DUE_SCOPE)}
      style={isWide && styles.wideDueButton}
    />
  );
}

/** Hidden for a single meter, whose card has its own button. */
export function GroupRoundButton({ group }: { group: Group | null }): ReactElement | null {
  const { t } = useTranslation();
  const scope: RoundScope = { type: 'group', groupId: group?.id ?? null };
  if (useRoundMeterCount(scope) < 2) return null;
  return (
    <Button
      variant="text"
      icon={ListChecks}
      label={t('round.title')}
      aria-label={group ? t('round.titleFor', { name: group.name }) : undefined}
      onPress={() => openRound(scope)}
      style={styles.groupButton}
    />
  );
}

const styles = StyleSheet.create({
  wideDueButton: { alignSelf: 'flex-start' },
  // The touch target extends into the gaps around the section's heading.
  groupButton: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
