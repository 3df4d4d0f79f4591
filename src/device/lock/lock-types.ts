interface BiometricPromptTexts {
  promptMessage: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Whether a face or fingerprint is enrolled that the app may check. */
  isAvailable: () => Promise<boolean>;
  /** Resolves with false if the user cancels or is not recognized. */
  authenticateUser: (texts: BiometricPromptTexts) => Promise<boolean>;
}

/** Hides the app's content from the system's app switcher while `isEnabled` is true. */
export type SetAppSwitcherPrivacy = (isEnabled: boolean) => Promise<void>;
