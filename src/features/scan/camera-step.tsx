import { useMutation } from '@tanstack/react-query';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CameraHandle } from '../../device/camera/camera';
import { listPreviewCrops } from '../../domain/scan/crop-geometry';
import { Button, IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { spacing, useAppTheme } from '../../ui/theme';
import { useDevice } from '../shell/services';
import { CameraPermissionGate } from './camera-permission-gate';
import type { FramedPhoto } from './recognize-photo';
import { StepMessage } from './step-message';
import { EMPTY_SIZE, Viewfinder } from './viewfinder';

interface CameraStepProps {
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onCapture: (framedPhoto: FramedPhoto) => void;
  onChoosePhoto: () => void;
}

export function CameraStep({
  isTorchOn,
  onToggleTorch,
  onCapture,
  onChoosePhoto,
}: CameraStepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { Preview } = useDevice().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [viewSize, setViewSize] = useState(EMPTY_SIZE);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const capture = useMutation({
    mutationFn: async () => {
      if (!cameraRef.current) return;
      const { photo, isSideways } = await cameraRef.current.takePhoto(viewSize);
      onCapture({ photo, crops: listPreviewCrops(photo, isSideways, viewSize) });
    },
  });

  const choosePhotoProps = {
    label: t('scan.choosePhoto'),
    icon: ImageIcon,
    onPress: onChoosePhoto,
  };
  const choosePhotoButton = <Button {...choosePhotoProps} variant="secondary" />;
  if (hasFailed) {
    return (
      <StepMessage
        icon={CameraOff}
        title={t('scan.cameraFailed.title')}
        message={t('scan.cameraFailed.message')}
      >
        <Button label={t('common.tryAgain')} onPress={() => setHasFailed(false)} />
        {choosePhotoButton}
      </StepMessage>
    );
  }
  return (
    <CameraPermissionGate
      explanation={t('scan.permission.explanation')}
      alternatives={choosePhotoButton}
    >
      <Viewfinder hint={t('scan.cameraHint')} size={viewSize} onResize={setViewSize}>
        <Preview
          ref={cameraRef}
          isTorchOn={isTorchOn && isReady}
          onReady={() => setIsReady(true)}
          onError={() => setHasFailed(true)}
        />
      </Viewfinder>
      <Column gap="sm" style={styles.controls}>
        {capture.isError && <Notice severity="error" message={t('scan.captureFailed')} />}
        <Row gap="md">
          <IconButton {...choosePhotoProps} style={{ backgroundColor: colors.surfaceVariant }} />
          <Button
            label={t('scan.takePhoto')}
            icon={CameraIcon}
            disabled={!isReady}
            isBusy={capture.isPending}
            onPress={() => capture.mutate()}
            style={styles.shutter}
          />
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            label={t('scan.torch')}
            icon={isTorchOn ? Flashlight : FlashlightOff}
            color={isTorchOn ? colors.onPrimary : colors.onSurface}
            onPress={onToggleTorch}
            style={{ backgroundColor: isTorchOn ? colors.primary : colors.surfaceVariant }}
          />
        </Row>
      </Column>
    </CameraPermissionGate>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  shutter: { flex: 1, minHeight: 56 },
});
