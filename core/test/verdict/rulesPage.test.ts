import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { RULES_PAGE, rulesPage } from '../../../scripts/rulesPage';

test('docs/rules.md is up to date; `npm run docs:rules` rewrites it', async () => {
  expect(readFileSync(RULES_PAGE, 'utf8')).toBe(await rulesPage());
});
