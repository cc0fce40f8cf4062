import { foldText, plainText } from '@scanner/core/text';
import { expect, test } from 'vitest';

test.each([
  ['Đậu Phộng', 'dau phong'],
  ['Đậu'.normalize('NFD'), 'dau'],
  ['ŒUFS, Süßmolke', 'oeufs, sussmolke'],
  ['Plain', 'plain'],
])('folds %s', (text, folded) => expect(foldText(text)).toBe(folded));

test.each([
  ['_milk_ powder', 'milk powder'],
  ['<span class="allergen">pea</span>nut<br>salt', 'peanut\nsalt'],
  ['bl&eacute; &amp;amp; &#339;ufs', 'blé & œufs'],
  ['salt <2%, <milk>', 'salt <2%, <milk>'],
])('cleans %s', (stored, plain) => expect(plainText(stored).text).toBe(plain));

test('finds the way back to the stored text', () => {
  const stored = '<b>Eau</b>, bl&eacute;, _lait_, sel';
  const plain = plainText(stored);
  const storedAs = (word: string) => {
    const start = plain.text.indexOf(word);
    return stored.slice(plain.storedStart(start), plain.storedEnd(start + word.length));
  };
  expect(['Eau', 'blé', 'lait', 'sel'].map(storedAs)).toEqual(['Eau', 'bl&eacute;', 'lait', 'sel']);
});
