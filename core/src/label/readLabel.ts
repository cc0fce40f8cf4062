import { LIMITS, type Category } from '../model';
import { plainText, type PlainText } from '../text';
import type { TermLanguage } from '../vocabulary';
import { isAdditiveCode, unifyAdditiveNumbers } from './additiveNumbers';
import { denialsOf, isDenied, type Denials } from './denials';
import { withoutAnsweredHints } from './hints';
import { hasAccents, languagesOf } from './languages';
import { matchPhrases, type Match } from './phrases';
import { readabilityOf, type Readability } from './readability';
import { repairWords } from './repair';
import { statementsOf, type Statement } from './statements';
import { SEPARATOR, tokenise, type Token } from './tokens';

/** What a label says of a subject, from the most certain to the least. */
export const PRESENCES = ['contains', 'traces', 'exempt', 'unspecified', 'denied'] as const;
export type Presence = (typeof PRESENCES)[number];

export interface Mention {
  subject: string;
  presence: Presence;
  /** As printed, without markup. */
  words: string;
  /** The index of its first token. */
  at: number;
  /** In the stored text. */
  start: number;
  end: number;
}

interface ParsedText {
  plain: PlainText;
  tokens: Token[];
  statements: Statement[];
  denials: Denials;
}

export interface Reading extends ParsedText {
  mentions: Mention[];
  languages: ReadonlySet<TermLanguage>;
  readability: Readability;
}

const LONGEST_ITEM = 12;

export const wordsOf = (text: string): Token[] => repairWords(unifyAdditiveNumbers(tokenise(text)));

function presenceOf({ statements, denials }: ParsedText, { sense, from, to }: Omit<Match, 'isCue'>): Presence {
  if (isDenied(denials, { from, to })) return 'denied';
  if (sense === 'unspecified' || sense === 'implied' || sense === 'dishes') return 'unspecified';
  if (statements[from] === 'precaution') return 'traces';
  return sense === 'exempt' && statements[from] === 'list' ? sense : 'contains';
}

function mentionAt(text: ParsedText, match: Omit<Match, 'isCue'>): Mention {
  const start = text.tokens[match.from]?.start ?? 0;
  const end = text.tokens[match.to - 1]?.end ?? start;
  const words = text.plain.text.slice(start, end).replace(/\s+/g, ' ');
  return {
    subject: match.subject,
    presence: presenceOf(text, match),
    words: words.includes('(') && !words.includes(')') ? `${words})` : words,
    at: match.from,
    start: text.plain.storedStart(start),
    end: text.plain.storedEnd(end),
  };
}

/** "Contains wheat soy milk" has lost its commas: in a statement of allergens, "soy milk" is two of them. */
function milkBehindLookalike({ tokens, statements }: ParsedText, match: Match, names: Match[]): Match[] {
  const isBare = match.subject === 'milk' && tokens[match.to - 1]?.key === 'milk' && statements[match.from] !== 'list';
  return isBare && names.some(({ from }) => from === match.from)
    ? [{ ...match, sense: 'names', from: match.to - 1 }]
    : [];
}

/** Reads one ingredient list, in any mix of the languages that the vocabulary has. */
export function readLabel(stored: string, category: Category = 'food'): Reading {
  const tooLong = stored.length > LIMITS.labelLength;
  const plain = plainText(tooLong ? '' : stored);
  const tokens = wordsOf(plain.text);
  const languages = languagesOf(tokens);

  const matches = matchPhrases({
    tokens,
    languages,
    category,
    isAccented: (languages.has('vi') || languages.size === 0) && tokens.some(hasAccents),
  });
  const cues = matches.filter((match) => match.isCue && match.sense !== 'lookalikes');
  const names = matches.filter((match) => !match.isCue && match.sense !== 'lookalikes');
  const text = { plain, tokens, statements: statementsOf(tokens, cues), denials: denialsOf(tokens, cues, names) };

  const hidden = matches.flatMap((match) =>
    match.sense === 'lookalikes' ? milkBehindLookalike(text, match, names) : [],
  );
  const mentions = [...withoutAnsweredHints(tokens, names, text.denials), ...hidden].map((match) =>
    mentionAt(text, match),
  );
  tokens.forEach(({ key }, from) => {
    if (key.length > 3 && isAdditiveCode(key)) {
      mentions.push(mentionAt(text, { subject: key, sense: 'names', from, to: from + 1 }));
    }
  });

  return {
    ...text,
    mentions,
    languages,
    readability: tooLong
      ? 'too_long'
      : readabilityOf({ text: plain.text, tokens, cues, names, statements: text.statements }),
  };
}

/** The one ingredient or claim that a mention is part of: the tokens between two commas or full stops. */
export function itemAround({ tokens }: Reading, { at }: Mention): Token[] {
  const isInside = (index: number) => !['.', SEPARATOR].includes(tokens[index]?.key ?? '.');
  let from = at;
  let to = at;
  while (at - from < LONGEST_ITEM && isInside(from - 1)) from -= 1;
  while (to - at < LONGEST_ITEM && isInside(to)) to += 1;
  return tokens.slice(from, to);
}

/** Finds a member's own words, given as keys, where they stand whole. */
export function findWords(reading: Reading, subject: string, keys: readonly string[]): Mention[] {
  const { tokens } = reading;
  const mentions: Mention[] = [];
  for (let from = 0; from < tokens.length; from += 1) {
    if (tokens[from]?.key !== keys[0] || !keys.every((key, offset) => tokens[from + offset]?.key === key)) continue;
    mentions.push(mentionAt(reading, { subject, sense: 'names', from, to: from + keys.length }));
  }
  return mentions;
}
