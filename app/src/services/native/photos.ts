import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';
import type { PhotoPickResult, Photos } from '../Photos';
import { deleteIfExists, toFilePath } from './fileSystem';

function toPickResult(response: ImagePickerResponse): PhotoPickResult {
  const uri = response.assets?.[0]?.uri;
  if (uri) {
    return { status: 'picked', uri };
  }
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  return {
    status: response.errorCode === 'permission' ? 'denied' : 'unavailable',
  };
}

async function takePhoto(): Promise<PhotoPickResult> {
  // Without the permission, iOS opens a black viewfinder and reports no error.
  // Android delegates to the camera app, which needs no permission from this one.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission !== RESULTS.GRANTED) {
      return {
        status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
      };
    }
  }
  return toPickResult(
    await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
  );
}

/** The system photo picker needs no permission on either platform. */
async function choosePhoto(): Promise<PhotoPickResult> {
  return toPickResult(
    await launchImageLibrary({
      mediaType: 'photo',
      // Converting a HEIC here would leave a second copy in Android's cache.
      assetRepresentationMode: 'current',
    })
  );
}

export const photos: Photos = {
  pickPhoto(source) {
    return source === 'camera' ? takePhoto() : choosePhoto();
  },

  async resizePhoto(uri, { maxEdge, quality }) {
    const resized = await ImageResizer.createResizedImage(
      uri,
      maxEdge,
      maxEdge,
      'JPEG',
      quality,
      0, // rotation, on top of the EXIF orientation
      null, // outputPath: the cache directory
      false, // keepMeta
      { mode: 'contain', onlyScaleDown: true }
    );
    return { uri: resized.uri, sizeBytes: resized.size };
  },

  deleteTemporaryPhoto(uri) {
    return deleteIfExists(toFilePath(uri));
  },
};
