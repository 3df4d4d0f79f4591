import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import limitConcurrency from 'p-limit';

import type { Device } from '../../device/device';
import type { CloudHousehold, HouseholdRegistry } from '../household-registry';
import { HouseholdKeys } from './household-keys';
import { SECRET_BYTE_COUNT } from './recovery-code';

const INSTALLATION_DIRECTORY = 'installation';
const INSTALLATION_ID_FILE_NAME = 'id';
const INSTALLATION_ID_BYTE_COUNT = 16;

export type KeyStoreDevice = Pick<Device, 'cryptography' | 'openDirectory' | 'secretStore'>;

interface KeyState {
  keys: HouseholdKeys;
  /** Set during a code change, so that a lost response cannot lock this device out. */
  nextSecret: Uint8Array | null;
}

/** `KeyState` in hexadecimal. */
interface StoredKeyState {
  secret: string;
  formerKeys: string[];
  nextSecret: string | null;
}

/** Holds this installation's keys, and creates them on first use. */
export class KeyStore {
  private readonly enqueue = limitConcurrency(1);
  private readonly listeners = new Set<() => void>();
  private state: KeyState | undefined;

  constructor(private readonly device: KeyStoreDevice) {}

  async getKeys(): Promise<HouseholdKeys> {
    return (this.state ?? (await this.enqueue(() => this.loadState()))).keys;
  }

  /** Calls `listener` when the keys may have changed. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Looks up the household of a recovery code's `secret`. Changes nothing on this device. */
  async fetchHousehold(
    households: HouseholdRegistry,
    secret: Uint8Array,
  ): Promise<{ state: CloudHousehold['state']; keys: HouseholdKeys }> {
    const keys = new HouseholdKeys(this.device.cryptography, secret);
    const { state, keyRing } = await households.getHousehold(keys.token);
    return { state, keys: keyRing ? await keys.decryptKeyRing(keyRing) : keys };
  }

  /** Returns the keys of a new, empty household. */
  generateKeys(): HouseholdKeys {
    return new HouseholdKeys(this.device.cryptography, this.generateSecret());
  }

  /** Replaces this device's keys, which moves it to the household of `keys`. */
  async adoptKeys(keys: HouseholdKeys): Promise<void> {
    await this.enqueue(() => this.saveState({ keys, nextSecret: null }));
  }

  /** Moves the household to a new recovery code, after which the old code opens nothing. */
  changeCode(households: HouseholdRegistry): Promise<void> {
    return this.enqueue(async () => {
      const { keys, nextSecret } = await this.loadState();
      const nextKeys = keys.deriveSuccessor(nextSecret ?? this.generateSecret());
      await this.saveState({ keys, nextSecret: nextKeys.secret });
      await households.replaceToken(keys.token, nextKeys.token, await nextKeys.encryptKeyRing());
      await this.saveState({ keys: nextKeys, nextSecret: null });
    });
  }

  /** Like `getKeys`, but first completes a code change whose response never arrived. */
  getConfirmedKeys(households: HouseholdRegistry): Promise<HouseholdKeys> {
    return this.enqueue(async () => {
      const { keys, nextSecret } = await this.loadState();
      if (!nextSecret) return keys;
      const nextKeys = keys.deriveSuccessor(nextSecret);
      if ((await households.getHousehold(nextKeys.token)).state === 'unknown') return keys;
      return (await this.saveState({ keys: nextKeys, nextSecret: null })).keys;
    });
  }

  private generateSecret(): Uint8Array {
    return this.device.cryptography.getRandomBytes(SECRET_BYTE_COUNT);
  }

  /**
   * The iOS keychain outlives a reinstall, but the app's files do not. A name that is stored in a
   * file keeps a reinstall, which clears the PIN, from opening or pruning the old cloud backups.
   */
  private async getSecretName(): Promise<string> {
    const directory = this.device.openDirectory(INSTALLATION_DIRECTORY);
    let installationId = await directory.readFile(INSTALLATION_ID_FILE_NAME);
    if (!installationId) {
      installationId = this.device.cryptography.getRandomBytes(INSTALLATION_ID_BYTE_COUNT);
      await directory.writeFile(INSTALLATION_ID_FILE_NAME, installationId);
    }
    return `household-keys.${bytesToHex(installationId)}`;
  }

  private async loadState(): Promise<KeyState> {
    if (this.state) return this.state;
    const json = await this.device.secretStore.getSecret(await this.getSecretName());
    if (json === null) return this.saveState({ keys: this.generateKeys(), nextSecret: null });

    const { secret, formerKeys, nextSecret } = JSON.parse(json) as StoredKeyState;
    this.state = {
      keys: new HouseholdKeys(
        this.device.cryptography,
        hexToBytes(secret),
        formerKeys.map(hexToBytes),
      ),
      nextSecret: nextSecret === null ? null : hexToBytes(nextSecret),
    };
    return this.state;
  }

  private async saveState(state: KeyState): Promise<KeyState> {
    const storedState: StoredKeyState = {
      secret: bytesToHex(state.keys.secret),
      formerKeys: state.keys.formerKeys.map(bytesToHex),
      nextSecret: state.nextSecret && bytesToHex(state.nextSecret),
    };
    await this.device.secretStore.setSecret(
      await this.getSecretName(),
      JSON.stringify(storedState),
    );
    this.state = state;
    for (const listener of this.listeners) listener();
    return state;
  }
}
