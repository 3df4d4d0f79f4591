import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeWriteFailure } from '../../i18n/describe-failure';
import { Notice } from '../notice';
import type { FormSubmission } from './use-form-submit';

export function SaveFailureNotice({
  failure,
}: Pick<FormSubmission, 'failure'>): ReactElement | null {
  const { t } = useTranslation();
  if (failure === null) return null;
  return (
    <Notice
      severity="error"
      title={t('form.saveFailed')}
      message={describeWriteFailure(t, failure)}
    />
  );
}
