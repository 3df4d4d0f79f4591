import { createContext } from 'react';

import type { ShowPrompt } from './prompt';
import type { ShowSnackbar } from './snackbar';

export const PromptContext = createContext<ShowPrompt | null>(null);
export const SnackbarContext = createContext<ShowSnackbar | null>(null);
