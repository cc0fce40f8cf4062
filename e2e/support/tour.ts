import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { LIMITS, type Language } from '@scanner/core/model';
import { createInstance } from 'i18next';
import { DEMO_CODE } from '../../scripts/demoClient';
import { findCutOffText } from './cutOff';
import { field, text } from './steps';

const LARGE_FONT_SIZE = 24;

function wordingOf(language: Language) {
  const folder = join(import.meta.dirname, '../../app/src/i18n/locales', language);
  const files = readdirSync(folder).filter((name) => name.endsWith('.json'));
  const namespaces = files.map((name) => [
    basename(name, '.json'),
    JSON.parse(readFileSync(join(folder, name), 'utf8')),
  ]);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    interpolation: { escapeValue: false, defaultVariables: { limits: LIMITS } },
  });
  return i18n.t as (key: string, values?: object) => string;
}

/** Opens the app with large text, and gives steps that find each control by its wording's key. */
export async function startTour(page: Page, language: Language) {
  const say = wordingOf(language);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: LARGE_FONT_SIZE } });
  await page.goto('/');

  const press = (key: string, values?: object, role: Parameters<Page['getByRole']>[0] = 'button') =>
    page
      .getByRole(role, { name: say(key, values) })
      .last()
      .click();
  const fill = (key: string, typed: string) => field(page, say(key)).fill(typed);

  /** Waits for the screen's sign, checks the screen, and leaves a picture of it among the test's results. */
  async function check(name: string, sign: string | Locator) {
    await expect((typeof sign === 'string' ? text(page, say(sign)) : sign).last()).toBeVisible();
    await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft([...findings, ...(await findCutOffText(page))], name).toEqual([]);
  }

  return {
    say,
    press,
    fill,
    check,
    openTab: (name: string) => press(`tab.${name}`, {}, 'tab'),
    async signIn(email: string) {
      await press('onboarding:understand', {}, 'checkbox');
      await press('continue');
      await fill('onboarding:signIn.email', email);
      await press('onboarding:signIn.sendCode');
      await fill('onboarding:signIn.code', DEMO_CODE);
      await press('onboarding:signIn.submit');
    },
    async typeCode(code: string) {
      await press('scan:typeCode');
      await fill('scan:barcode', code);
      await press('scan:lookUp');
    },
  };
}
