import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { angleOf, type Line } from '../../src/services/textReader/engine/geometry';
import { mergeReadings } from '../../src/services/textReader/engine/mergeReadings';
import { inReadingOrder, splitByDirection } from '../../src/services/textReader/engine/readingOrder';
import { summarise } from '../../src/services/textReader/engine/summarise';
import { traceLines } from '../../src/services/textReader/engine/traceLines';
import { textOf } from '../../src/services/textReader/engine/words';
import { CONFIDENT } from '../../src/services/textReader/types';

const wordsOf = (text: string, confidence: number) => text.split(' ').map((text) => ({ text, confidence }));

const lettersOf = (text: string, confidence: number) =>
  [...text].flatMap((letter, index) =>
    letter === ' ' ? [] : [{ text: letter, confidence, spaceBefore: text[index - 1] === ' ' ? 0.5 : 0 }],
  );

describe('merging two readings', () => {
  it.each([
    ['takes the surer spelling', 'skimmed Mik powder', 'skimmed Milk powder', 'skimmed Milk powder'],
    ['keeps accents that only Tesseract sees', 'crème fraîcne', 'creme fraiche', 'crème fraîche'],
    ['mends a broken word', 'NOISET IE, eau', 'NOISETTE, eau', 'NOISETTE, eau'],
    ['parts joined words', 'Sodiumbicarbonate', 'Sodium bicarbonate', 'Sodium bicarbonate'],
    ['keeps a word that only Tesseract saw', 'sugar, egg', 'sugar,', 'sugar, egg'],
    ['keeps a word that only PP-OCR saw', 'sugar,', 'sugar, egg', 'sugar, egg'],
  ])('%s', (_, tesseract, paddle, expected) => {
    expect(textOf(mergeReadings(wordsOf(tesseract, 0.4), lettersOf(paddle, 0.95)))).toBe(expected);
  });

  it('leaves alone what Tesseract is sure of', () => {
    expect(textOf(mergeReadings(wordsOf('soja lait', 0.95), lettersOf('soialait', 0.99)))).toBe('soja lait');
  });

  it('adds a word that Tesseract skipped between two sure ones', () => {
    const merged = mergeReadings(wordsOf('sugar, salt', 0.95), lettersOf('sugar, egg, salt', 0.9));
    expect(textOf(merged)).toBe('sugar, egg, salt');
  });

  it('loses no letter of the surer reading', () => {
    const line = fc.stringMatching(/^[a-e]{1,6}( [a-e]{1,6}){0,5}$/);
    fc.assert(
      fc.property(line, line, (doubtful, sure) => {
        const merged = textOf(mergeReadings(wordsOf(doubtful, 0.1), lettersOf(sure, 0.99)));
        expect(merged).toMatch(new RegExp([...sure.replaceAll(' ', '')].join('.*')));
      }),
      { seed: 6 },
    );
  });
});

describe('tracing lines', () => {
  function mapOf(chanceAt: (x: number, y: number) => number) {
    const [width, height] = [400, 120];
    const chances = Float32Array.from({ length: width * height }, (_, at) =>
      chanceAt(at % width, Math.floor(at / width)),
    );
    return { chances, width, height };
  }

  it('follows a line round a jar', () => {
    const curve = (x: number) => 80 - 30 * (x / 200 - 1) ** 2;
    const lines = traceLines(mapOf((x, y) => Number(Math.abs(y - curve(x)) < 3)));
    expect(lines).toHaveLength(1);
    for (const { x, y } of lines[0].path) expect(Math.abs(y - curve(x))).toBeLessThan(3);
  });

  it('parts two lines that touch', () => {
    const onLine = (y: number) => Math.abs(y - 40) < 4 || Math.abs(y - 56) < 4;
    const onBridge = (x: number, y: number) => Math.abs(x - 200) < 10 && y > 40 && y < 56;
    expect(traceLines(mapOf((x, y) => (onLine(y) ? 1 : onBridge(x, y) ? 0.6 : 0)))).toHaveLength(2);
  });
});

describe('reading order', () => {
  const line = (x1: number, y1: number, x2: number, y2: number): Line => ({
    path: [
      { x: x1, y: y1 },
      { x: x2, y: y2 },
    ],
    height: 20,
  });
  const row = (left: number, right: number, y: number) => line(left, y, right, y);

  it('finishes one column before the next, however the lines were found', () => {
    const page = [
      row(0, 800, 0),
      row(0, 300, 30),
      row(0, 350, 60),
      row(400, 800, 30),
      row(400, 700, 60),
      row(0, 800, 90),
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(page, { minLength: page.length }), (lines) => {
        expect(inReadingOrder({ lines, angle: 0 })).toEqual(page);
      }),
      { seed: 6 },
    );
  });

  it('keeps print that runs up the side, all one way', () => {
    const [main, side] = splitByDirection([
      row(0, 800, 0),
      row(0, 800, 30),
      line(900, 0, 900, 300),
      line(930, 300, 930, 0),
    ]);
    expect(main.lines).toHaveLength(2);
    expect(side.lines.map(angleOf)).toEqual([Math.PI / 2, Math.PI / 2]);
  });
});

describe('confidence', () => {
  const list = wordsOf('Ingredients: wheat flour, sugar, palm oil, whole milk powder, salt', 0.95);

  it('is high for a clear list', () => {
    expect(summarise([list]).confidence).toBe(0.95);
  });

  it('is low for very little text, however clear', () => {
    expect(summarise([wordsOf('Sugar, salt', 0.99)]).confidence).toBeLessThan(CONFIDENT);
  });

  it('counts a line that was too unclear to show', () => {
    const { text, confidence } = summarise([list, wordsOf('xxxxxxxxxx xxxxxxxxxx xxxxxxxxxx', 0.1)]);
    expect(text).toBe(textOf(list));
    expect(confidence).toBeLessThan(CONFIDENT);
  });

  it('finds no text in stray marks', () => {
    expect(summarise([wordsOf('| |', 0.89)])).toEqual({ text: '', confidence: 0 });
  });
});
