import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CLOUD_MODE } from '../../cloud/cloud-mode';
import type { DownloadedLog } from '../../cloud/sync/download-log';
import type {
  FoundHousehold,
  HouseholdJoiner,
  JoinStrategy,
} from '../../cloud/sync/household-joiner';
import { isHouseholdEmpty } from '../../domain/backup/household-data';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useJobDialog } from '../../ui/overlay/use-job-dialog';
import { useBackupContext } from '../backup/backup-context';
import { useBackupFailurePrompt } from '../backup/use-backup-failure-prompt';
import { useStore } from '../shell/store-context';
import { useTransferPrompt } from '../supporter/use-transfer-prompt';

interface JoinFlow {
  /** Takes a code's secret. Its data is the household if the user has a choice left to make. */
  lookup: UseMutationResult<FoundHousehold | null, Error, Uint8Array>;
  /** A failure is shown instead of being thrown. */
  startJoin: (household: FoundHousehold, log: DownloadedLog, strategy: JoinStrategy) => void;
  /** Render this anywhere in the screen. */
  dialog: ReactElement | null;
}

export function useJoinHousehold(joiner: HouseholdJoiner): JoinFlow {
  const { t } = useTranslation();
  const store = useStore();
  const { backups } = useBackupContext();
  const { runJob, dialog } = useJobDialog();
  const confirmTransfer = useTransferPrompt(runJob);
  const showSnackbar = useSnackbar();
  const showFailure = useBackupFailurePrompt(t('sync.join.failed'));

  const finishJoin = (): void => {
    void backups.uploads.uploadPending();
    const isCloudOn = store.getDeviceSetting(CLOUD_MODE) === 'on';
    showSnackbar(t(isCloudOn ? 'sync.join.done' : 'sync.state.off'));
    router.dismissTo('/');
  };
  const joinLog = async (
    household: FoundHousehold,
    log: DownloadedLog,
    strategy: JoinStrategy,
  ): Promise<void> => {
    if (!(await confirmTransfer())) return;
    const hasJoined = await runJob(t('sync.join.joining'), async (control) => {
      await joiner.joinLog({ ...household, log }, strategy, control);
      return true;
    });
    if (hasJoined) finishJoin();
  };
  const lookup = useMutation({
    // The result holds the whole log.
    gcTime: 0,
    mutationFn: async (secret: Uint8Array) => {
      const found = await runJob(t('sync.join.searching'), (control) =>
        joiner.openCode(secret, control),
      );
      if (found === 'ownHousehold') finishJoin();
      else if (found?.log && isHouseholdEmpty(store.getHousehold()))
        await joinLog(found, found.log, { type: 'replace' });
      else return found;
      return null;
    },
  });
  return {
    lookup,
    startJoin: (household, log, strategy) =>
      void joinLog(household, log, strategy).catch(showFailure),
    dialog,
  };
}
