import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from '../../cloud/keys/recovery-code';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/form/text-field';

interface RecoveryCodeFormProps {
  submitLabel: string;
  isBusy: boolean;
  onEdit: () => void;
  /** Receives the secret of a code whose checksum is valid. */
  onSubmit: (secret: Uint8Array) => void;
}

export function RecoveryCodeForm({
  submitLabel,
  isBusy,
  onEdit,
  onSubmit,
}: RecoveryCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  const editCode = (newText: string): void => {
    setText(newText);
    setError(undefined);
    onEdit();
  };
  const submitCode = (): void => {
    const code = parseRecoveryCode(text);
    if (code.problem) {
      const { problem, characterCount } = code;
      setError(t(`recoveryCode.${problem}`, { length: RECOVERY_CODE_LENGTH, characterCount }));
      return;
    }
    Keyboard.dismiss();
    onSubmit(code.secret);
  };
  return (
    <>
      <TextField
        label={t('recoveryCode.title')}
        hint={t('recoveryCode.inputHint', { length: RECOVERY_CODE_LENGTH })}
        error={error}
        value={text}
        onChange={editCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        autoFocus
        multiline
        numberOfLines={2}
        blurOnSubmit
        enterKeyHint="search"
        onSubmitEditing={submitCode}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitCode} />
    </>
  );
}
