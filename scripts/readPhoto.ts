import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import { build } from 'esbuild';
import type * as Shrinking from '../app/src/services/photos/shrinkPhoto.web';
import type * as Reading from '../app/src/services/textReader/reader.web';
import { chromiumOptions } from './chromium';
import { copyReaderAssets } from './readerAssets';

declare const app: typeof Shrinking & typeof Reading;

/** A page that holds the app's own reader. It is opened as a file, as it is on a phone. */
async function writePage(folder: string): Promise<string> {
  await copyReaderAssets(folder);
  await build({
    stdin: {
      contents: `export * from './photos/shrinkPhoto.web'; export * from './textReader/reader.web';`,
      resolveDir: join(import.meta.dirname, '../app/src/services'),
    },
    bundle: true,
    globalName: 'app',
    define: { 'process.env.EXPO_BASE_URL': '"./"' },
    outfile: join(folder, 'app.js'),
  });
  const page = join(folder, 'index.html');
  await writeFile(page, '<!doctype html><meta charset="utf-8"><script src="app.js"></script>');
  return pathToFileURL(page).href;
}

async function readOne(page: Page, file: string) {
  const base64 = await readFile(resolve(process.env.INIT_CWD ?? '', file), 'base64');
  const reading = await page.evaluate(async (uri) => {
    const photo = await app.shrinkPhoto(uri).catch(() => undefined);
    return photo && app.readText(photo);
  }, `data:application/octet-stream;base64,${base64}`);
  if (!reading) throw new Error('This file is not an image.');
  return reading;
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s read-photo -- FILE...');
  process.exit(2);
}

const folder = await mkdtemp(join(tmpdir(), 'read-photo-'));
try {
  const address = await writePage(folder);
  const browser = await chromium.launch(chromiumOptions);
  const page = await browser.newPage();
  await page.goto(address);
  for (const file of files) {
    const started = performance.now();
    try {
      const reading = await readOne(page, file);
      console.log(JSON.stringify({ file, ...reading, milliseconds: Math.round(performance.now() - started) }));
    } catch (error) {
      console.error(`${file}: ${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    }
  }
  await browser.close();
} finally {
  await rm(folder, { recursive: true });
}
