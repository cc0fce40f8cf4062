import { sql } from 'kysely';
import { beforeAll, expect, it } from 'vitest';
import { postgresUrl } from '../../../server/test/support';
import { useServer } from '../support';
import { Simulation } from '../support/simulation';

const RUNS = 1000;
const RUNS_PER_TEST = 50;
const firstSeeds = Array.from({ length: RUNS / RUNS_PER_TEST }, (_, index) => index * RUNS_PER_TEST);

const server = useServer();
// The server is never killed here, so it need not wait for the disk.
beforeAll(async () => void (postgresUrl || (await sql`PRAGMA synchronous = OFF`.execute(server.context.db))));

it.each(firstSeeds)(
  'two devices on a bad network end as the server does (seeds from %i)',
  { timeout: 120_000 },
  async (first) => {
    for (let seed = first; seed < first + RUNS_PER_TEST; seed += 1) {
      await new Simulation(server, seed).run().catch((error: Error) => {
        error.message = `Seed ${seed}: ${error.message}`;
        throw error;
      });
    }
  },
);

it('met every kind of fault and step many times', () => {
  expect([...Simulation.seen].filter(([, times]) => times < 100)).toEqual([]);
  expect(Simulation.seen.size).toBe(23);
});
