import { UNKNOWN_DATE, type Category } from '@scanner/core/model';
import type { Db } from '../../database/tables';
import { saveRecords, shelve, type SaveCounts, type ShelvedRecord } from '../saveRecords';
import { dateInFileName, ExportDate } from './exportDate';
import { readLines } from './lines';
import { parseLine, type SkipCause } from './parseLine';

export interface ImportOptions {
  category?: Category;
  /** When the provider wrote the file, if the operator knows. */
  exportedAt?: string;
  signal?: AbortSignal;
  onProgress?: (fileBytesRead: number) => void;
}

export interface ImportReport extends SaveCounts {
  skipped: Partial<Record<SkipCause, { lines: number; firstLine: number }>>;
  /** Records of which nothing says when they left the provider. */
  undated: number;
  ending: { kind: 'finished' } | { kind: 'stopped' } | { kind: 'unreadable'; cause: string };
}

/** A larger batch rewrites fewer index pages, but on SQLite the server's own writes wait while it is saved. */
const BATCH_RECORDS = 4_000;
const BATCH_CHARACTERS = 100_000_000;

/** What `node:fs` and `node:zlib` throw, as opposed to the database. */
const isReadError = (error: unknown): error is Error =>
  error instanceof Error &&
  'code' in error &&
  (String(error.code).startsWith('Z_') || ('syscall' in error && 'path' in error));

/** Streams a file into the catalogue. Every batch stands by itself, so it is safe to stop and to run again. */
export async function importFile(db: Db, file: string, options: ImportOptions = {}): Promise<ImportReport> {
  const report: ImportReport = {
    added: 0,
    updated: 0,
    older: 0,
    undated: 0,
    skipped: {},
    ending: { kind: 'finished' },
  };
  const exportDate = new ExportDate(options.exportedAt ?? dateInFileName(file));
  let batch: ShelvedRecord[] = [];
  let batchCharacters = 0;

  async function saveBatch() {
    for (const { product } of batch) {
      product.fetchedAt = exportDate.of(product.lastModifiedAt);
      if (product.fetchedAt === UNKNOWN_DATE) report.undated += 1;
    }
    const counts = await saveRecords(db, batch);
    for (const outcome of ['added', 'updated', 'older'] as const) report[outcome] += counts[outcome];
    batch = [];
    batchCharacters = 0;
  }

  let lineNumber = 0;
  try {
    for await (const line of readLines(file, options.onProgress)) {
      if (options.signal?.aborted) {
        report.ending = { kind: 'stopped' };
        break;
      }
      lineNumber += 1;
      if (line === '') continue;
      const parsed = parseLine(line, options.category);
      if (parsed.kind === 'skipped') {
        (report.skipped[parsed.cause] ??= { lines: 0, firstLine: lineNumber }).lines += 1;
        continue;
      }
      exportDate.noteEdit(parsed.record.product.lastModifiedAt);
      batch.push(shelve(parsed.record));
      batchCharacters += line?.length ?? 0;
      if (batch.length >= BATCH_RECORDS || batchCharacters >= BATCH_CHARACTERS) await saveBatch();
    }
  } catch (error) {
    if (!isReadError(error)) throw error;
    report.ending = { kind: 'unreadable', cause: error.message };
  }
  await saveBatch();
  return report;
}
