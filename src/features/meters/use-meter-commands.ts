import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { deleteMeter } from '../../db/meter-writes';
import { countReadings } from '../../domain/household';
import type { Meter } from '../../domain/meters/meter';
import { listDependentMeters } from '../../domain/meters/meter-graph';
import { usePrompt } from '../../ui/overlay/prompt';
import { useStore } from '../shell/store-context';
import { useWrite } from '../shell/use-write';
import { LABELS_BY_MODE } from './mode-labels';

interface MeterCommands {
  setArchived: (archived: boolean) => Promise<boolean>;
  confirmDeletion: () => Promise<void>;
}

export function useMeterCommands(meter: Meter): MeterCommands {
  const { t } = useTranslation();
  const store = useStore();
  const write = useWrite();
  const showPrompt = usePrompt();

  const setArchived = (archived: boolean): Promise<boolean> =>
    write((writer) => writer.saveRecords('meters', [{ ...meter, archived }]));

  const askForDeletion = (): Promise<'delete' | 'archive' | null> => {
    const household = store.getHousehold();
    const archiveChoice =
      !meter.archived &&
      ({
        value: 'archive',
        label: t('meters.deletion.archiveInstead'),
        variant: 'secondary',
      } as const);
    const dependentNames = listDependentMeters(household, meter.id).map(({ name }) => name);
    if (dependentNames.length > 0) {
      return showPrompt({
        title: t('meters.deletion.blockedTitle', { name: meter.name }),
        message: t('meters.deletion.blockedMessage', { names: dependentNames.join(', ') }),
        choices: [archiveChoice],
      });
    }
    return showPrompt({
      title: t('meters.deletion.title', { name: meter.name }),
      message: t(LABELS_BY_MODE[meter.mode].deletionMessage, {
        count: countReadings(household, meter),
      }),
      choices: [
        archiveChoice,
        { value: 'delete', label: t('common.delete'), variant: 'destructive' },
      ],
    });
  };

  const confirmDeletion = async (): Promise<void> => {
    const choice = await askForDeletion();
    if (choice === 'archive') await setArchived(true);
    if (choice !== 'delete') return;
    const isDeleted = await write((writer) => deleteMeter(writer, store.getHousehold(), meter.id));
    if (isDeleted) router.dismissTo('/');
  };
  return { setArchived, confirmDeletion };
}
