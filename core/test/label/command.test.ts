import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

const script = fileURLToPath(new URL('../../../scripts/label.ts', import.meta.url));

test('the label command answers each good line and names the cause for each bad one', () => {
  const lines = [
    `\ufeff${JSON.stringify({ id: 'a', text: 'Milk, lecithin, tartrazine. May contain egg.' })}`,
    '',
    'not json',
    JSON.stringify({ id: 'b', text: 'x'.repeat(20_001) }),
    JSON.stringify({ id: 'c', text: 'Aqua, cream', category: 'cosmetic' }),
  ];
  const run = spawnSync(process.execPath, ['--import', 'tsx', script], { input: lines.join('\r\n'), encoding: 'utf8' });

  expect(
    run.stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    {
      id: 'a',
      contains: ['milk'],
      traces: ['egg'],
      possible: ['soy'],
      additives: ['e322', 'e102'],
      readable: true,
      complete: true,
    },
    { id: 'c', contains: [], traces: [], possible: [], additives: [], readable: true, complete: true },
  ]);
  expect(run.stderr).toMatch(/Line 3 .*not JSON.*\nLine 4 .*at most 20000 characters/);
  expect(run.status).toBe(1);
});
