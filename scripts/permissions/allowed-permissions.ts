// What a store build may request, each with its reason.

type ReasonByName = Record<string, string>;

export const ANDROID_PERMISSIONS: ReasonByName = {
  'android.permission.ACCESS_NETWORK_STATE': 'Uploads and sync resume when a connection returns.',
  'android.permission.CAMERA': 'Scanning a meter or a pairing code.',
  'android.permission.DETECT_SCREEN_CAPTURE':
    'expo-screen-capture hides a locked app in the app switcher, and throws at launch without it.',
  'android.permission.INTERNET': 'Cloud backup, sync and supporter payments.',
  'android.permission.POST_NOTIFICATIONS': 'Reminders.',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'Reminders are scheduled again after a restart.',
  'android.permission.USE_BIOMETRIC': 'Unlocking the app.',
  'android.permission.USE_FINGERPRINT': 'Unlocking the app on Android 8 and earlier.',
  'android.permission.VIBRATE': "A reminder's default vibration.",
};

export const IOS_USAGE_DESCRIPTIONS: ReasonByName = {
  NSCameraUsageDescription: 'Scanning a meter or a pairing code.',
  NSFaceIDUsageDescription: 'Unlocking the app.',
  NSPhotoLibraryUsageDescription: 'Reading a meter from a photo that the user chooses.',
};

/** Describes each difference between `requestedNames` and the keys of `allowed`. */
export function comparePermissions(requestedNames: string[], allowed: ReasonByName): string[] {
  const unused = [...new Set(requestedNames)].filter((name) => !(name in allowed));
  const missing = Object.keys(allowed).filter((name) => !requestedNames.includes(name));
  return [
    ...unused.map((name) => `${name} is requested, but the app does not use it`),
    ...missing.map((name) => `${name} is not requested, but is needed: ${allowed[name]}`),
  ];
}
