import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { User } from '@scanner/core/model';
import { createCipher, KEY_BYTES } from './cipher';
import type { Platform } from './platform';
import { RowStore } from './rowStore';

interface Entry {
  userId: string;
  key: string;
  /** Rises when the store is damaged. The generation before it is the one set aside. */
  generation: number;
  /** The store has held data, so finding it empty means that it was lost. */
  used: boolean;
}

const databaseName = (userId: string, generation: number) => `${userId}-${generation}.db`;

/** Keeps the key of one user's store in the secret store, and the store's files in step with it. */
export class Keyring {
  private constructor(
    private readonly platform: Platform,
    private readonly secretName: string,
    private entry: Entry,
  ) {}

  /** Filed by address: a new user id under a known address means that the old account was deleted, so it is erased. */
  static async of(user: User, platform: Platform): Promise<Keyring> {
    const secretName = `store.${bytesToHex(sha256(utf8ToBytes(user.email)))}`;
    const saved = await platform.secrets.get(secretName);
    if (saved) {
      const known = new Keyring(platform, secretName, JSON.parse(saved) as Entry);
      if (known.entry.userId === user.id) return known;
      await known.erase();
    }
    const key = bytesToHex(platform.random.bytes(KEY_BYTES));
    const keyring = new Keyring(platform, secretName, { userId: user.id, key, generation: 0, used: false });
    await keyring.save({});
    return keyring;
  }

  get used(): boolean {
    return this.entry.used;
  }

  async markUsed(): Promise<void> {
    if (!this.used) await this.save({ used: true });
  }

  openStore(): Promise<RowStore> {
    return this.open(this.entry.generation);
  }

  /** Sets the store aside for a new one, which `fill` writes before it takes over. */
  async replaceStore(fill: (store: RowStore) => Promise<void>): Promise<void> {
    const generation = this.entry.generation + 1;
    await this.eraseSetAside();
    await this.remove(generation);
    const store = await this.open(generation);
    try {
      await fill(store);
    } finally {
      await store.close();
    }
    await this.save({ generation });
  }

  async eraseSetAside(): Promise<void> {
    if (this.entry.generation > 0) await this.remove(this.entry.generation - 1);
  }

  /** The store must be closed. */
  async erase(): Promise<void> {
    await this.eraseSetAside();
    await this.remove(this.entry.generation);
    await this.platform.secrets.remove(this.secretName);
  }

  private async open(generation: number): Promise<RowStore> {
    const database = await this.platform.databases.open(databaseName(this.entry.userId, generation));
    return new RowStore(database, createCipher(hexToBytes(this.entry.key), this.platform.random));
  }

  private remove(generation: number): Promise<void> {
    return this.platform.databases.remove(databaseName(this.entry.userId, generation));
  }

  private async save(change: Partial<Entry>): Promise<void> {
    const entry = { ...this.entry, ...change };
    await this.platform.secrets.set(this.secretName, JSON.stringify(entry));
    this.entry = entry;
  }
}
