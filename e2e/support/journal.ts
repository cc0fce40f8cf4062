import type { Page } from '@playwright/test';
import { calendarDay, shiftDay, shiftMonth, thisMonth } from '@scanner/core/journal';
import type { Purchase } from '@scanner/core/model';
import type { DemoClient } from '../../scripts/demoClient';
import { button, openTab, signIn } from './steps';

export const daysAgo = (days: number) => shiftDay(calendarDay(), -days);
export const LAST_MONTH = `${shiftMonth(thisMonth(), -1)}-15`;

export const row = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const rows = (page: Page) => page.getByRole('button', { name: /^More for / });
export const chip = (page: Page, name: string) => page.getByRole('checkbox', { name });
export const stored = async (account: DemoClient) =>
  (await account.call<{ items: Purchase[] }>('GET', '/journal')).items;

/** Stores a purchase through the API, as another device would. */
export async function buy(
  account: DemoClient,
  productKey: string,
  members: { id: string }[],
  fields: Partial<Purchase> = {},
) {
  await account.call('GET', `/products/${productKey}`);
  const scan = await account.call<{ id: string }>('POST', '/scans', {
    productKey,
    memberIds: members.map(({ id }) => id),
  });
  await account.call('POST', '/journal', { scanId: scan.id, quantity: 1, boughtOn: calendarDay(), ...fields });
}

export async function openJournal(page: Page, account: DemoClient) {
  await signIn(page, account.email);
  await openTab(page, 'Journal');
}

export async function choose(page: Page, name: string, item: string) {
  await button(page, `More for ${name}`).click();
  await page.getByRole('dialog').getByRole('button', { name: item }).click();
}
