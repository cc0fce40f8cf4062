import type { Page } from '@playwright/test';
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import {
  badge,
  button,
  CHILD,
  expect,
  field,
  goBack,
  heading,
  openTab,
  PARENT,
  signIn,
  test,
  text,
  typeBarcode,
} from './support';

const CREAM = 'Ingredients: Aqua, Glycerin, Cetearyl Alcohol, Dimethicone, Retinol, Tocopherol, Xanthan Gum, Parfum.';
const BAR = 'Ingredients: rolled oats, glucose syrup, roasted peanuts, sunflower oil, honey, salt.';
const READING = { timeout: 60_000 };

interface Look {
  width?: number;
  height?: number;
  degrees?: number;
  paper?: string;
  ink?: string;
  /** How far the ends of a line rise, as on a jar, in line heights. */
  bend?: number;
}

/** Draws a label and gives it as a JPEG file. */
async function photoOf(page: Page, words: string, look: Look = {}) {
  const base64 = await page.evaluate(
    ({ words, width = 1000, height = 750, degrees = 2, paper = '#f3ecdc', ink = '#222', bend = 0 }) => {
      const flat = new OffscreenCanvas(1000, 600).getContext('2d')!;
      Object.assign(flat, { font: '40px DejaVu Sans, sans-serif', fillStyle: ink });
      words.match(/\S.{0,38}(?=\s|$)/g)?.forEach((line, row) => flat.fillText(line, 60, 240 + 52 * row));

      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const photo = canvas.getContext('2d')!;
      photo.fillStyle = paper;
      photo.fillRect(0, 0, width, height);
      const bent = new OffscreenCanvas(1000, 600).getContext('2d')!;
      for (let x = 0; x < 1000; x += 1) {
        bent.drawImage(flat.canvas, x, 0, 1, 600, x, -52 * bend * (x / 500 - 1) ** 2, 1, 600);
      }
      const scale = Math.max(width, height) / 1000;
      photo.setTransform(
        new DOMMatrix()
          .translate(width / 2, height / 2)
          .rotate(degrees)
          .scale(scale),
      );
      photo.drawImage(bent.canvas, -500, -300);
      return canvas.toDataURL('image/jpeg', 0.85).split(',')[1]!;
    },
    { words, ...look },
  );
  return { name: 'label.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

async function give(page: Page, file: Awaited<ReturnType<typeof photoOf>> | [], action = 'Choose a photo') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, action).click();
  await (await chooser).setFiles(file);
}

const list = (page: Page) => field(page, 'Ingredient list');
const check = (page: Page) => button(page, 'Check ingredients');
const openLabel = (page: Page) => button(page, 'Photograph ingredients').click();

test('a photographed cosmetic with retinol is a Conflict in pregnancy @acceptance', async ({ page, account }) => {
  await account.addFamily({ ...PARENT, pregnant: true });
  const requests: { url: string; body: string }[] = [];
  page.context().on('request', (request) => requests.push({ url: request.url(), body: request.postData() ?? '' }));
  const readerFiles = () => requests.filter(({ url }) => new URL(url).pathname.startsWith('/reader/'));
  await signIn(page, account.email);
  await openLabel(page);
  await expect(button(page, 'Take a photo')).toBeVisible();
  expect(readerFiles()).toEqual([]);

  await give(page, await photoOf(page, CREAM), 'Take a photo');
  await expect(list(page)).toHaveValue(/Retinol/, READING);
  await expect(button(page, 'Enlarge photo 1')).toBeVisible();
  await page.getByRole('radio', { name: 'Cosmetic' }).click();
  await field(page, 'Product name (optional)').fill('Night cream');
  await check(page).click();

  await expect(badge(page)).toContainText('Conflict');
  await expect(text(page, 'From photographed text')).toBeVisible();
  await goBack(page);
  await openTab(page, 'History');
  await expect(text(page, 'Night cream')).toHaveCount(1);

  expect(readerFiles()).not.toEqual([]);
  const hosts = requests.filter(({ url }) => url.startsWith('http')).map(({ url }) => new URL(url).hostname);
  expect(new Set(hosts)).toEqual(new Set(['localhost']));
  // Even the smallest photo would be larger than this.
  expect(Math.max(...requests.map(({ body }) => body.length))).toBeLessThan(5_000);
});

