import { useTranslation } from 'react-i18next';

import type { Writer } from '../../db/writer';
import { describeWriteFailure } from '../../i18n/describe-failure';
import { useFailurePrompt } from '../../ui/overlay/use-failure-prompt';
import { useStore } from './store-context';

/** Resolves with whether the transaction was committed. */
type WriteWithFeedback = (operation: (writer: Writer) => Promise<void>) => Promise<boolean>;

/** For writes outside a form: a failure is shown in a dialog instead of being thrown. */
export function useWrite(): WriteWithFeedback {
  const { t } = useTranslation();
  const store = useStore();
  const showFailure = useFailurePrompt(t('form.saveFailed'), (error) =>
    describeWriteFailure(t, error),
  );
  return async (operation) => {
    try {
      await store.write(operation);
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  };
}
