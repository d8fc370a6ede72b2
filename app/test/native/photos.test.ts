import { NativeModules, Platform } from 'react-native';
import { photos } from '../../src/services/native/photos';

const { ImagePicker, ImageResizer, ReactNativeFs, RNPermissions } =
  NativeModules;
const PHOTO_URI = 'file:///cache/photo.jpg';

function setPickerResponse(response) {
  const sendResponse = (_options, callback) => callback(response);
  ImagePicker.launchCamera.mockImplementation(sendResponse);
  ImagePicker.launchImageLibrary.mockImplementation(sendResponse);
}

describe.each(['camera', 'gallery'])('the %s', (source) => {
  test.each([
    [{ assets: [{ uri: PHOTO_URI }] }, { status: 'picked', uri: PHOTO_URI }],
    [{ didCancel: true }, { status: 'cancelled' }],
    [{ errorCode: 'permission' }, { status: 'denied' }],
    [{ errorCode: 'camera_unavailable' }, { status: 'unavailable' }],
    [{ errorCode: 'others' }, { status: 'unavailable' }],
  ])('maps %j to %j', async (response, expected) => {
    setPickerResponse(response);
    expect(await photos.pickPhoto(source)).toEqual(expected);
  });
});

test('the gallery requests no permission', async () => {
  setPickerResponse({ didCancel: true });
  await photos.pickPhoto('gallery');
  expect(RNPermissions.request).not.toHaveBeenCalled();
});

test('the camera requests a permission on iOS only', async () => {
  setPickerResponse({ didCancel: true });
  await photos.pickPhoto('camera');
  expect(RNPermissions.request.mock.calls).toEqual(
    Platform.select({ ios: [['ios.permission.CAMERA']], android: [] })
  );
});

if (Platform.OS === 'ios') {
  test.each([
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('a camera permission of %s is %s', async (permission, status) => {
    RNPermissions.request.mockResolvedValue(permission);
    expect(await photos.pickPhoto('camera')).toEqual({ status });
    expect(ImagePicker.launchCamera).not.toHaveBeenCalled();
  });
}

test('a photo is scaled down to a JPEG without metadata', async () => {
  ImageResizer.createResizedImage.mockResolvedValue({
    uri: 'file:///cache/resized.jpg',
    size: 900_000,
  });

  const resized = await photos.resizePhoto(PHOTO_URI, {
    maxEdge: 2000,
    quality: 80,
  });

  expect(resized).toEqual({
    uri: 'file:///cache/resized.jpg',
    sizeBytes: 900_000,
  });
  const [
    uri,
    width,
    height,
    format,
    quality,
    mode,
    onlyScaleDown,
    ,
    ,
    keepMeta,
  ] = ImageResizer.createResizedImage.mock.lastCall;
  expect({
    uri,
    width,
    height,
    format,
    quality,
    mode,
    onlyScaleDown,
    keepMeta,
  }).toEqual({
    uri: PHOTO_URI,
    width: 2000,
    height: 2000,
    format: 'JPEG',
    quality: 80,
    mode: 'contain',
    onlyScaleDown: true,
    keepMeta: false,
  });
});

test('a temporary photo can be deleted twice', async () => {
  ReactNativeFs.files.set('/cache/photo.jpg', 'SlBFRw==');
  await photos.deleteTemporaryPhoto(PHOTO_URI);
  await photos.deleteTemporaryPhoto(PHOTO_URI);
  expect(ReactNativeFs.files.size).toBe(0);
});
