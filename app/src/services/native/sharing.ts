import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../Services';
import {
  createPrivateDirectory,
  deleteIfExists,
  getCachePath,
  toFileUri,
} from './fileSystem';

// On Android, the library can share private files only from the cache directory.
const SHARE_DIRECTORY = getCachePath('shared-files');

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // The file outlives the sheet, because the receiving app may read it later.
  async shareFile({ fileName, mediaType, base64 }) {
    const path = `${SHARE_DIRECTORY}/${fileName}`;
    await createPrivateDirectory(SHARE_DIRECTORY);
    await writeFile(path, base64, 'base64');
    await Share.open({
      url: toFileUri(path),
      type: mediaType,
      failOnCancel: false,
    });
  },

  deleteSharedFiles() {
    return deleteIfExists(SHARE_DIRECTORY);
  },
};
