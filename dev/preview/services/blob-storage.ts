// Persists the preview's database and files across reloads, as a phone's disk does.
const STORE_NAME = 'blobs';

const connection = new Promise<IDBDatabase>((resolve, reject) => {
  const request = indexedDB.open('ruckcall');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(new Error('indexedDB.open failed', { cause: request.error }));
});

async function runRequest<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const transaction = (await connection).transaction(STORE_NAME, 'readwrite');
  const request = createRequest(transaction.objectStore(STORE_NAME));
  transaction.commit();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () =>
      reject(new Error('IndexedDB transaction aborted', { cause: transaction.error }));
  });
}

export function readBytes(key: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  return runRequest((store) => store.get(key) as IDBRequest<Uint8Array<ArrayBuffer> | undefined>);
}

export async function writeBytes(key: string, bytes: Uint8Array): Promise<void> {
  await runRequest((store) => store.put(bytes, key));
}

export function deleteByPrefix(keyPrefix: string): Promise<void> {
  return runRequest((store) => store.delete(IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`)));
}
