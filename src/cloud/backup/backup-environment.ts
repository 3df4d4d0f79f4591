import type { Store } from '../../db/store';
import type { Device } from '../../device/device';
import type { Instant } from '../../domain/time/time-range';
import type { CloudServices } from '../cloud-services';
import type { KeyStore } from '../keys/key-store';

export interface BackupEnvironment {
  store: Store;
  device: Pick<Device, 'createId' | 'cryptography' | 'openDirectory'>;
  /** Null in a build with no backend address. */
  cloud: CloudServices | null;
  keyStore: KeyStore;
  getCurrentTime: () => Instant;
}
