import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useBackupFailurePrompt } from './use-backup-failure-prompt';

interface CloudCommandRunner {
  /** A failure is shown in a dialog. */
  runCommand: (command: () => Promise<void>) => void;
  isRunning: boolean;
}

export function useCloudCommand(): CloudCommandRunner {
  const { t } = useTranslation();
  const showFailure = useBackupFailurePrompt(t('backup.cloud.notChanged'));
  const { mutate, isPending } = useMutation({
    mutationFn: (command: () => Promise<void>) => command(),
    onError: showFailure,
  });
  return { runCommand: mutate, isRunning: isPending };
}
