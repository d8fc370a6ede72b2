import { compressPhoto } from '../../src/components/apply/utils/compressPhoto';

function createPhotos(sizes) {
  const resizePhoto = jest.fn(async () => ({
    uri: 'oversized',
    sizeBytes: 9_000_000,
  }));
  sizes.forEach((sizeBytes, index) =>
    resizePhoto.mockResolvedValueOnce({ uri: `copy-${index}`, sizeBytes })
  );
  return { resizePhoto, deleteTemporaryPhoto: jest.fn() };
}

test('returns the first copy of 1.5 MB or less, and deletes the larger ones', async () => {
  const photos = createPhotos([1_500_001, 1_500_000]);
  await expect(compressPhoto(photos, 'original')).resolves.toMatchObject({
    uri: 'copy-1',
  });
  expect(photos.deleteTemporaryPhoto.mock.calls).toEqual([['copy-0']]);
});

test('rejects when no level is small enough', async () => {
  await expect(compressPhoto(createPhotos([]), 'original')).rejects.toThrow(
    RangeError
  );
});
