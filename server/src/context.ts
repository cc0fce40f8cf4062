import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Config } from './config';
import { openDatabase } from './database/open';
import type { Db } from './database/tables';
import { loadKeys } from './encryption/keys';
import { createSealer, type Sealer } from './encryption/sealer';

/** What queries need. Inside a transaction, `db` is the transaction: on SQLite the outer handle would wait for it. */
export interface Storage {
  db: Db;
  sealer: Sealer;
}

export interface Context extends Storage {
  config: Config;
}

export interface OpenContext extends Context {
  close: () => Promise<void>;
}

/** Opens and migrates the database, and checks the encryption key against it. */
export async function openContext(settings: Config): Promise<OpenContext> {
  const dataDir = settings.throwAwayData ? await mkdtemp(join(tmpdir(), 'ingredient-scanner-')) : settings.dataDir;
  const config = { ...settings, dataDir };
  if (!config.databaseUrl || !config.encryptionKey) await mkdir(dataDir, { recursive: true, mode: 0o700 });

  const db = await openDatabase(config);
  const close = async () => {
    await db.destroy();
    if (config.throwAwayData) await rm(dataDir, { recursive: true, force: true });
  };
  try {
    // Under SQLite's write lock, two first starts cannot both make the key file.
    const keys = await db.transaction().execute((transaction) => loadKeys(transaction, config));
    return { config, db, sealer: createSealer(keys), close };
  } catch (error) {
    await close();
    throw error;
  }
}