test.describe('for a child with a peanut allergy', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.addFamily({ ...CHILD, allergies: ['peanut'] });
    await signIn(page, account.email);
  });

  test('each further photo adds to the text, whatever its size, turn, colours or language', async ({ page }) => {
    test.slow();
    await openLabel(page);
    const photos: [string, Look, RegExp][] = [
      [BAR, { width: 6000, height: 8000, degrees: 90 }, /roasted peanuts/],
      [CREAM, { degrees: 180, paper: '#401020', ink: '#fff', bend: 1.5 }, /roasted peanuts.*Dimethicone, Retinol/s],
      ['Thành phần: bột mì, đường, sữa bột, trứng gà, đậu phộng, muối.', { degrees: -20 }, /Retinol.*trứng/s],
      ['Zutaten: Zucker, Haselnüsse und Salz.', { width: 400, height: 200 }, /trứng.*Haselnüsse/s],
    ];
    for (const [words, look, expected] of photos) {
      await give(page, await photoOf(page, words, look));
      await expect(list(page)).toHaveValue(expected, READING);
    }
    await expect(button(page, 'Enlarge photo 4')).toBeVisible();
  });

  test('very little text must be confirmed or edited, and is judged offline', async ({ page, context }) => {
    await openLabel(page);
    const photo = await photoOf(page, 'Peanuts, salt');
    await give(page, photo);
    await expect(list(page)).toHaveValue(/Peanuts/, READING);
    await expect(check(page)).toBeDisabled();
    await page.getByRole('switch', { name: 'The text matches the label' }).click();
    await expect(check(page)).toBeEnabled();

    await context.setOffline(true);
    await give(page, photo);
    await expect(list(page)).toHaveValue(/Peanuts.*Peanuts/s, READING);
    await expect(check(page)).toBeDisabled();
    await list(page).fill('Peanuts, salt, oil');
    await check(page).click();
    await expect(badge(page)).toContainText('Conflict');
  });

  test('a closed picker, a file that is no image and a blank photo each leave a way on', async ({ page }) => {
    await openLabel(page);
    await give(page, []);
    await expect(button(page, 'Take a photo')).toBeEnabled();
    await expect(page.getByRole('alert')).toHaveCount(0);

    const buffer = Buffer.from('Not a picture');
    for (const file of [
      { name: 'notes.txt', mimeType: 'text/plain', buffer },
      { name: 'broken.jpg', mimeType: 'image/jpeg', buffer },
    ]) {
      await give(page, file);
      await expect(page.getByRole('alert')).toContainText('could not be opened as a photo');
    }

    await give(page, await photoOf(page, ''));
    await expect(page.getByRole('alert')).toContainText('No text found, retake photo', READING);
  });

  test('cancelling ends the reader, and the next photo is read', async ({ page }) => {
    await openLabel(page);
    const started = page.waitForEvent('worker');
    await give(page, await photoOf(page, CREAM));
    const ended = (await started).waitForEvent('close');
    await button(page, 'Cancel').click();
    await ended;

    await give(page, await photoOf(page, BAR));
    await expect(list(page)).toHaveValue(/peanuts/, READING);
    await expect(list(page)).not.toHaveValue(/Retinol/);
  });

  test('a reader that cannot load says so, keeps the text and works on the next try', async ({ page }) => {
    await openLabel(page);
    await button(page, 'Type or paste instead').click();
    await list(page).fill('May contain egg.');
    await page.route('**/reader/lineFinder.js', (route) => route.abort(), { times: 1 });
    const photo = await photoOf(page, BAR);
    await give(page, photo);
    await expect(page.getByRole('alert')).toContainText('The text reader stopped');

    await give(page, photo);
    await expect(list(page)).toHaveValue(/^May contain egg\.\n.*peanuts/s, READING);
  });

  test('typed text is required, and is not lost without a question', async ({ page }) => {
    await openLabel(page);
    await button(page, 'Type or paste instead').click();
    await check(page).click();
    await expect(text(page, 'Enter the ingredient list.')).toBeVisible();

    await list(page).fill(BAR);
    await goBack(page);
    await button(page, 'Keep editing').click();
    await expect(list(page)).toHaveValue(BAR);
    await goBack(page);
    await button(page, 'Discard').click();
    await expect(page.getByRole('tablist')).toBeVisible();
  });

  test('text given for an unknown barcode is remembered', async ({ page }) => {
    await typeBarcode(page, '4006381333931');
    await expect(heading(page, 'Product not found')).toBeVisible();
    await openLabel(page);
    await button(page, 'Type or paste instead').click();
    await list(page).fill(BAR);
    await check(page).click();
    await expect(badge(page)).toContainText('Conflict');

    await goBack(page);
    await typeBarcode(page, '4006381333931');
    await expect(badge(page)).toContainText('Conflict');
  });

  test('text given for a known product cannot take its warning away', async ({ page }) => {
    await typeBarcode(page, SAMPLE_BARCODES.peanutBar);
    await button(page, 'Label differs? Photograph it').click();
    await button(page, 'Type or paste instead').click();
    await expect(page.getByRole('radio', { name: 'Cosmetic' })).toHaveCount(0);
    await list(page).fill('Ingredients: water, rice, salt.');
    await check(page).click();

    await expect(text(page, 'Includes photographed text')).toBeVisible();
    await expect(badge(page)).toContainText('Conflict');
  });
});
