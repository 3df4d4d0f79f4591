import { useTranslation } from 'react-i18next';

import type { Writer } from '../../db/writer';
import { describeWriteFailure } from '../../i18n/describe-failure';
import { usePrompt } from '../../ui/overlay/prompt';
import { useStore } from './store-context';

/** Resolves with whether the transaction was committed. */
type WriteWithFeedback = (operation: (writer: Writer) => Promise<void>) => Promise<boolean>;

/** For writes outside a form: a failure is shown in a dialog instead of being thrown. */
export function useWrite(): WriteWithFeedback {
  const { t } = useTranslation();
  const store = useStore();
  const showPrompt = usePrompt();
  return async (operation) => {
    try {
      await store.write(operation);
      return true;
    } catch (error) {
      void showPrompt({
        title: t('form.saveFailed'),
        message: describeWriteFailure(t, error),
        choices: [],
      });
      return false;
    }
  };
}
