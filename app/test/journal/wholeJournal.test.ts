import { describe, expect, it, onTestFinished } from 'vitest';
import { createWholeJournal } from '../../src/screens/journal/reading/wholeJournal';
import { buy, household, syncInTurn, useServer } from '../support';

const server = useServer();
const DAYS = ['2026-03-14', '2025-11-02', '2024-01-31'];

async function searching() {
  const devices = await household(server);
  for (const boughtOn of DAYS) await buy(devices.phone, { boughtOn });
  await syncInTurn(devices.phone, devices.tablet);
  const whole = createWholeJournal(devices.phone.account);
  onTestFinished(whole.follow());
  const shown: string[][] = [];
  whole.store.subscribe(({ entries }) => shown.push(entries.map(({ purchase }) => purchase.boughtOn)));
  whole.want(true);
  await expect.poll(() => whole.store.getState().complete).toBe(true);
  return { ...devices, whole, shown, oldestId: whole.store.getState().entries.at(-1)!.purchase.id };
}

describe('the journal that a search reads', () => {
  it('shows the newest month first', async () => {
    const { shown } = await searching();
    expect(shown[0]).toEqual(DAYS.slice(0, 1));
    expect(shown.at(-1)).toEqual(DAYS);
  });

  it('moves an edited entry without ever losing or doubling it', async () => {
    const { phone, shown, oldestId } = await searching();
    shown.length = 0;
    await phone.account.journal.edit(oldestId, { boughtOn: '2026-03-20' });
    await expect.poll(() => shown.length).toBeGreaterThan(1);
    for (const days of shown) expect(days).toEqual(['2026-03-20', ...DAYS.slice(0, 2)]);
  });

  it.each([true, false])("drops another device's delete, with the search open: %s", async (open) => {
    const { phone, tablet, whole, shown, oldestId } = await searching();
    whole.want(open);
    await tablet.account.journal.remove(oldestId);
    await syncInTurn(tablet, phone);
    whole.want(true);
    await expect.poll(() => whole.store.getState().complete && shown.at(-1)).toEqual(DAYS.slice(0, 2));
  });
});
