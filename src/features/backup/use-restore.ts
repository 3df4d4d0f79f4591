import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupHeader } from '../../cloud/backup/backup-header';
import { parseBackupFile } from '../../cloud/backup/parse-backup-file';
import { SYNC_CURSOR } from '../../cloud/sync/sync-settings';
import {
  countAllReadings,
  isHouseholdEmpty,
  type HouseholdData,
} from '../../domain/backup/household-data';
import type { JobControl } from '../../domain/job-control';
import { waitUnlessCancelled } from '../../domain/job-stage';
import { useFormatter } from '../../i18n/formatter-context';
import { usePrompt } from '../../ui/overlay/prompt';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useJobDialog } from '../../ui/overlay/use-job-dialog';
import { useDevice } from '../shell/services';
import { useStore } from '../shell/store-context';
import { useTransferPrompt } from '../supporter/use-transfer-prompt';
import { useBackupContext } from './backup-context';
import { describeContents } from './describe-backup';
import { useBackupFailurePrompt } from './use-backup-failure-prompt';

export interface RestoreSource {
  readBytes: () => Promise<Uint8Array>;
  /** For a backup of another recovery code: restores it and adopts that code. */
  joinHousehold?: (backup: HouseholdData, control: JobControl) => Promise<void>;
}

interface Restore {
  /** Validates, asks and restores. A failure is shown instead of being thrown. */
  startRestore: (source: RestoreSource) => void;
  /** Render this anywhere in the screen. */
  dialog: ReactElement | null;
}

export function useRestore(): Restore {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { cryptography } = useDevice();
  const store = useStore();
  const { backups } = useBackupContext();
  const { runJob, dialog } = useJobDialog();
  const confirmTransfer = useTransferPrompt(runJob);
  const showPrompt = usePrompt();
  const showSnackbar = useSnackbar();
  const showFailure = useBackupFailurePrompt(t('restore.failed'));

  const confirmRestore = async (header: BackupHeader, adoptsCode: boolean): Promise<boolean> => {
    const household = store.getHousehold();
    const replacesData = !isHouseholdEmpty(household);
    const reachesOtherDevices = !adoptsCode && store.getDeviceSetting(SYNC_CURSOR) !== null;
    const currentCounts = {
      meterCount: household.meters.length,
      readingCount: countAllReadings(household),
    };
    const paragraphs = [
      t('restore.backupContents', {
        date: formatter.formatDateTime(header.createdAt),
        contents: describeContents(t, formatter, header),
      }),
      replacesData &&
        t('restore.replacesData', { contents: describeContents(t, formatter, currentCounts) }),
      reachesOtherDevices && t('restore.reachesOtherDevices'),
      adoptsCode && t('restore.adoptsCode'),
    ];
    const choice = await showPrompt({
      title: t('restore.confirmTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      choices: [
        {
          value: 'restore',
          label: t('restore.confirm'),
          variant: replacesData ? 'destructive' : 'primary',
        },
      ],
    });
    return choice === 'restore';
  };

  const restoreBackup = async ({ readBytes, joinHousehold }: RestoreSource): Promise<void> => {
    const backup = await runJob(t('restore.checking'), async (control) =>
      parseBackupFile(cryptography, await waitUnlessCancelled(control, readBytes()), control),
    );
    if (!backup || !(await confirmRestore(backup.header, joinHousehold !== undefined))) return;
    if (joinHousehold && !(await confirmTransfer())) return;

    const isRestored = await runJob(t('restore.restoring'), async (control) => {
      await (joinHousehold ? joinHousehold(backup, control) : backups.restoreData(backup, control));
      return true;
    });
    if (!isRestored) return;
    showSnackbar(t('restore.done'));
    router.dismissTo('/');
  };
  return { startRestore: (source) => void restoreBackup(source).catch(showFailure), dialog };
}
