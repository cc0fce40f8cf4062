import type { KnownProduct, Level, Purchase } from '../model';
import { assess, type Assessment, type Family, type MemberVerdict } from '../verdict';

/** A purchase with what is known of its product. */
export interface Entry {
  purchase: Purchase;
  product: KnownProduct;
}

// A journal repeats the same few hundred products, and both keys keep their identity until they change.
const assessed = new WeakMap<Family, WeakMap<KnownProduct, Map<string, Assessment | undefined>>>();

/** Judges a purchase for the members that it is for, by their profiles of today. */
export function assessEntry({ purchase, product }: Entry, family: Family): Assessment | undefined {
  const byProduct = assessed.get(family) ?? new WeakMap<KnownProduct, Map<string, Assessment | undefined>>();
  const byMembers = byProduct.get(product) ?? new Map<string, Assessment | undefined>();
  // Ages move on at New Year.
  const key = `${new Date().getFullYear()} ${purchase.memberIds.join()}`;
  if (!byMembers.has(key)) {
    byMembers.set(key, assess(product, family, purchase.memberIds));
    assessed.set(family, byProduct.set(product, byMembers));
  }
  return byMembers.get(key);
}

export const levelOfEntry = (entry: Entry, family: Family): Level | undefined => assessEntry(entry, family)?.level;

export const conflictsOf = (assessment: Assessment | undefined): MemberVerdict[] =>
  assessment?.verdicts.filter(({ level }) => level === 'conflict') ?? [];

export const memberIdsOf = (verdicts: readonly MemberVerdict[]): string[] => verdicts.map(({ member }) => member.id);

/** Each member once, as "Lan, Minh". */
export const namesOf = (verdicts: readonly MemberVerdict[]): string =>
  [...new Set(verdicts.map(({ member }) => member.name))].join(', ');
