import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../domain/field-schemas';
import { Button } from '../button';
import { Dialog } from '../overlay/dialog';
import { OverlayTextField } from './overlay-text-field';

interface NameDialogProps {
  title: string;
  initialName: string;
  /** Receives the trimmed name, which is never empty. */
  onSubmit: (name: string) => void;
  onDismiss: () => void;
}

export function NameDialog({
  title,
  initialName,
  onSubmit,
  onDismiss,
}: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmpty = name.trim() === '';
  const submitName = (): void => {
    setIsSubmitted(true);
    if (!isEmpty) onSubmit(name.trim());
  };
  const buttons = (
    <>
      <Button label={t('common.save')} onPress={submitName} />
      <Button label={t('common.cancel')} variant="text" onPress={onDismiss} />
    </>
  );
  return (
    <Dialog title={title} buttons={buttons} onDismiss={onDismiss}>
      <OverlayTextField
        label={t('form.name')}
        initialValue={initialName}
        onChange={setName}
        error={isSubmitted && isEmpty ? t('form.nameRequired') : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
