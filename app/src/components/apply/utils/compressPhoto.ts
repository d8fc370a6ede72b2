import { MAX_PHOTO_BYTES } from '@lunas/core';
import type {
  Photos,
  ResizeOptions,
  ResizedPhoto,
} from '../../../services/Photos';

// Quality goes before pixels, which keep the small print of an ID legible.
const COMPRESSION_LEVELS: ResizeOptions[] = [
  { maxEdge: 2400, quality: 82 },
  { maxEdge: 2400, quality: 65 },
  { maxEdge: 2000, quality: 60 },
  { maxEdge: 1600, quality: 50 },
];

/** Returns a temporary copy at the lightest compression that fits the size limit. */
export async function compressPhoto(
  photos: Photos,
  uri: string
): Promise<ResizedPhoto> {
  for (const level of COMPRESSION_LEVELS) {
    const photo = await photos.resizePhoto(uri, level);
    if (photo.sizeBytes <= MAX_PHOTO_BYTES) {
      return photo;
    }
    await photos.deleteTemporaryPhoto(photo.uri);
  }
  throw new RangeError(
    `Photo exceeds MAX_PHOTO_BYTES=${MAX_PHOTO_BYTES} at every compression level`
  );
}
