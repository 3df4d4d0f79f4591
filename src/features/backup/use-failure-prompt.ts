import { useTranslation } from 'react-i18next';

import { usePrompt } from '../../ui/overlay/prompt';
import { describeBackupFailure } from './describe-backup';

/** Returns an error handler that explains the error in a dialog headed `title`. */
export function useFailurePrompt(title: string): (error: unknown) => void {
  const { t } = useTranslation();
  const showPrompt = usePrompt();
  return (error) =>
    void showPrompt({ title, message: describeBackupFailure(t, error), choices: [] });
}
