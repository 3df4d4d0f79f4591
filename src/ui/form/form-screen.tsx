import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeWriteFailure } from '../../i18n/describe-failure';
import { Button } from '../button';
import { Notice } from '../notice';
import { Screen, type ScreenProps } from '../screen';
import { Text } from '../text';
import type { FormSubmission } from './use-form-submit';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  submission: FormSubmission;
  /** Defaults to "Save". */
  submitLabel?: string;
}

export function FormScreen({ submission, submitLabel, ...screen }: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const { failure, hasInvalidFields, isSubmitting, submit } = submission;
  const footer = (
    <>
      {failure !== null && (
        <Notice
          severity="error"
          title={t('form.saveFailed')}
          message={describeWriteFailure(t, failure)}
        />
      )}
      {hasInvalidFields && <Text tone="error">{t('form.checkFields')}</Text>}
      <Button label={submitLabel ?? t('common.save')} isBusy={isSubmitting} onPress={submit} />
    </>
  );
  return <Screen {...screen} footer={footer} />;
}
