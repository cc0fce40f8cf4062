// Some words only hint at an allergen. The words around them say whether the label leaves the question open.
import { FLAVOUR_WORDS, LINK_WORDS, SOURCELESS_WORDS } from '../vocabulary';
import { isDenied, type Denials } from './denials';
import type { Match } from './phrases';
import { SEPARATOR, type Token } from './tokens';

/** How far the name of one ingredient may reach on either side of a hint: "green basil pesto alla genovese 12%". */
const LONGEST_REACH = 8;

const joinsItems = (key: string) => key === SEPARATOR || key === '-' || LINK_WORDS.and.has(key);
const endsName = (key = '.') => '.():'.includes(key) || joinsItems(key);

function nameAround(tokens: readonly Token[], hint: Match): { from: number; to: number } {
  let { from, to } = hint;
  while (hint.from - from < LONGEST_REACH && !endsName(tokens[from - 1]?.key)) from -= 1;
  while (to - hint.to < LONGEST_REACH && !endsName(tokens[to]?.key)) to += 1;
  return { from, to };
}

/** A recipe follows a colon, or is a bracket of several things. "(12%)" and "(organic)" are passed over. */
function opensRecipe(following: readonly Token[]): boolean {
  if (following[0]?.key !== '(') return following[0]?.key === ':';
  const end = following.findIndex(({ key }, index) => index > 0 && ('()'.includes(key) || joinsItems(key)));
  return end > 0 && (following[end]?.key !== ')' || opensRecipe(following.slice(end + 1)));
}

export const isExplainedAt = (tokens: readonly Token[], index: number): boolean =>
  opensRecipe(tokens.slice(index, index + 2 * LONGEST_REACH));

/** Unlike "pesto (basil, oil)", "dairy-free pesto" and "pesto flavour". */
function isRecipeUntold(tokens: readonly Token[], dish: Match, denied: readonly Match[]): boolean {
  const { from, to } = nameAround(tokens, dish);
  if (isExplainedAt(tokens, to) || tokens.slice(from, to).some(({ key }) => FLAVOUR_WORDS.has(key))) return false;
  return !denied.some((name) => name.subject === dish.subject && name.from >= from && name.to <= to);
}

const isSourceless = ({ spelling }: Token) => SOURCELESS_WORDS.has(spelling);
const maySaySource = (token?: Token) => token?.kind === 'word' && !joinsItems(token.key);

/** "Organic flour" and "flour (iron, niacin)", unlike "rice flour" and "flour (rice, potato)". */
function isSourceUntold(tokens: readonly Token[], { from, to }: Match): boolean {
  const before = tokens.slice(Math.max(0, from - LONGEST_REACH), from).reverse();
  const after = tokens.slice(to, to + LONGEST_REACH).filter(({ key }) => !'(:'.includes(key));
  return ![before, after].some((side) => maySaySource(side.find((token) => !isSourceless(token))));
}

/** Leaves out the hints that the label itself answers. */
export function withoutAnsweredHints(tokens: readonly Token[], names: readonly Match[], denials: Denials): Match[] {
  const denied = names.filter((name) => isDenied(denials, name));
  return names.filter((name) => {
    if (name.sense === 'dishes') return isRecipeUntold(tokens, name, denied);
    return name.sense !== 'implied' || isSourceUntold(tokens, name);
  });
}
