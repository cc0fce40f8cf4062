import { foldText } from '../text';
import { LINK_WORDS } from '../vocabulary';
import { opensLongerWord } from './compounds';

import type { Match } from './phrases';
import { SEPARATOR, type Token } from './tokens';

const ANNOUNCING_CUES = ['contains', 'precaution', 'heading'];

/** The text itself shows that more was to come: "sugar, salt…", "yeast and", "May contain". */
export function isCutShort(text: string, tokens: readonly Token[], cues: readonly Match[]): boolean {
  if (/(?:\.\.\.|…|\betc\.?)[\s)\]]*$/i.test(text.trimEnd().slice(-12))) return true;
  const last = tokens.at(-1)?.key ?? '';
  if (last === '(' || last === 'of' || (last.length > 1 && LINK_WORDS.and.has(last))) return true;

  const end = last === ':' ? tokens.length - 1 : tokens.length;
  const endsOnCue = cues.some(({ subject, to }) => to === end && ANNOUNCING_CUES.includes(subject));
  return endsOnCue && (last === ':' || last.startsWith('cont'));
}

function lastMarkAmong(tokens: readonly Token[], marks: string[]): string | undefined {
  let index = tokens.length - 1;
  while (index >= 0 && !marks.includes(tokens[index]?.key ?? '')) index -= 1;
  return tokens[index]?.key;
}

const endsInsideBracket = (tokens: readonly Token[]) => lastMarkAmong(tokens, ['(', ')', '.']) === '(';

function endsInsideWord(tokens: readonly Token[]): boolean {
  const last = tokens.at(-1);
  if (last?.kind !== 'word' || lastMarkAmong(tokens, [SEPARATOR, '.']) !== SEPARATOR) return false;
  const spelling = foldText(last.written);
  if (spelling.length < 3)
    return tokens.at(-2)?.key === SEPARATOR && !last.word?.isIngredient && !/[^a-z]/i.test(last.written);
  return (last.repair === 'guess' || !last.word) && opensLongerWord(spelling);
}

/** "palm kernel), sugar" has lost its start. */
function startsInsideBracket(tokens: readonly Token[]): boolean {
  const first = tokens.findIndex(({ key }) => ['(', ')', '.', SEPARATOR].includes(key));
  return tokens[first]?.key === ')' && tokens[first + 1]?.key === SEPARATOR;
}

/** Many database texts were cut at a field's length, in the middle of a bracket or a word: "xanthan gum, potassi". */
export const isBrokenOff = (tokens: readonly Token[]): boolean =>
  startsInsideBracket(tokens) || endsInsideBracket(tokens) || endsInsideWord(tokens);
