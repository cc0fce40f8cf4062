const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NOT_ASCII = /[^\0-\x7f]/;

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_SPELLING: Record<string, string> = { đ: 'd', ð: 'd', ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o', ł: 'l', ı: 'i' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_SPELLING).join('')}]`, 'g');

/** Lower case without accents, so that "Đậu", "DAU" and "dau" compare equal. */
export function foldText(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_SPELLING[letter] ?? letter);
}
