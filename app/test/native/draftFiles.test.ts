import { NativeModules } from 'react-native';
import { draftFiles } from '../../src/services/native/draftFiles';

const { ReactNativeFs } = NativeModules;

describe('the draft', () => {
  test('is null before the first write', async () => {
    expect(await draftFiles.readDraft()).toBeNull();
  });

  test('keeps text in any script', async () => {
    await draftFiles.writeDraft('装修 வீடு 🏠');
    expect(await draftFiles.readDraft()).toBe('装修 வீடு 🏠');
  });

  test('holds the last of several concurrent writes', async () => {
    await Promise.all(['1', '2', '3'].map(draftFiles.writeDraft));
    expect(await draftFiles.readDraft()).toBe('3');
  });

  test('stays deleted when a write was still running', async () => {
    await Promise.all([draftFiles.writeDraft('old'), draftFiles.deleteAll()]);
    expect(await draftFiles.readDraft()).toBeNull();
  });

  test('survives a write that stops part way through the file', async () => {
    await draftFiles.writeDraft('old');
    ReactNativeFs.writeFile.mockImplementationOnce(async (path, base64) => {
      ReactNativeFs.files.set(path, base64.slice(0, 4));
      throw new Error('ENOSPC');
    });

    await expect(draftFiles.writeDraft('new text')).rejects.toThrow('ENOSPC');

    expect(await draftFiles.readDraft()).toBe('old');
  });

  test('survives a write that stops between its two moves', async () => {
    await draftFiles.writeDraft('old');
    ReactNativeFs.moveFile
      .mockImplementationOnce(ReactNativeFs.moveFile.getMockImplementation())
      .mockRejectedValueOnce(new Error('EIO'));

    await expect(draftFiles.writeDraft('new')).rejects.toThrow('EIO');

    expect(await draftFiles.readDraft()).toBe('old');
  });
});

describe('an imported photo', () => {
  beforeEach(async () => {
    ReactNativeFs.files.set('/cache/resized photo.jpg', 'SlBFRw==');
    await draftFiles.importPhoto(
      'photo-1',
      'file:///cache/resized%20photo.jpg'
    );
  });

  test('leaves no temporary copy', () => {
    expect([...ReactNativeFs.files.keys()]).toEqual([
      '/documents/application-draft/photo-1.jpg',
    ]);
  });

  test('is excluded from backups', () => {
    expect(
      ReactNativeFs.directories.get('/documents/application-draft')
    ).toEqual({ NSURLIsExcludedFromBackupKey: true });
  });

  test('is uploaded as a JPEG file part', async () => {
    expect(await draftFiles.getUploadFile('photo-1')).toEqual({
      uri: 'file:///documents/application-draft/photo-1.jpg',
      name: 'photo-1.jpg',
      type: 'image/jpeg',
    });
  });

  test('is null once its file is missing', async () => {
    ReactNativeFs.files.clear();
    expect(await draftFiles.getPhotoUri('photo-1')).toBeNull();
    expect(await draftFiles.getUploadFile('photo-1')).toBeNull();
  });

  test('can be deleted twice', async () => {
    await draftFiles.deletePhoto('photo-1');
    await draftFiles.deletePhoto('photo-1');
    expect(ReactNativeFs.files.size).toBe(0);
  });

  test('is deleted with the draft and its backup', async () => {
    await draftFiles.writeDraft('old');
    await draftFiles.writeDraft('new');
    await draftFiles.deleteAll();
    expect(ReactNativeFs.files.size).toBe(0);
  });
});
