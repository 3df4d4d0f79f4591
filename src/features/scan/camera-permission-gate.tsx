import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Button } from '../../ui/button';
import { useLock } from '../lock/lock-context';
import { useDevice } from '../shell/services';
import { StepMessage } from './step-message';

interface CameraPermissionGateProps {
  /** Says what the camera is needed for. */
  explanation: string;
  /** Buttons for doing without the camera. */
  alternatives?: ReactNode;
  children: ReactNode;
}

/** Requests the camera permission, and renders `children` once it is granted. */
export function CameraPermissionGate({
  explanation,
  alternatives,
  children,
}: CameraPermissionGateProps): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useDevice().camera;
  const { status, requestPermission } = useCameraPermission();
  const { isLocked } = useLock();
  // The camera and its torch must not keep running beneath the lock screen.
  if (isLocked) return null;
  if (status === 'granted') return children;

  if (status === 'pending') {
    return (
      <StepMessage icon={CameraIcon} title={t('scan.permission.waiting')} message={explanation}>
        {alternatives}
      </StepMessage>
    );
  }
  const hint = t(openSettings ? 'scan.permission.phoneHint' : 'scan.permission.browserHint');
  return (
    <StepMessage
      icon={CameraOff}
      title={t('scan.permission.title')}
      message={`${explanation} ${hint}`}
    >
      {openSettings ? (
        <Button label={t('scan.permission.openSettings')} onPress={() => void openSettings()} />
      ) : (
        <Button label={t('common.tryAgain')} onPress={requestPermission} />
      )}
      {alternatives}
    </StepMessage>
  );
}

type PermissionStatus = 'pending' | 'granted' | 'denied';

function useCameraPermission(): { status: PermissionStatus; requestPermission: () => void } {
  const { camera } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>('pending');
  const requestPermission = useCallback(() => {
    camera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('denied'),
    );
  }, [camera]);
  useEffect(requestPermission, [requestPermission]);

  // The user may return from the system's settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      void camera.hasPermission().then((isGranted) => isGranted && setStatus('granted'));
    });
    return () => subscription.remove();
  }, [camera]);

  return { status, requestPermission };
}
