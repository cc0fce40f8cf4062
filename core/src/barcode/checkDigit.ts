/** GS1's modulo 10: from the right, digits weigh 3, 1, 3... so zeros in front change nothing. */
export function withCheckDigit(body: string): string {
  let sum = 0;
  for (let place = 1; place <= body.length; place += 1) sum += Number(body[body.length - place]) * (place % 2 ? 3 : 1);
  return `${body}${(10 - (sum % 10)) % 10}`;
}

export const hasValidCheckDigit = (digits: string): boolean => withCheckDigit(digits.slice(0, -1)) === digits;
