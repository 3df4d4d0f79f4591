import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ImageStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Photo } from '../../device/photos/photo-tools';
import {
  clampAdjustment,
  getAdjustedPlacement,
  mapFrameToPhoto,
  rotateSize,
  type Adjustment,
  type Placement,
} from '../../domain/scan/crop-geometry';
import { Button, IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { spacing } from '../../ui/theme';
import type { FramedPhoto } from './recognize-photo';
import { EMPTY_SIZE, Viewfinder } from './viewfinder';

const ZOOM_STEP = 1.25;
const MOVE_STEP = 16;

interface CropStepProps {
  photo: Photo;
  /** Held by the caller, so that another try starts from the same position. */
  adjustment: Adjustment;
  onAdjust: (update: (current: Adjustment) => Adjustment) => void;
  onConfirm: (framedPhoto: FramedPhoto) => void;
}

/** Lets the user position a chosen photo under the frame, by gestures or by buttons. */
export function CropStep({ photo, adjustment, onAdjust, onConfirm }: CropStepProps): ReactElement {
  const { t } = useTranslation();
  const [viewSize, setViewSize] = useState(EMPTY_SIZE);
  const placement = getAdjustedPlacement(photo, adjustment, viewSize);
  const crop = viewSize.width > 0 ? mapFrameToPhoto(photo, placement, viewSize) : null;

  const updateAdjustment = (getChanges: (current: Adjustment) => Partial<Adjustment>): void =>
    onAdjust((current) => clampAdjustment({ ...current, ...getChanges(current) }));
  const zoomPhoto = (factor: number): void =>
    updateAdjustment(({ zoom }) => ({ zoom: zoom * factor }));
  const movePhoto = (deltaX: number, deltaY: number): void =>
    updateAdjustment(({ offsetX, offsetY }) => ({
      offsetX: offsetX + deltaX / placement.rect.width,
      offsetY: offsetY + deltaY / placement.rect.height,
    }));
  const rotatePhoto = (): void =>
    updateAdjustment(({ rotation, offsetX, offsetY }) => ({
      rotation: rotation + 90,
      offsetX: -offsetY,
      offsetY: offsetX,
    }));

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => movePhoto(changeX, changeY)),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomPhoto(scaleChange)),
  );
  return (
    <>
      <Viewfinder hint={t('scan.cropHint')} size={viewSize} onResize={setViewSize}>
        <Image aria-hidden source={{ uri: photo.uri }} style={getPhotoStyle(placement)} />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      </Viewfinder>
      <Row gap="none" justify="center" wrap style={styles.tools}>
        <IconButton
          label={t('scan.zoomOut')}
          icon={ZoomOut}
          onPress={() => zoomPhoto(1 / ZOOM_STEP)}
        />
        <IconButton label={t('scan.zoomIn')} icon={ZoomIn} onPress={() => zoomPhoto(ZOOM_STEP)} />
        <IconButton
          label={t('scan.moveLeft')}
          icon={ArrowLeft}
          onPress={() => movePhoto(-MOVE_STEP, 0)}
        />
        <IconButton
          label={t('common.moveUp')}
          icon={ArrowUp}
          onPress={() => movePhoto(0, -MOVE_STEP)}
        />
        <IconButton
          label={t('common.moveDown')}
          icon={ArrowDown}
          onPress={() => movePhoto(0, MOVE_STEP)}
        />
        <IconButton
          label={t('scan.moveRight')}
          icon={ArrowRight}
          onPress={() => movePhoto(MOVE_STEP, 0)}
        />
        <IconButton label={t('scan.rotate')} icon={RotateCw} onPress={rotatePhoto} />
      </Row>
      <Button
        label={t('scan.readDigits')}
        icon={ScanLine}
        disabled={!crop}
        onPress={() => crop && onConfirm({ photo, crops: [crop] })}
        style={styles.confirmButton}
      />
    </>
  );
}

/** A transform rotates about the center, so the unrotated photo is laid out around that center. */
function getPhotoStyle({ rect, rotation }: Placement): ImageStyle {
  const { width, height } = rotateSize(rect, rotation);
  return {
    position: 'absolute',
    left: rect.left + (rect.width - width) / 2,
    top: rect.top + (rect.height - height) / 2,
    width,
    height,
    transform: [{ rotate: `${rotation}deg` }],
  };
}

const styles = StyleSheet.create({
  tools: { paddingVertical: spacing.xs },
  confirmButton: { marginHorizontal: spacing.lg },
});
