export { readText, TextReaderHost } from './reader';
export { CONFIDENT } from './types';
export type { Reading } from './types';
