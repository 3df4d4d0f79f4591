export { CrashScreen as ErrorBoundary } from '../features/shell/crash-screen';
export { RootLayout as default } from '../features/shell/root-layout';

// A screen that a link opens gets the tabs beneath it, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
