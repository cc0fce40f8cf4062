import type { BinaryFile } from '../page/readerFiles';
import type { Reading } from '../types';

export type WorkerRequest = { kind: 'start'; files: Record<BinaryFile, string> } | { kind: 'read'; uri: string };

export type WorkerReply =
  { kind: 'progress'; share: number } | { kind: 'read'; reading: Reading } | { kind: 'failed'; message: string };
