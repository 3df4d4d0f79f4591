/** Short secrets of this device. A name holds only letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  getSecret: (name: string) => Promise<string | null>;
  setSecret: (name: string, value: string) => Promise<void>;
}
