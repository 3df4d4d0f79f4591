import type { Crop, Size } from '../../domain/scan/crop-geometry';

/** A temporary image file. Its size is in pixels, with the EXIF orientation applied. */
export interface Photo extends Size {
  uri: string;
}

export interface PhotoTools {
  /** Returns a copy of a photo from the user's library, or null if the user cancels. */
  pickPhoto: () => Promise<Photo | null>;
  cropPhoto: (photo: Photo, crop: Crop) => Promise<Photo>;
  deletePhoto: (photo: Photo) => void;
}
