import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findMeter } from '../../domain/household';
import { getStepKey, listRoundMeters, listRoundSteps } from '../../domain/readings/reading-round';
import { truncateToMinute } from '../../domain/time/time-range';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { useHousehold } from '../shell/store-context';
import { RoundForm } from './round-form';
import { useRouteScope } from './round-routes';
import { RoundSummary } from './round-summary';

export function RoundScreen(): ReactElement {
  const household = useHousehold();
  const scope = useRouteScope();
  const [startedAt] = useState(() => truncateToMinute(Date.now()));
  // Fixed at the start, because a meter stops being due once it is read.
  const [meterIds] = useState(() =>
    listRoundMeters(household, scope, startedAt).map(({ id }) => id),
  );
  const [completedKeys, setCompletedKeys] = useState<string[]>([]);

  const meters = meterIds.flatMap((meterId) => findMeter(household, meterId) ?? []);
  if (meters.length === 0) return <EmptyRound />;
  const steps = listRoundSteps(meters);
  const step = steps.find((candidate) => !completedKeys.includes(getStepKey(candidate)));
  if (!step) return <RoundSummary steps={steps} startedAt={startedAt} />;
  // No `key`: remounting the text field would close the keypad.
  return (
    <RoundForm
      step={step}
      meters={meters}
      startedAt={startedAt}
      onComplete={() => setCompletedKeys((keys) => [...keys, getStepKey(step)])}
    />
  );
}

function EmptyRound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('round.title')}>
      <EmptyState
        icon={CircleCheck}
        title={t('round.empty.title')}
        message={t('round.empty.message')}
      >
        <Button label={t('common.done')} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
