import { usePrompt } from './prompt';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Asks before a destructive action. The function resolves with whether the user confirmed. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const showPrompt = usePrompt();
  return async ({ confirmLabel, ...texts }) => {
    const choice = await showPrompt({
      ...texts,
      choices: [{ value: 'confirm', label: confirmLabel, variant: 'destructive' }],
    });
    return choice !== null;
  };
}
