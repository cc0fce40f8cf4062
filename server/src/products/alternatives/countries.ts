import type { Product } from '@scanner/core/model';

/** The country of a product that is sold everywhere, or of which the record does not say. */
export const ANYWHERE = '';

const MOST_COUNTRIES = 60;

/** Where the provider's name is not the one that `Intl` gives. */
const PROVIDER_NAMES: Record<string, string> = {
  BS: 'the-bahamas',
  CD: 'democratic-republic-of-the-congo',
  CG: 'republic-of-the-congo',
  CZ: 'czech-republic',
  HK: 'hong-kong',
  MM: 'myanmar',
  MO: 'macau',
  TR: 'turkey',
};

const regions = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

const slugOf = (name: string) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace('&', 'and')
    .replace('st. ', 'saint ')
    .replace(/[^a-z]+/g, '-');

/** The provider's tag for an ISO 3166 code. */
export function countryTagOf(code: string): string | undefined {
  const name = PROVIDER_NAMES[code] ?? regions.of(code);
  return name && `en:${slugOf(name)}`;
}

export function countriesOf({ countryTags }: Product): string[] {
  const named = countryTags.filter((tag) => tag.length < 60).map((tag) => (tag === 'en:world' ? ANYWHERE : tag));
  return named.length > 0 && named.length <= MOST_COUNTRIES ? named : [ANYWHERE];
}
