// Volunteers and many apps write the provider's records, so any field can hold anything. Each of these readers gives
// what it can use and otherwise nothing: one odd field never loses the product.

export type ProviderRecord = Readonly<Record<string, unknown>>;

export const isRecord = (value: unknown): value is ProviderRecord =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const asRecord = (value: unknown): ProviderRecord => (isRecord(value) ? value : {});

export function asText(value: unknown): string | undefined {
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string') return undefined;
  // PostgreSQL cannot store a NUL.
  return (value.includes('\0') ? value.replaceAll('\0', ' ') : value).trim() || undefined;
}

/** A comma before exactly three digits could mark thousands, so `1,250` is unknown, but `0,125` and `1,5` are read. */
const DECIMAL = /^[<~≈]?\s*(-?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?|0,\d+|\d+,(?:\d{1,2}|\d{4,}))\s*g?$/i;

export function asNumber(value: unknown): number | undefined {
  if (typeof value === 'number') return value;
  const digits = DECIMAL.exec(asText(value) ?? '')?.[1];
  return digits === undefined ? undefined : Number(digits.replace(',', '.'));
}

/** Reads a list, or the same list joined with commas. */
export function asTags(value: unknown): string[] {
  const entries: unknown[] = Array.isArray(value) ? value : (asText(value)?.split(',') ?? []);
  return [...new Set(entries.map(asText))].filter((tag) => tag !== undefined);
}

export const isTicked = (value: unknown): boolean => value === 'on' || value === true || value === 1 || value === '1';
