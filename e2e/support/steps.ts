import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO_CODE } from '../../scripts/demoClient';
import { showBarcode, showNothing } from './camera';

// Screens lower in the stack and other tabs stay in the page, so these look only at what is shown.
export const text = (page: Page, wording: string | RegExp) => page.getByText(wording).filter({ visible: true });
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const goBack = (page: Page) => button(page, 'Back').click();

export async function swipeLeft(row: Locator) {
  const { x, y, width, height } = (await row.boundingBox())!;
  const { mouse } = row.page();
  await mouse.move(x + width * 0.75, y + height / 2);
  await mouse.down();
  await mouse.move(x + 10, y + height / 2, { steps: 12 });
  await mouse.up();
}

export async function enterCode(page: Page, email: string) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await field(page, '6-digit code').fill(DEMO_CODE);
  await button(page, 'Sign in').click();
}

/** From a fresh install to whatever follows sign-in. */
export async function signIn(page: Page, email: string, address = '/') {
  await page.goto(address);
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await button(page, 'Continue').click();
  await enterCode(page, email);
  await expect(page.getByRole('tablist').or(heading(page, 'Your family’s health data'))).toBeVisible();
}

export async function typeBarcode(page: Page, code: string) {
  await button(page, 'Type a code').click();
  await field(page, 'Barcode').fill(code);
  await button(page, 'Look up').click();
}

/** Holds a barcode up to the camera on the Scan tab, and takes it away once it has been read. */
export async function scanBarcode(page: Page, code: string) {
  await showBarcode(page, code);
  await expect(button(page, 'Back')).toBeVisible();
  await showNothing(page);
}

/** Result's overall badge. */
export const badge = (page: Page) => page.getByTestId('overall-level').filter({ visible: true });
