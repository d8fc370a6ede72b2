import { NativeModules, Platform } from 'react-native';
import { sharing } from '../../src/services/native/sharing';

const { ReactNativeFs, RNShare } = NativeModules;
const RECEIPT = {
  fileName: 'Receipt #1.pdf',
  mediaType: 'application/pdf',
  base64: 'JVBERi0=',
};

test('text is shared as a message', async () => {
  await sharing.shareText('LN7K2M');
  expect(RNShare.open.mock.lastCall[0]).toMatchObject({ message: 'LN7K2M' });
});

test('a file is shared from the cache under its own name', async () => {
  await sharing.shareFile(RECEIPT);

  const url = 'file:///cache/shared-files/Receipt%20%231.pdf';
  expect(RNShare.open.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { urls: [url] },
      android: { url, type: 'application/pdf' },
    })
  );
  expect(ReactNativeFs.files.get('/cache/shared-files/Receipt #1.pdf')).toBe(
    RECEIPT.base64
  );
});

test('closing the sheet is not an error', async () => {
  RNShare.open.mockResolvedValue({ success: false, message: '' });
  await expect(sharing.shareText('LN7K2M')).resolves.toBeUndefined();
  await expect(sharing.shareFile(RECEIPT)).resolves.toBeUndefined();
});

test('a failure of the sheet rejects', async () => {
  RNShare.open.mockRejectedValue(new Error('activityError'));
  await expect(sharing.shareFile(RECEIPT)).rejects.toThrow('activityError');
});

test('deleteSharedFiles leaves no copy', async () => {
  await sharing.shareFile(RECEIPT);
  await sharing.deleteSharedFiles();
  expect(ReactNativeFs.files.size).toBe(0);
});

test('deleteSharedFiles succeeds when nothing was shared', async () => {
  await expect(sharing.deleteSharedFiles()).resolves.toBeUndefined();
});
