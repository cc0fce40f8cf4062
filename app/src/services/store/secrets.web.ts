import type { Secrets } from './platform';

/** A browser has no keychain. Each secret is sealed under its own key, which the page can use but never read. */
interface SealedSecret {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  sealed: ArrayBuffer;
}

const NAME = 'secrets';
let opened: Promise<IDBDatabase> | undefined;

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error('The secret store cannot be opened.', { cause: request.error }));
  });
}

async function transact<Result>(mode: IDBTransactionMode, act: (store: IDBObjectStore) => IDBRequest<Result>) {
  const transaction = (await (opened ??= openDatabase())).transaction(NAME, mode, { durability: 'strict' });
  const request = act(transaction.objectStore(NAME));
  return new Promise<Result>((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(new Error('The secret store failed.', { cause: transaction.error }));
  });
}

export const secrets: Secrets = {
  async get(name) {
    const secret = await transact('readonly', (store) => store.get(name) as IDBRequest<SealedSecret | undefined>);
    if (!secret) return null;
    const { key, iv, sealed } = secret;
    return new TextDecoder().decode(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, sealed));
  },

  async set(name, value) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(value));
    await transact('readwrite', (store) => store.put({ key, iv, sealed } satisfies SealedSecret, name));
  },

  remove: (name) => transact('readwrite', (store) => store.delete(name)),
};
