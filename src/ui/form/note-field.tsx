import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../domain/field-schemas';
import { TextField, type TextFieldProps } from './text-field';

export function NoteField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('readings.note')}
      placeholder={t('form.optional')}
      maxLength={MAX_NOTE_LENGTH}
      multiline
    />
  );
}
