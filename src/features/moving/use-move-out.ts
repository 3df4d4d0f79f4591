import { useTranslation } from 'react-i18next';

import { findMeter } from '../../domain/household';
import type { Meter } from '../../domain/meters/meter';
import { isReadingMissing, listHandoverMeters } from '../../domain/moving/handover';
import { applyMoveOut, revertMoveOut, type MoveOutPlan } from '../../domain/moving/move-out';
import { useFormatter } from '../../i18n/formatter-context';
import { usePrompt } from '../../ui/overlay/prompt';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useStore } from '../shell/store-context';
import { useWrite } from '../shell/use-write';

type MoveOutAction = 'endAndArchive' | 'end' | 'archive';

/** Null if the plan changes nothing. */
export function getMoveOutAction(plan: MoveOutPlan): MoveOutAction | null {
  const archivesMeters = plan.metersToArchive.length > 0;
  if (plan.contractsToEnd.length > 0) return archivesMeters ? 'endAndArchive' : 'end';
  return archivesMeters ? 'archive' : null;
}

function joinNames(meters: readonly Meter[]): string {
  return meters.map(({ name }) => name).join(', ');
}

/** Asks, writes in one transaction, and offers Undo. Resolves with whether meters were archived. */
export function useMoveOut(): (plan: MoveOutPlan) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatter();
  const store = useStore();
  const write = useWrite();
  const showPrompt = usePrompt();
  const showSnackbar = useSnackbar();

  const describePlan = (plan: MoveOutPlan): string => {
    const household = store.getHousehold();
    const listOwners = (contracts: MoveOutPlan['contractsToEnd']): Meter[] =>
      contracts.flatMap(({ meterId }) => findMeter(household, meterId) ?? []);
    const unreadMeters = listHandoverMeters(household, plan.metersToArchive, plan.date)
      .filter(isReadingMissing)
      .map(({ meter }) => meter);
    const metersByEffect = [
      ['ended', listOwners(plan.contractsToEnd)],
      ['later', listOwners(plan.laterContracts)],
      ['archived', plan.metersToArchive],
      ['unread', unreadMeters],
    ] as const;
    const date = formatLocalDate(plan.date);
    return metersByEffect
      .filter(([, meters]) => meters.length > 0)
      .map(([effect, meters]) => t(`moving.effects.${effect}`, { date, names: joinNames(meters) }))
      .join('\n\n');
  };

  const writePlan = (plan: MoveOutPlan, getChanges: typeof applyMoveOut): Promise<boolean> =>
    write(async (writer) => {
      const { contracts, meters } = getChanges(store.getHousehold(), plan);
      await writer.saveRecords('contracts', contracts);
      await writer.saveRecords('meters', meters);
    });

  return async (offeredPlan) => {
    const action = getMoveOutAction(offeredPlan);
    if (!action) return false;
    const choice = await showPrompt({
      title: t('moving.offer'),
      message: describePlan(offeredPlan),
      choices: [
        { value: action, label: t(`moving.actions.${action}`) },
        action === 'endAndArchive' && {
          value: 'end',
          label: t('moving.endOnly'),
          variant: 'secondary',
        },
      ],
      cancelLabel: t('moving.decline'),
    });
    if (!choice) return false;

    const plan = choice === 'end' ? { ...offeredPlan, metersToArchive: [] } : offeredPlan;
    if (!(await writePlan(plan, applyMoveOut))) return false;
    showSnackbar(t(`moving.results.${choice}`), {
      label: t('common.undo'),
      onPress: () => void writePlan(plan, revertMoveOut),
    });
    return choice !== 'end';
  };
}
