export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface ResizeOptions {
  /** In pixels. A smaller photo is not enlarged. */
  maxEdge: number;
  /** JPEG quality, from 1 to 100. */
  quality: number;
}

export interface ResizedPhoto {
  uri: string;
  sizeBytes: number;
}

export interface Photos {
  /** Resolves to a temporary copy, which the caller deletes. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Writes an upright, temporary JPEG. Rejects if `uri` is not an image. */
  resizePhoto(uri: string, options: ResizeOptions): Promise<ResizedPhoto>;
  deleteTemporaryPhoto(uri: string): Promise<void>;
}
