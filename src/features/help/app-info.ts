import packageJson from '../../../package.json';

export const APP_VERSION = packageJson.version;

// Build settings. The defaults use a reserved domain, so a release must set both.
export const SUPPORT_EMAIL = process.env.EXPO_PUBLIC_SUPPORT_EMAIL || 'support@example.com';
export const APP_URL = process.env.EXPO_PUBLIC_APP_URL || 'https://meters.example.com';
