/** A value that `FormData.append` sends as a file. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

/**
 * The application draft and its photos, in the app's private storage. Photos
 * go by id, because the storage path changes when iOS updates the app.
 * Operations take effect in the order called.
 */
export interface DraftFiles {
  readDraft(): Promise<string | null>;
  /** If the app is killed part way, the old or the new text survives whole. */
  writeDraft(text: string): Promise<void>;
  /** Moves the temporary JPEG at `sourceUri` into storage. */
  importPhoto(photoId: string, sourceUri: string): Promise<void>;
  /** Resolves to null when the file is missing. */
  getPhotoUri(photoId: string): Promise<string | null>;
  /** Resolves to null when the file is missing. */
  getUploadFile(photoId: string): Promise<UploadFile | null>;
  deletePhoto(photoId: string): Promise<void>;
  deleteAll(): Promise<void>;
}
