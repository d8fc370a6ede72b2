import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

export function getDocumentPath(name: string): string {
  return `${DocumentDirectoryPath}/${name}`;
}

export function getCachePath(name: string): string {
  return `${CachesDirectoryPath}/${name}`;
}

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}

/** Excludes the directory from iOS backups. The manifest turns Android's off. */
export function createPrivateDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** Deletes a file, or a directory with its contents. */
export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
