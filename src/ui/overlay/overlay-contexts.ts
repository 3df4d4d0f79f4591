import { createContext } from 'react';

import type { ShowPrompt } from './prompt';
import type { ShowSnackbar } from './snackbar';

export const PromptContext = createContext<ShowPrompt | null>(null);
export const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Hides a browser's dialogs, which render outside the DOM subtree that the lock hides. */
export const OverlaysHiddenContext = createContext(false);
