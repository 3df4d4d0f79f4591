import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from '../../cloud/keys/recovery-code';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/form/text-field';
import { CodeScanner } from '../sync/code-scanner';

interface RecoveryCodeFormProps {
  isBusy: boolean;
  onEdit: () => void;
  /** Receives the secret of a code whose checksum is valid. */
  onSubmit: (secret: Uint8Array) => void;
}

export function RecoveryCodeForm({
  isBusy,
  onEdit,
  onSubmit,
}: RecoveryCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [isScanning, setIsScanning] = useState(false);

  const editCode = (newText: string): void => {
    setText(newText);
    setError(undefined);
    onEdit();
  };
  const submitCode = (codeText: string): void => {
    const code = parseRecoveryCode(codeText);
    if (code.problem) {
      const { problem, characterCount } = code;
      setError(t(`recoveryCode.${problem}`, { length: RECOVERY_CODE_LENGTH, characterCount }));
      return;
    }
    Keyboard.dismiss();
    onSubmit(code.secret);
  };
  const openScanner = (): void => {
    Keyboard.dismiss();
    setIsScanning(true);
  };
  const submitScannedCode = (codeText: string): void => {
    setIsScanning(false);
    editCode(codeText);
    submitCode(codeText);
  };
  return (
    <>
      <Button
        variant="secondary"
        icon={ScanQrCode}
        label={t('sync.scan.action')}
        onPress={openScanner}
      />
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
        multiline
        numberOfLines={2}
        blurOnSubmit
        enterKeyHint="search"
        onSubmitEditing={() => submitCode(text)}
      />
      <Button label={t('recoveryCode.find')} isBusy={isBusy} onPress={() => submitCode(text)} />
      {isScanning && (
        <CodeScanner onScan={submitScannedCode} onClose={() => setIsScanning(false)} />
      )}
    </>
  );
}
