import { basename, dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { UNKNOWN_DATE } from '@scanner/core/model';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findProducts } from '../../src/products/catalogue';
import { importFile } from '../../src/products/import/importFile';
import { LONGEST_LINE_BYTES } from '../../src/products/import/lines';
import { SAMPLE_BARCODES } from '../../src/products/samples';
import { ok } from '../support';
import { useCommandLine } from '../support/commandLine';
import { codeOf, daysAgo, fileWith, isoOf, linesOf, recordOf, shopForTest } from './support';

const many = (length: number) =>
  Array.from({ length }, (_, number) => recordOf(number, { product_name: `Bánh ${number}` }));

describe('reading', () => {
  const records = many(3_000);
  const text = linesOf(records);

  it.each([
    ['plain', text],
    ['gzipped, whatever its name', gzipSync(text)],
    ['with a byte-order mark, CRLF and blank lines', `\ufeff${text.replaceAll('\n', '\r\n \r\n')}`],
    ['with no last newline', text.trim()],
    ['joined from two gzipped parts', Buffer.concat([gzipSync(text.slice(0, 999)), gzipSync(text.slice(999))])],
  ])('a file that is %s', async (_, content) => {
    const { db } = await shopForTest();
    expect(await importFile(db, await fileWith(content))).toEqual({
      added: 3_000,
      updated: 0,
      older: 0,
      undated: 0,
      skipped: {},
      ending: { kind: 'finished' },
    });
    const products = await findProducts(
      db,
      records.map(({ code }) => code),
    );
    expect(products.map(({ name }) => name)).toEqual(records.map((record) => record.product_name));
  });

  it('reports skipped lines by cause, and carries on', async () => {
    const { db } = await shopForTest();
    const odd = [
      { product_name: 'No code' },
      recordOf(1, { code: 'abc' }),
      recordOf(1, { code: '1'.repeat(22) }),
      recordOf(1, { product_type: 'petfood' }),
      recordOf(1, { deleted: 'on' }),
      recordOf(1, { code: SAMPLE_BARCODES.water }),
      recordOf(1, { product_name: 'x'.repeat(LONGEST_LINE_BYTES) }),
      recordOf(2, { code: Number(codeOf(2)), categories_tags: ['en:a\0b', 'en:\ud800', `en:${'x'.repeat(9_000)}`] }),
    ];
    const report = await importFile(db, await fileWith(`{"code":\n[1]\n\n${linesOf(odd)}`));
    expect(report.added).toBe(1);
    expect(report.skipped).toEqual({
      not_json: { lines: 2, firstLine: 1 },
      no_code: { lines: 1, firstLine: 4 },
      bad_code: { lines: 2, firstLine: 5 },
      other_type: { lines: 1, firstLine: 7 },
      deleted: { lines: 1, firstLine: 8 },
      sample: { lines: 1, firstLine: 9 },
      too_long: { lines: 1, firstLine: 10 },
    });
  });

  it('keeps what came before the end of a download that was cut short', async () => {
    const { db } = await shopForTest();
    const report = await importFile(db, await fileWith(gzipSync(text).subarray(0, -200)));
    expect(report.ending).toEqual({ kind: 'unreadable', cause: 'unexpected end of file' });
    expect(report.added).toBeGreaterThan(1_000);
  });

  it('can be stopped and run again', async () => {
    const { stock } = await shopForTest();
    const stop = new AbortController();
    const first = await stock(records, { signal: stop.signal, onProgress: () => stop.abort() });
    expect(first.ending.kind).toBe('stopped');
    expect(first.added).toBeGreaterThan(0);
    expect(await stock(records)).toMatchObject({ added: 3_000 - first.added, updated: first.added });
  });
});

describe('versions', () => {
  it('the latest edit wins, in any order and across any files', async () => {
    const { db, stock } = await shopForTest();
    const edit = fc.option(fc.integer({ min: 1_600_000_000, max: 1_600_000_009 }), { nil: undefined, freq: 3 });
    let number = 0;
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.array(edit, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 3 }),
        async (files) => {
          number += 1;
          for (const edits of files) {
            await stock(
              edits.map((time) => recordOf(number, { last_modified_t: time, product_name: `At ${time ?? 0}` })),
            );
          }
          const [product] = await findProducts(db, [codeOf(number)]);
          expect(product?.name).toBe(`At ${Math.max(...files.flat().map((time) => time ?? 0))}`);
        },
      ),
      { seed: 4, numRuns: 40 },
    );
  });

  it.each([daysAgo(1), undefined])(
    'an old or undated export never replaces a fetched record (edited at %s)',
    async (edited) => {
      const { provider, scan, stock } = await shopForTest();
      provider.add(recordOf(1, { last_modified_t: edited }));
      const fetched = await ok(scan(codeOf(1)));
      const versions = [edited, daysAgo(90), undefined].map((time) =>
        recordOf(1, { last_modified_t: time, product_name: 'Old' }),
      );
      expect(await stock(versions)).toMatchObject({ older: 3 });
      expect(await ok(scan(codeOf(1)))).toEqual(fetched);
    },
  );
});

describe('the age of imported data', () => {
  const [old, recent] = [daysAgo(400), daysAgo(40)];
  const edits = [old, recent, undefined, daysAgo(-400)];

  it.each([
    [
      'the latest edit in the file',
      'export.jsonl',
      undefined,
      [isoOf(recent), isoOf(recent), UNKNOWN_DATE, UNKNOWN_DATE],
    ],
    ["a delta's name", `products_${recent}_${recent + 9}.json`, undefined, Array(4).fill(isoOf(recent + 9))],
    ['the date given', 'export.jsonl', isoOf(recent + 99), Array(4).fill(isoOf(recent + 99))],
  ])('counts from %s', async (_, name, exportedAt, expected) => {
    const { db } = await shopForTest();
    const records = edits.map((last_modified_t, number) => recordOf(number, { last_modified_t }));
    await importFile(db, await fileWith(linesOf(records), name), { exportedAt });
    const products = await findProducts(
      db,
      records.map(({ code }) => code),
    );
    expect(products.map(({ fetchedAt }) => fetchedAt)).toEqual(expected);
  });
});

describe('the command', () => {
  const commandLine = useCommandLine();

  it('imports beside a running server, from where npm was called', async () => {
    const { server, scan } = await shopForTest();
    const file = await fileWith(`${linesOf(many(2))}oops\n`);
    const run = await commandLine.run(
      { ...server.env, INIT_CWD: dirname(file) },
      'import',
      basename(file),
      '--category',
      'toy',
    );
    expect(run.stdout).toBe(
      'Imported 2 records: 2 new, 0 replaced.\nSkipped 1: not a JSON object (first on line 3).\n',
    );
    expect((await ok(scan(codeOf(1)))).category).toBe('toy');
  });

  it('fails, with the cause, on a file that holds no products', async () => {
    const { server } = await shopForTest();
    const run = await commandLine.run(
      server.env,
      'import',
      await fileWith('code\tproduct_name\n4000000000013\tRice\n'),
    );
    expect(run).toMatchObject({ code: 1, stderr: expect.stringContaining('It must be UTF-8 JSON lines') });
  });
});
