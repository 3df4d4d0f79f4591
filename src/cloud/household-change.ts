import type { DeviceSetting } from '../db/device-settings';
import type { BackupEnvironment } from './backup/backup-environment';
import { ignoreRevokedToken } from './cloud-error';
import type { CloudServices } from './cloud-services';

type TransferEnvironment = Pick<BackupEnvironment, 'store' | 'keyStore'>;

/** The token of the household whose subscription is to follow this device to its next one. */
const SOURCE_TOKEN: DeviceSetting<string | null> = {
  key: 'subscriptionTransferSource',
  defaultValue: null,
};

/** Call before a join or a leave. Nothing moves unless this device's token then changes. */
export async function planSubscriptionTransfer(
  { store, keyStore }: TransferEnvironment,
  shouldTransfer: boolean,
): Promise<void> {
  const { token } = await keyStore.getKeys();
  const sourceToken = store.getDeviceSetting(SOURCE_TOKEN);
  const isEarlierTransferPending = sourceToken !== null && sourceToken !== token;
  if (isEarlierTransferPending) return;
  await store.write((writer) =>
    writer.setDeviceSetting(SOURCE_TOKEN, shouldTransfer ? token : null),
  );
}

/**
 * Completes a pending code change and a planned subscription transfer. Returns the token that
 * opens this device's household and its subscription. Sends no request if nothing is pending.
 */
export async function completeHouseholdChange(
  { store, keyStore }: TransferEnvironment,
  cloud: CloudServices,
): Promise<string> {
  const { token } = await keyStore.getConfirmedKeys(cloud.households);
  const sourceToken = store.getDeviceSetting(SOURCE_TOKEN);
  if (sourceToken !== null && sourceToken !== token) {
    await cloud.supporters.transferSubscription(sourceToken, token).catch(ignoreRevokedToken);
    await store.write((writer) => writer.setDeviceSetting(SOURCE_TOKEN, null));
  }
  return token;
}
