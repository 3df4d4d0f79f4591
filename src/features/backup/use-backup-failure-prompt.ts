import { useTranslation } from 'react-i18next';

import { InvalidBackupError } from '../../cloud/backup/backup-errors';
import { CloudError } from '../../cloud/cloud-error';
import { usePrompt } from '../../ui/overlay/prompt';
import { useFailurePrompt } from '../../ui/overlay/use-failure-prompt';
import { isDatabaseDamage, restartWithNewDatabase } from '../shell/damaged-database';
import { useDevice } from '../shell/services';
import { describeBackupFailure } from './describe-backup';

/** A failure prompt for backup and cloud errors. It offers to replace a damaged database. */
export function useBackupFailurePrompt(title: string): (error: unknown) => void {
  const { t } = useTranslation();
  const device = useDevice();
  const showPrompt = usePrompt();

  const explainFailure = useFailurePrompt(title, (error) => describeBackupFailure(t, error));

  // Damage that start-up did not notice fails the safety copy, and would block every restore.
  const offerNewDatabase = async (): Promise<void> => {
    const choice = await showPrompt({
      title: t('shell.damaged.title'),
      message: t('shell.damaged.message'),
      choices: [{ value: 'restart', label: t('shell.damaged.startNew') }],
    });
    if (choice) await restartWithNewDatabase(device);
  };

  return (error) => {
    // These errors can quote text from a file or a server.
    const isExternal = error instanceof InvalidBackupError || error instanceof CloudError;
    if (!isExternal && isDatabaseDamage(error)) offerNewDatabase().catch(explainFailure);
    else explainFailure(error);
  };
}
