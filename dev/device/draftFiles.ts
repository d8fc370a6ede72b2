import type { DraftFiles } from '@lunas/app';

const DRAFT_KEY = 'draftFile';
const CACHE_NAME = 'draftPhotos';

async function readPhoto(photoId: string): Promise<Blob | null> {
  const response = await caches.match(`/${photoId}`, { cacheName: CACHE_NAME });
  return response?.blob() ?? null;
}

export const draftFiles: DraftFiles = {
  readDraft: async () => localStorage.getItem(DRAFT_KEY),
  writeDraft: async (text) => localStorage.setItem(DRAFT_KEY, text),
  async importPhoto(photoId, sourceUri) {
    const photo = await (await fetch(sourceUri)).blob();
    await (
      await caches.open(CACHE_NAME)
    ).put(`/${photoId}`, new Response(photo));
  },
  async getPhotoUri(photoId) {
    const photo = await readPhoto(photoId);
    return photo && URL.createObjectURL(photo);
  },
  getUploadFile: readPhoto,
  async deletePhoto(photoId) {
    await (await caches.open(CACHE_NAME)).delete(`/${photoId}`);
  },
  async deleteAll() {
    localStorage.removeItem(DRAFT_KEY);
    await caches.delete(CACHE_NAME);
  },
};
