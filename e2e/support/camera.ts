import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { BrowserContext, Page } from '@playwright/test';
import { prepareZXingModule, writeBarcode, type WriterOptions } from 'zxing-wasm/writer';

const wasmBinary = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBinary).buffer } });

declare global {
  interface Window {
    showToCamera(picture?: string): Promise<void>;
  }
}

/** Replaces the lens alone: the video comes from a canvas, and the app's own decoder has to read it. */
export const installCamera = (context: BrowserContext) =>
  context.addInitScript(() => {
    let shown: HTMLImageElement | undefined;
    window.showToCamera = async (picture) => {
      const image = picture ? Object.assign(new Image(), { src: picture }) : undefined;
      await image?.decode();
      shown = image;
    };
    if (!navigator.mediaDevices) return;
    navigator.mediaDevices.getUserMedia = async () => {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
      const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 720 });
      const pen = canvas.getContext('2d')!;
      const stream = canvas.captureStream();
      let frame = 0;
      const frames = setInterval(() => {
        if (!stream.active) return clearInterval(frames);
        // Bars need a light margin, as they have on a pack.
        pen.fillStyle = shown ? '#ffffff' : '#5b5048';
        pen.fillRect(0, 0, 720, 720);
        if (!shown) return;
        // A hand is never still, and a decoder that misses one frame gets the next.
        const scale = Math.min(1 + (frame++ % 7) * 0.15, 720 / shown.width, 720 / shown.height);
        const [width, height] = [shown.width * scale, shown.height * scale];
        pen.drawImage(shown, (720 - width) >> 1, (720 - height) >> 1, width, height);
      }, 100);
      return stream;
    };
  });

export const showPicture = (page: Page, picture: Buffer) =>
  page.evaluate((uri) => window.showToCamera(uri), `data:image/png;base64,${picture.toString('base64')}`);

export async function showBarcode(page: Page, text: string, format: WriterOptions['format'] = 'EAN13') {
  const { image } = await writeBarcode(text, { format, scale: format === 'EAN13' ? 2 : 6 });
  await showPicture(page, Buffer.from(await image!.arrayBuffer()));
}

export const showNothing = (page: Page) => page.evaluate(() => window.showToCamera());
