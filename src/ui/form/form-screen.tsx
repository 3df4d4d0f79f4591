import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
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
  return <Screen {...screen} footer={<FormFooter {...submission} />} />;
}

function FormFooter({ control, failure, submitForm }: FormSubmission): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control });
  const hasInvalidFields = Object.keys(errors).length > 0;
  return (
    <>
      <SaveFailureNotice failure={failure} />
      {hasInvalidFields && <Text tone="error">{t('form.checkFields')}</Text>}
      <Button label={t('common.save')} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
