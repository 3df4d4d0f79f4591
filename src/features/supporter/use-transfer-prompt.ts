import { useTranslation } from 'react-i18next';

import type { BackupEnvironment } from '../../cloud/backup/backup-environment';
import { isCloudError } from '../../cloud/cloud-error';
import type { CloudServices } from '../../cloud/cloud-services';
import { planSubscriptionTransfer } from '../../cloud/household-change';
import { waitUnlessCancelled } from '../../domain/job-stage';
import { usePrompt } from '../../ui/overlay/prompt';
import type { JobDialog } from '../../ui/overlay/use-job-dialog';
import { useBackupContext } from '../backup/backup-context';
import { fetchSupporterStatus, SUPPORTER_TIER_SETTING } from './use-supporter-status';

/** The server does not know which device paid, so only the user can decide on a paid subscription. */
async function chooseTransferAction(
  environment: BackupEnvironment,
  cloud: CloudServices,
): Promise<'transfer' | 'keep' | 'prompt'> {
  try {
    const { subscription } = await fetchSupporterStatus(environment, cloud);
    return subscription && subscription.state !== 'freeOffer' ? 'prompt' : 'transfer';
  } catch (error) {
    const hasCachedTier = environment.store.getDeviceSetting(SUPPORTER_TIER_SETTING) !== null;
    return hasCachedTier && !isCloudError(error, 'tokenRevoked') ? 'prompt' : 'keep';
  }
}

/**
 * Returns a function to call before a join or a leave. It plans whether the subscription follows
 * this device, and resolves with false if the user cancels.
 */
export function useTransferPrompt(runJob: JobDialog['runJob']): () => Promise<boolean> {
  const { t } = useTranslation();
  const { environment } = useBackupContext().backups;
  const showPrompt = usePrompt();
  const { cloud } = environment;

  const promptForAction = (): Promise<'transfer' | 'keep' | null> =>
    showPrompt({
      title: t('supporter.transfer.title'),
      message: t('supporter.transfer.message'),
      choices: [
        { value: 'keep', label: t('supporter.transfer.leaveBehind'), variant: 'secondary' },
        { value: 'transfer', label: t('supporter.transfer.takeAlong'), variant: 'secondary' },
      ],
    });

  return async () => {
    if (!cloud) return true;
    const defaultAction = await runJob(t('supporter.transfer.checking'), (control) =>
      waitUnlessCancelled(control, chooseTransferAction(environment, cloud)),
    );
    const action = defaultAction === 'prompt' ? await promptForAction() : defaultAction;
    if (action === null) return false;
    await planSubscriptionTransfer(environment, action === 'transfer');
    return true;
  };
}
