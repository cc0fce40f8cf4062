const GROUP_SEPARATOR = '\u001d';

/** What a scanner may put in front of the data to name the kind of symbol, such as `]d2`. */
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d/;

const DIGITAL_LINK = /^https?:\/\/[^/?#\s]+(?:\/[^/?#\s]*)*?\/(?:01|gtin)\/(\d{12,14}|\d{8})(?:[/?#]|$)/i;
const BRACKETED = /^(?:\(\d{2,4}\)[^(]*)*?\(01\) ?(\d{14})(?!\d)/;

/** Fields that no separator follows, by their first two digits: the length of the identifier and its data. */
const FIXED_LENGTHS: [identifier: RegExp, length: number][] = [
  [/^00/, 20],
  [/^(0[23]|41)/, 16],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
];

function gtinOfElementString(text: string): string | undefined {
  for (let rest of text.split(GROUP_SEPARATOR)) {
    while (rest) {
      const gtin = /^01(\d{14})/.exec(rest)?.[1];
      if (gtin) return gtin;
      rest = rest.slice(FIXED_LENGTHS.find(([identifier]) => identifier.test(rest))?.[1] ?? rest.length);
    }
  }
  return undefined;
}

/**
 * The GTIN inside a GS1 element string or a Digital Link, which is only read and never opened.
 * Bare digits count as an element string only if a camera read them: typed, they are just a number that is too long.
 */
export function embeddedGtin(input: string, scanned: boolean): string | undefined {
  const text = input.replace(SYMBOLOGY_IDENTIFIER, '');
  const marked = scanned || text !== input || text.includes(GROUP_SEPARATOR);
  return (DIGITAL_LINK.exec(text) ?? BRACKETED.exec(text))?.[1] ?? (marked ? gtinOfElementString(text) : undefined);
}
