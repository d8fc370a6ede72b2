import {
  exists,
  moveFile,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import type { DraftFiles, UploadFile } from '../DraftFiles';
import {
  createPrivateDirectory,
  deleteIfExists,
  getDocumentPath,
  toFilePath,
  toFileUri,
} from './fileSystem';

const DRAFT_DIRECTORY = getDocumentPath('application-draft');
const DRAFT_PATH = `${DRAFT_DIRECTORY}/draft.json`;
const TEMPORARY_PATH = `${DRAFT_PATH}.tmp`;
const BACKUP_PATH = `${DRAFT_PATH}.bak`;

function getPhotoPath(photoId: string): string {
  return `${DRAFT_DIRECTORY}/${photoId}.jpg`;
}

/** `moveFile` alone rejects on iOS when `targetPath` exists. */
async function replaceFile(
  sourcePath: string,
  targetPath: string
): Promise<void> {
  await deleteIfExists(targetPath);
  await moveFile(sourcePath, targetPath);
}

async function readDraft(): Promise<string | null> {
  for (const path of [DRAFT_PATH, BACKUP_PATH]) {
    if (await exists(path)) {
      return readFile(path);
    }
  }
  return null;
}

/** The library has no atomic replace, so the backup covers the gap between the two moves. */
async function writeDraft(text: string): Promise<void> {
  await createPrivateDirectory(DRAFT_DIRECTORY);
  await deleteIfExists(TEMPORARY_PATH);
  await writeFile(TEMPORARY_PATH, text);
  if (await exists(DRAFT_PATH)) {
    await replaceFile(DRAFT_PATH, BACKUP_PATH);
  }
  await moveFile(TEMPORARY_PATH, DRAFT_PATH);
}

async function importPhoto(photoId: string, sourceUri: string): Promise<void> {
  await createPrivateDirectory(DRAFT_DIRECTORY);
  await replaceFile(toFilePath(sourceUri), getPhotoPath(photoId));
}

async function getPhotoUri(photoId: string): Promise<string | null> {
  const path = getPhotoPath(photoId);
  return (await exists(path)) ? toFileUri(path) : null;
}

async function getUploadFile(photoId: string): Promise<UploadFile | null> {
  const uri = await getPhotoUri(photoId);
  return uri === null
    ? null
    : { uri, name: `${photoId}.jpg`, type: 'image/jpeg' };
}

const mutex = new Mutex();

export const draftFiles: DraftFiles = {
  readDraft: () => mutex.runExclusive(readDraft),
  writeDraft: (text) => mutex.runExclusive(() => writeDraft(text)),
  importPhoto: (photoId, sourceUri) =>
    mutex.runExclusive(() => importPhoto(photoId, sourceUri)),
  getPhotoUri: (photoId) => mutex.runExclusive(() => getPhotoUri(photoId)),
  getUploadFile: (photoId) => mutex.runExclusive(() => getUploadFile(photoId)),
  deletePhoto: (photoId) =>
    mutex.runExclusive(() => deleteIfExists(getPhotoPath(photoId))),
  deleteAll: () => mutex.runExclusive(() => deleteIfExists(DRAFT_DIRECTORY)),
};
