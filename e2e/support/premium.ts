import { expect, type Page } from '@playwright/test';
import type { DemoClient } from '../../scripts/demoClient';
import { button } from './steps';

export const upgradeSheet = (page: Page) => page.getByRole('dialog', { name: 'Scanner Premium' });

/** Subscribes in the upgrade sheet, which something has opened. */
export async function buyPremium(page: Page) {
  await button(page, 'Subscribe').click();
  await expect(upgradeSheet(page)).toBeHidden();
}

/** Pays the sandbox store, and does not tell the server. */
export const payStore = (account: DemoClient) =>
  account.call<{ receipt: string }>('POST', '/sandbox-store/purchases', { offerId: 'premium-monthly' });

export const endSubscription = (account: DemoClient) => account.call('DELETE', '/sandbox-store/purchases');
