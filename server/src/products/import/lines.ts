import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

/** The provider's largest records are under a megabyte. */
export const LONGEST_LINE_BYTES = 8 * 1024 * 1024;
const CHUNK_BYTES = 256 * 1024;
const NEWLINE = 0x0a;

async function isGzipped(file: string): Promise<boolean> {
  const handle = await open(file);
  const { buffer } = await handle.read(Buffer.alloc(2), 0, 2, 0).finally(() => handle.close());
  return buffer.toString('hex') === '1f8b';
}

/**
 * Streams the trimmed lines of a plain or gzipped file. A line past the limit is never held in memory, as it would be
 * by `node:readline`, and comes as `undefined`.
 */
export async function* readLines(
  file: string,
  onProgress?: (fileBytesRead: number) => void,
): AsyncGenerator<string | undefined> {
  const gzipped = await isGzipped(file);
  const source = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  // A failure on either side reaches the loop below.
  const bytes: Readable = gzipped ? pipeline(source, createGunzip({ chunkSize: CHUNK_BYTES }), () => {}) : source;

  let parts: Buffer[] = [];
  let length = 0;
  const hold = (part: Buffer) => {
    length += part.length;
    if (length <= LONGEST_LINE_BYTES) parts.push(part);
  };
  const takeLine = () => {
    const line = length > LONGEST_LINE_BYTES ? undefined : parts.length === 1 ? parts[0] : Buffer.concat(parts);
    parts = [];
    length = 0;
    // Trimming also drops a byte-order mark and the CR of a CRLF.
    return line?.toString().trim();
  };

  for await (const chunk of bytes as AsyncIterable<Buffer>) {
    let start = 0;
    for (let end = chunk.indexOf(NEWLINE); end >= 0; end = chunk.indexOf(NEWLINE, start)) {
      hold(chunk.subarray(start, end));
      yield takeLine();
      start = end + 1;
    }
    hold(chunk.subarray(start));
    onProgress?.(source.bytesRead);
  }
  yield takeLine();
}
