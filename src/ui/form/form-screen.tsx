import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../button';
import { Screen, type ScreenProps } from '../screen';
import { Text } from '../text';
import { SaveFailureNotice } from './save-failure-notice';
import type { FormSubmission } from './use-form-submit';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  submission: FormSubmission;
}

export function FormScreen({ submission, ...screen }: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const { failure, hasInvalidFields, isSubmitting, submitForm } = submission;
  const footer = (
    <>
      <SaveFailureNotice failure={failure} />
      {hasInvalidFields && <Text tone="error">{t('form.checkFields')}</Text>}
      <Button label={t('common.save')} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
  return <Screen {...screen} footer={footer} />;
}
