import { decodeHTML } from 'entities';

/** A stored text without its markup, and the way back to it. */
export interface PlainText {
  text: string;
  /** Where the character at `index` starts in the stored text. */
  storedStart(index: number): number;
  /** Where the character before `index` ends in the stored text. */
  storedEnd(index: number): number;
}

// Only real tag names: on a label, "<milk>" is an ingredient in odd brackets.
const TAG = String.raw`</?(?:(br|p|li|div|tr|td)|span|strong|b|i|u|em|ul|font|sup)(?:\s+[\w-]+=(?:"[^"<>]*"|'[^'<>]*'|\w+))*\s*/?>`;
const ENTITY = String.raw`&(?:amp;)?#?\w{2,8};`;
const EMPHASIS_OR_INVISIBLE = String.raw`[_\u00ad\u200b\u200c\u2060\ufeff]`;
const MARKUP = new RegExp(`${TAG}|${ENTITY}|${EMPHASIS_OR_INVISIBLE}`, 'gi');

function replacementOf([markup, blockTag]: RegExpMatchArray): string {
  if (blockTag) return '\n';
  return markup.startsWith('&') ? decodeHTML(markup.replace(/^&amp;(?=.)/, '&')).replace('\u00ad', '') : '';
}

const samePlace = (index: number) => index;

/** Removes HTML, entities, and the underscores with which the database marks allergens. */
export function plainText(stored: string): PlainText {
  if (stored.search(MARKUP) < 0) return { text: stored, storedStart: samePlace, storedEnd: samePlace };

  const starts: number[] = [];
  const ends: number[] = [];
  let text = '';
  let copied = 0;

  const copyUpTo = (end: number) => {
    text += stored.slice(copied, end);
    for (; copied < end; copied += 1) {
      starts.push(copied);
      ends.push(copied + 1);
    }
  };

  for (const markup of stored.matchAll(MARKUP)) {
    copyUpTo(markup.index);
    copied += markup[0].length;
    text += replacementOf(markup);
    while (starts.length < text.length) {
      starts.push(markup.index);
      ends.push(copied);
    }
  }

  // Past the last markup, the two texts differ by a constant.
  const shift = copied - text.length;
  return {
    text: text + stored.slice(copied),
    storedStart: (index) => starts[index] ?? index + shift,
    storedEnd: (index) => ends[index - 1] ?? index + shift,
  };
}
