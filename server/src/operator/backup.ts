import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Context } from '../context';
import { SetupError } from '../errors';

/** Copies the SQLite database as it is at one instant, even while a server writes to it. */
export async function backUp({ db, config }: Context, file: string): Promise<void> {
  if (config.databaseUrl) {
    throw new SetupError('Back PostgreSQL up with its own tool: pg_dump --format=custom --file=FILE "$DATABASE_URL"');
  }
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`);

  // It takes its real name only once it is whole and on the disk.
  const partial = `${file}.partial`;
  try {
    const handle = await open(partial, 'w', 0o600);
    try {
      await sql`vacuum into ${partial}`.execute(db);
      await handle.sync();
    } finally {
      await handle.close();
    }
    await rename(partial, file);
  } catch (cause) {
    await rm(partial, { force: true });
    throw new SetupError(`${file} could not be written: ${String(cause)}`, { cause });
  }
}
