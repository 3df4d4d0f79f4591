import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '../../device/photos/photo-tools';
import type { Meter } from '../../domain/meters/meter';
import type { DecimalString } from '../../domain/numbers/micros';
import type { Tariff } from '../../domain/readings/reading';
import { NO_ADJUSTMENT } from '../../domain/scan/crop-geometry';
import { getScanContext } from '../../domain/scan/scan-context';
import type { Instant } from '../../domain/time/time-range';
import { appendTariffName } from '../../i18n/describe-reading';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ModalLayer } from '../../ui/overlay/modal-layer';
import { Screen } from '../../ui/screen';
import { useDevice } from '../shell/services';
import { useStore } from '../shell/store-context';
import { CameraStep } from './camera-step';
import { CropStep } from './crop-step';
import { ProgressStep } from './progress-step';
import { recognizePhoto, type FramedPhoto } from './recognize-photo';
import { ResultStep } from './result-step';
import { StepMessage } from './step-message';
import { useTemporaryPhotos } from './use-temporary-photos';

export interface ScanResult {
  value: DecimalString;
  picture: Photo;
}

interface ScannerProps {
  meter: Meter;
  tariff: Tariff;
  /** The time of the reading. Defaults to now. */
  takenAt?: Instant;
  /** Called with the value that the user chose. */
  onScan: (result: ScanResult) => void;
  /** Called when the user chooses to type the value. */
  onClose: () => void;
  /** Called when the user goes back. Defaults to `onClose`. */
  onCancel?: () => void;
}

/** Covers the current screen, which keeps its state. The caller unmounts it after any callback. */
export function Scanner({
  meter,
  tariff,
  takenAt,
  onScan,
  onClose,
  onCancel = onClose,
}: ScannerProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { photos, recognizer } = useDevice();
  const temporaryPhotos = useTemporaryPhotos();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [adjustment, setAdjustment] = useState(NO_ADJUSTMENT);

  // The model loads while the user aims the camera.
  const { mutate: preloadModel, ...modelLoad } = useMutation({
    mutationFn: () => recognizer.loadModel(),
  });
  useEffect(() => preloadModel(), [preloadModel]);

  const photoChoice = useMutation({
    mutationFn: () => photos.pickPhoto(),
    onMutate: () => setAdjustment(NO_ADJUSTMENT),
    onSuccess: (photo) => photo && temporaryPhotos.trackPhoto(photo),
  });
  const recognition = useMutation({
    mutationFn: async (framedPhoto: FramedPhoto) => {
      temporaryPhotos.trackPhoto(framedPhoto.photo);
      if (!modelLoad.isSuccess) await modelLoad.mutateAsync();
      const context = getScanContext(store.getHousehold(), meter, tariff, takenAt ?? Date.now());
      return recognizePhoto(temporaryPhotos, recognizer, framedPhoto, context);
    },
  });

  const goBack = (): void => {
    if (!recognition.isIdle) recognition.reset();
    else if (photoChoice.data) photoChoice.reset();
    else onCancel();
  };

  const finishScan = (result: ScanResult): void => {
    temporaryPhotos.keepPhoto(result.picture);
    onScan(result);
  };

  const renderStep = (): ReactElement => {
    switch (recognition.status) {
      case 'idle':
        return photoChoice.data ? (
          <CropStep
            photo={photoChoice.data}
            adjustment={adjustment}
            onAdjust={setAdjustment}
            onConfirm={recognition.mutate}
          />
        ) : (
          <CameraStep
            isTorchOn={isTorchOn}
            onToggleTorch={() => setIsTorchOn(!isTorchOn)}
            onCapture={recognition.mutate}
            onChoosePhoto={() => photoChoice.mutate()}
          />
        );
      case 'pending':
        return (
          <ProgressStep
            message={t(modelLoad.isPending ? 'scan.loadingModel' : 'scan.recognizing')}
          />
        );
      case 'error': {
        const failure = modelLoad.isError ? 'modelFailed' : 'recognitionFailed';
        return (
          <StepMessage
            icon={CircleAlert}
            title={t(`scan.${failure}.title`)}
            message={t(`scan.${failure}.message`)}
          />
        );
      }
      case 'success':
        return (
          <ResultStep
            meter={meter}
            recognition={recognition.data}
            onSelect={(value) => finishScan({ value, picture: recognition.data.picture })}
          />
        );
    }
  };

  const footer = (
    <>
      {photoChoice.isError && recognition.isIdle && (
        <Notice severity="error" message={t('scan.pickFailed')} />
      )}
      {(recognition.isSuccess || recognition.isError) && (
        <Button
          label={t('common.tryAgain')}
          icon={ScanLine}
          variant={recognition.data?.candidates.length ? 'secondary' : 'primary'}
          onPress={recognition.reset}
        />
      )}
      <Button label={t('scan.typeValue')} icon={KeyboardIcon} variant="text" onPress={onClose} />
    </>
  );
  return (
    <ModalLayer label={t('scan.action')} onDismiss={goBack}>
      <Screen
        title={t('scan.action')}
        subtitle={appendTariffName(t, meter.name, tariff)}
        onBack={goBack}
        isScrollable={false}
        footer={footer}
      >
        {renderStep()}
      </Screen>
    </ModalLayer>
  );
}
