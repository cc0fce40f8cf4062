import type { Connection } from '../api';

export type SqlValue = string | number | Uint8Array | null;

export interface SqlDatabase {
  exec(script: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Databases {
  open(name: string): Promise<SqlDatabase>;
  /** Does nothing if there is no such database. */
  remove(name: string): Promise<void>;
}

export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Clock {
  now(): Date;
  /** Returns a function that cancels the task. */
  after(delayMs: number, task: () => void): () => void;
}

export interface Randomness {
  bytes(length: number): Uint8Array;
  id(): string;
}

/** All that the data layer needs of a device. Tests pass their own, and so run the same code in Node. */
export interface Platform {
  databases: Databases;
  secrets: Secrets;
  clock: Clock;
  random: Randomness;
  connection: Connection;
  /** Resolves once nothing else has the stores open. Calls `onWait` if it has to wait for that. */
  claimStores(onWait: () => void): Promise<void>;
}
