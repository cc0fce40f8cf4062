import type { WorkerReply, WorkerRequest } from '../engine/messages';
import type { Reading, ReadOptions, ReadText } from '../types';
import { loadReaderFiles } from './readerFiles';

/** Long enough for the next photo of the same jar. After that the engine's memory goes back. */
const KEEP_WARM_MS = 60_000;

let idle: { worker: Worker; timer: ReturnType<typeof setTimeout> } | undefined;

const send = (worker: Worker, request: WorkerRequest) => worker.postMessage(request);

async function startWorker(): Promise<Worker> {
  const { worker: source, ...files } = await loadReaderFiles(process.env.EXPO_BASE_URL ?? '');
  const worker = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
  send(worker, { kind: 'start', files });
  return worker;
}

function takeIdleWorker(): Worker | undefined {
  const taken = idle;
  idle = undefined;
  clearTimeout(taken?.timer);
  return taken?.worker;
}

function keepWarm(worker: Worker): void {
  takeIdleWorker()?.terminate();
  idle = { worker, timer: setTimeout(() => takeIdleWorker()?.terminate(), KEEP_WARM_MS) };
}

function ask(worker: Worker, uri: string, { signal, onProgress }: ReadOptions): Promise<Reading> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => reject(new Error('The reading was cancelled.')));
    worker.onerror = ({ message }) => reject(new Error(message));
    worker.onmessage = ({ data: reply }: MessageEvent<WorkerReply>) => {
      if (reply.kind === 'progress') onProgress?.(reply.share);
      else if (reply.kind === 'read') resolve(reply.reading);
      else reject(new Error(reply.message));
    };
    send(worker, { kind: 'read', uri });
  });
}

/** Runs in a browser page. The engine has a thread of its own, which ends when a reading is cancelled or fails. */
export const readInWorker: ReadText = async (uri, options = {}) => {
  const worker = takeIdleWorker() ?? (await startWorker());
  try {
    const reading = await ask(worker, uri, options);
    keepWarm(worker);
    return reading;
  } catch (error) {
    worker.terminate();
    throw error;
  }
};
