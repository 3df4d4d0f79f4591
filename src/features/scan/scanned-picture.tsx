import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import type { Photo } from '../../device/photos/photo-tools';
import { radius } from '../../ui/theme';

const MAX_HEIGHT = 128;

/** The cropped photo, for comparison with a value. */
export function ScannedPicture({ picture }: { picture: Photo }): ReactElement {
  const { t } = useTranslation();
  const aspectRatio = picture.width / picture.height;
  return (
    <Image
      accessible
      aria-label={t('scan.picture')}
      source={{ uri: picture.uri }}
      style={[styles.picture, { aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', alignSelf: 'center', borderRadius: radius.control },
});
