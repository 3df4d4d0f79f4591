import { useEffect, useState } from 'react';

import type { Photo, PhotoTools } from '../../device/photos/photo-tools';
import { useDevice } from '../shell/services';

interface TemporaryPhotos {
  /** Like the device's, and tracks its result. */
  cropPhoto: PhotoTools['cropPhoto'];
  trackPhoto: (photo: Photo) => void;
  /** Exempts a tracked photo from deletion. */
  keepPhoto: (photo: Photo) => void;
}

/** Deletes the tracked photos when the component unmounts. */
export function useTemporaryPhotos(): TemporaryPhotos {
  const { photos } = useDevice();
  const [trackedPhotos] = useState(() => new Set<Photo>());
  useEffect(
    () => () => trackedPhotos.forEach((photo) => photos.deletePhoto(photo)),
    [photos, trackedPhotos],
  );
  return {
    cropPhoto: async (photo, crop) => {
      const picture = await photos.cropPhoto(photo, crop);
      trackedPhotos.add(picture);
      return picture;
    },
    trackPhoto: (photo) => trackedPhotos.add(photo),
    keepPhoto: (photo) => trackedPhotos.delete(photo),
  };
}
