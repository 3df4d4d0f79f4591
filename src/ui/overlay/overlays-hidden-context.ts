import { createContext } from 'react';

/** Hides a browser's dialogs, which render outside the DOM subtree that the lock hides. */
export const OverlaysHiddenContext = createContext(false);
