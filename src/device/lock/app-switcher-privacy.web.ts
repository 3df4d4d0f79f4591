import type { SetAppSwitcherPrivacy } from './lock-types';

/** A page has no control over the browser's tab previews. */
export const setAppSwitcherPrivacy: SetAppSwitcherPrivacy | null = null;
