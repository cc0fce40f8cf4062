/** Drops a plural ending. The result need not be a word: it only has to be the same for both forms. */
export function keyOf(spelling: string): string {
  const last = spelling[spelling.length - 1];
  if (spelling.length < 4 || (last !== 's' && last !== 'e')) return spelling;
  const word = last === 's' && !spelling.endsWith('ss') ? spelling.slice(0, -1) : spelling;
  if (word.length < 5 || !word.endsWith('e')) return word;
  if (word.endsWith('ie')) return `${word.slice(0, -2)}y`;
  return /(?:o|ch|sh|x)e$/.test(word) ? word.slice(0, -1) : word;
}
