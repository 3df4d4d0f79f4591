import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { usePrompt } from '../overlay/prompt';
import { useHistoryGuard } from './use-history-guard';
import { useUnloadWarning } from './use-unload-warning';

/** Asks before any navigation that would discard unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showPrompt = usePrompt();

  const confirmDiscard = async (): Promise<boolean> => {
    const choice = await showPrompt({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      choices: [{ value: 'discard', label: t('form.discard'), variant: 'destructive' }],
      cancelLabel: t('form.keepEditing'),
    });
    return choice === 'discard';
  };

  useUnloadWarning(hasUnsavedInput);
  useHistoryGuard(hasUnsavedInput, confirmDiscard);
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
