import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function administerPostgres(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export interface TestStorage {
  /** Give it to several servers to have them share one database. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove: () => Promise<void>;
}

/** An empty data folder, and with TEST_DATABASE_URL an empty PostgreSQL database too. */
export async function createTestStorage(): Promise<TestStorage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'scanner-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) return { env: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administerPostgres(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await administerPostgres(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

/** The settings of an empty database that lasts as long as the running test. */
export async function storageForTest(): Promise<TestStorage['env']> {
  const { env, remove } = await createTestStorage();
  onTestFinished(remove);
  return env;
}
