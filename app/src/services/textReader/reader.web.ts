export { readInWorker as readText } from './page/readInWorker';

/** In a browser the app's own page runs the engine. */
export const TextReaderHost = (): null => null;
