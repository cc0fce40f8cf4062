import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Databases, Secrets } from '../../src/services/store/platform';

/** What a device keeps between runs of the app: its databases, in a folder or in memory, and its secrets. */
export class Disk {
  secrets = new Map<string, string>();
  /** Sees each statement before it runs, and may throw. */
  onStatement?: (sql: string, params: unknown[]) => void;
  private readonly inMemory = new Map<string, Sqlite.Database>();
  private readonly handles = new Set<Sqlite.Database>();
  private run = 0;

  constructor(readonly folder?: string) {}

  get names(): string[] {
    return this.folder ? readdirSync(this.folder).filter((name) => name.endsWith('.db')) : [...this.inMemory.keys()];
  }

  /** Every byte in the folder, journals included. */
  get bytes(): Buffer {
    return Buffer.concat(readdirSync(this.folder!).map((name) => readFileSync(join(this.folder!, name))));
  }

  /** Works on a database behind the app's back. */
  tamper<Result>(act: (database: Sqlite.Database) => Result, name = this.names.toSorted().at(-1)!): Result {
    const database = this.connect(name);
    try {
      return act(database);
    } finally {
      this.disconnect(database);
    }
  }

  /** Kills the running app: an open transaction is lost, and nothing that it does later reaches the disk. */
  cutPower(): void {
    this.run += 1;
    for (const database of this.handles) this.disconnect(database);
  }

  /** The disk as one run of the app sees it. */
  mount(): { databases: Databases; secrets: Secrets } {
    const { run } = this;
    const whileOn = async <Result>(act: () => Result): Promise<Result> => {
      if (run !== this.run) throw new Error('The app was killed.');
      return act();
    };
    const statement = <Result>(sql: string, params: unknown[], act: () => Result) =>
      whileOn(() => {
        this.onStatement?.(sql, params);
        return act();
      });

    return {
      secrets: {
        get: (name) => whileOn(() => this.secrets.get(name) ?? null),
        set: (name, value) => whileOn(() => void this.secrets.set(name, value)),
        remove: (name) => whileOn(() => void this.secrets.delete(name)),
      },
      databases: {
        open: (name) =>
          whileOn(() => {
            const database = this.connect(name);
            return {
              exec: (sql) => statement(sql, [], () => void database.exec(sql)),
              run: (sql, params) => statement(sql, params, () => void database.prepare(sql).run(params)),
              all: (sql, params) => statement(sql, params, () => database.prepare(sql).all(params) as any[]),
              close: () => whileOn(() => this.disconnect(database)),
            };
          }),
        remove: (name) => whileOn(() => this.remove(name)),
      },
    };
  }

  remove(name: string): void {
    this.inMemory.get(name)?.close();
    this.inMemory.delete(name);
    if (this.folder && existsSync(join(this.folder, name))) rmSync(join(this.folder, name));
  }

  private connect(name: string): Sqlite.Database {
    const database = this.inMemory.get(name) ?? new Sqlite(this.folder ? join(this.folder, name) : ':memory:');
    if (!this.folder) this.inMemory.set(name, database);
    this.handles.add(database);
    return database;
  }

  private disconnect(database: Sqlite.Database): void {
    this.handles.delete(database);
    if (this.folder) database.close();
    else if (database.open && database.inTransaction) database.exec('ROLLBACK');
  }
}
