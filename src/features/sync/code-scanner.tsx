import CameraOff from 'lucide-react-native/icons/camera-off';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseRecoveryCode } from '../../cloud/keys/recovery-code';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ModalLayer } from '../../ui/overlay/modal-layer';
import { Screen } from '../../ui/screen';
import { radius, spacing } from '../../ui/theme';
import { CameraPermissionGate } from '../scan/camera-permission-gate';
import { StepMessage } from '../scan/step-message';
import { useDevice } from '../shell/services';

interface CodeScannerProps {
  /** Called once, with a recovery code whose checksum is valid. */
  onScan: (code: string) => void;
  onClose: () => void;
}

/** Covers the current screen. The caller unmounts it after either callback. */
export function CodeScanner({ onScan, onClose }: CodeScannerProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Button variant="text" icon={KeyboardIcon} label={t('sync.scan.typeCode')} onPress={onClose} />
  );
  return (
    <ModalLayer label={t('sync.scan.action')} onDismiss={onClose}>
      <Screen title={t('sync.scan.action')} onBack={onClose} isScrollable={false} footer={footer}>
        <CameraPermissionGate explanation={t('sync.scan.permission')}>
          <CodeViewfinder onScan={onScan} />
        </CameraPermissionGate>
      </Screen>
    </ModalLayer>
  );
}

function CodeViewfinder({ onScan }: Pick<CodeScannerProps, 'onScan'>): ReactElement {
  const { t } = useTranslation();
  const { QrCodePreview } = useDevice().camera;
  const [hasFailed, setHasFailed] = useState(false);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  // The camera reports a code for each frame until it is unmounted.
  const hasScanned = useRef(false);

  const handleScan = (text: string): void => {
    if (hasScanned.current) return;
    if (parseRecoveryCode(text).problem) return setHasSeenOtherCode(true);
    hasScanned.current = true;
    onScan(text);
  };
  if (hasFailed) {
    return (
      <StepMessage
        icon={CameraOff}
        title={t('scan.cameraFailed.title')}
        message={t('sync.scan.cameraFailed')}
      >
        <Button label={t('common.tryAgain')} onPress={() => setHasFailed(false)} />
      </StepMessage>
    );
  }
  return (
    <View style={styles.container}>
      <View style={styles.preview}>
        <QrCodePreview onScan={handleScan} onError={() => setHasFailed(true)} />
      </View>
      <Notice
        severity={hasSeenOtherCode ? 'warning' : 'info'}
        title={hasSeenOtherCode ? t('sync.scan.otherCode') : undefined}
        message={t('sync.scan.hint')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  preview: { flex: 1, borderRadius: radius.card, overflow: 'hidden', backgroundColor: 'black' },
});
