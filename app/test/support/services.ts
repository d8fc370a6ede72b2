import { InMemoryApi } from '@lunas/dev/inMemory';

export const EMAIL = 'borrower@example.com';

function createStorage() {
  const items = new Map([
    [
      'session',
      JSON.stringify({
        version: 1,
        state: { status: 'signedIn', email: EMAIL },
      }),
    ],
  ]);
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

function createDraftFiles() {
  const files = new Map();
  return {
    readDraft: async () => files.get('draft') ?? null,
    writeDraft: async (text) => files.set('draft', text),
    importPhoto: async (photoId, uri) => files.set(photoId, uri),
    getPhotoUri: async (photoId) => files.get(photoId) ?? null,
    getUploadFile: async (photoId) =>
      files.has(photoId) ? { uri: files.get(photoId) } : null,
    deletePhoto: async (photoId) => files.delete(photoId),
    deleteAll: async () => files.clear(),
  };
}

/** The services of an online phone on which a borrower is signed in. */
export function createTestServices() {
  return {
    api: new InMemoryApi(),
    storage: createStorage(),
    draftFiles: createDraftFiles(),
    network: { subscribeToConnection: () => () => {} },
    clipboard: { copyText: jest.fn() },
    sharing: {
      shareText: jest.fn(),
      shareFile: jest.fn(),
      deleteSharedFiles: jest.fn(),
    },
    photos: {
      pickPhoto: jest.fn(async () => ({
        status: 'picked',
        uri: 'file:///original.jpg',
      })),
      resizePhoto: jest.fn(async () => ({
        uri: 'file:///resized.jpg',
        sizeBytes: 900_000,
      })),
      deleteTemporaryPhoto: jest.fn(),
    },
    wallet: {
      provider: 'apple_pay',
      isAvailable: async () => true,
      requestToken: async () => 'token',
    },
    notifications: {
      getPermission: async () => 'granted',
      replaceReminders: jest.fn(async () => {}),
      clearReminders: jest.fn(),
      subscribeToPress: () => () => {},
    },
    device: {
      appVersion: '1.0.0',
      isCompromised: false,
      openAppSettings: jest.fn(),
    },
    crashReporter: { reportError: jest.fn() },
    DatePicker: () => null,
    Skeleton: () => null,
  };
}
