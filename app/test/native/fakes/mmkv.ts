/** The stores on disk, by id. */
export const stores = new Map();

export function resetStores() {
  stores.clear();
}

export function existsMMKV(id) {
  return stores.has(id);
}

export function deleteMMKV(id) {
  return stores.delete(id);
}

export function createMMKV({ id, encryptionKey, encryptionType }) {
  if (!stores.has(id)) {
    stores.set(id, { encryptionKey, encryptionType, values: new Map() });
  }
  const store = stores.get(id);
  if (store.encryptionKey !== encryptionKey) {
    throw new Error(`Store id=${id} was written with another encryptionKey`);
  }
  return {
    getString: (key) => store.values.get(key),
    set: (key, value) => store.values.set(key, value),
    remove: (key) => store.values.delete(key),
  };
}
