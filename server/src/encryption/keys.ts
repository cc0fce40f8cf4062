import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config';
import type { Db } from '../database/tables';
import { SetupError } from '../errors';
import { keyIdOf, type Keys } from './sealer';

export const newKey = (): string => randomBytes(32).toString('base64');

export const keyFile = (dataDir: string): string => join(dataDir, 'encryption.key');

/** Outside production the key may live in a file. One is made only for a database that has never had a key. */
function readKeyFile(dataDir: string, isNewDatabase: boolean): Buffer {
  const file = keyFile(dataDir);
  if (!existsSync(file)) {
    if (!isNewDatabase) {
      throw new SetupError(
        `The database is encrypted, but its key is missing. Set ENCRYPTION_KEY, or restore ${file}. Nothing was changed.`,
      );
    }
    writeFileSync(file, `${newKey()}\n`, { mode: 0o600, flag: 'wx', flush: true });
  }
  return Buffer.from(readFileSync(file, 'utf8'), 'base64');
}

/** Finds the keys, and refuses any set that could not open all that the database holds. */
export async function loadKeys(db: Db, config: Config): Promise<Keys> {
  const needed = await db.selectFrom('encryption_keys').select('id').execute();
  const current = config.encryptionKey ?? readKeyFile(config.dataDir, needed.length === 0);
  const previous = config.previousEncryptionKey;

  const heldIds = [current, previous ?? current].map(keyIdOf);
  const missing = needed.find(({ id }) => !heldIds.includes(id));
  if (missing) {
    const source = config.encryptionKey ? 'ENCRYPTION_KEY' : keyFile(config.dataDir);
    throw new SetupError(
      `Wrong encryption key: the database needs the key with id ${missing.id}, but ${source} has id ${keyIdOf(current)}. ` +
        'While changing keys, give the old one as PREVIOUS_ENCRYPTION_KEY. Nothing was changed.',
    );
  }

  await db
    .insertInto('encryption_keys')
    .values({ id: keyIdOf(current) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { current, previous };
}
