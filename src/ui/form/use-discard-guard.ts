import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { usePrompt } from '../overlay/prompt';
import { useUnloadWarning } from './use-unload-warning';

/** Asks before any navigation that would discard unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showPrompt = usePrompt();

  useUnloadWarning(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void showPrompt({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      choices: [{ value: 'discard', label: t('form.discard'), variant: 'destructive' }],
      cancelLabel: t('form.keepEditing'),
    }).then((choice) => {
      if (choice) navigation.dispatch(data.action);
    });
  });
}
