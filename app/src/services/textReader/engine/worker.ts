// The entry of the reader's thread. scripts/readerAssets.ts bundles it, so nothing in the app imports this folder's code.
import { env, InferenceSession } from 'onnxruntime-web/wasm';
import type { BinaryFile } from '../page/readerFiles';
import { createLetterReader } from './letterReader';
import { createLineFinder } from './lineFinder';
import type { WorkerReply, WorkerRequest } from './messages';
import { readPhoto, type Models } from './readPhoto';
import { createWordReader } from './wordReader';

function decodeBase64(base64: string): Blob {
  const text = atob(base64);
  // Many times quicker than `Uint8Array.from` on megabytes.
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return new Blob([bytes]);
}

async function loadModels(files: Record<BinaryFile, string>): Promise<Models> {
  const open = (name: BinaryFile) =>
    new Response(decodeBase64(files[name]).stream().pipeThrough(new DecompressionStream('gzip')));
  const bytes = async (name: BinaryFile) => new Uint8Array(await open(name).arrayBuffer());

  env.wasm.wasmBinary = await bytes('onnxRuntime');
  // More threads need shared memory, which a `file:` page never has.
  env.wasm.numThreads = 1;
  env.logLevel = 'error';
  return {
    findLines: createLineFinder(await InferenceSession.create(await bytes('lineFinder'))),
    readLetters: createLetterReader(
      await InferenceSession.create(await bytes('letterReader')),
      await open('alphabet').text(),
    ),
    readWords: await createWordReader(await bytes('tesseract'), bytes),
  };
}

const reply = (message: WorkerReply) => postMessage(message);

let models: Promise<Models>;

onmessage = async ({ data: request }: MessageEvent<WorkerRequest>) => {
  if (request.kind === 'start') {
    models = loadModels(request.files);
    return;
  }
  try {
    const photo = await createImageBitmap(decodeBase64(request.uri.slice(request.uri.indexOf(',') + 1)));
    const reading = await readPhoto(photo, await models, (share) => reply({ kind: 'progress', share }));
    reply({ kind: 'read', reading });
  } catch (error) {
    reply({ kind: 'failed', message: String(error) });
  }
};
