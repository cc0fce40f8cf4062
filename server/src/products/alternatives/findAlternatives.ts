import type { Alternatives } from '@scanner/core/api';
import { isSample, LIMITS, severity, type KnownProduct, type Level, type Product } from '@scanner/core/model';
import { assess, chosenMembers, type Family } from '@scanner/core/verdict';
import type { Context } from '../../context';
import { loadKnownProducts } from '../../productNotes/knownProducts';
import { loadFamily } from '../../profiles/queries';
import { catalogueKeys } from '../barcodes';
import { waitForProvider, type Provider } from '../provider';
import { candidatesOfKind } from './candidates';
import { countryTagOf } from './countries';
import { kindsOf } from './kinds';
import { allergenBits, endOfSafer, isDoubtfulFood } from './positions';

interface Wish {
  userId: string;
  /** None means the whole family. */
  memberIds: readonly string[];
  /** ISO 3166. */
  country?: string;
}

interface Search extends Wish {
  scanned: Product;
  scannedLevel: Level;
  family: Family;
  countryTag?: string;
}

/** This bounds the time of a search in which nothing qualifies, whatever the catalogue's size. */
const MOST_PRODUCTS_JUDGED = 120;
const WAIT_FOR_SEARCH_MS = 3_000;

const NUTRIENTS = ['sugarPer100g', 'saltPer100g'] as const;

/** The allergens that are sure to be a Conflict for someone chosen. Typed ones are left to the rules. */
function allergensOf({ family, memberIds }: Search): number {
  const members = family.healthDataGranted ? chosenMembers(family, memberIds) : [];
  return allergenBits((allergen) => members.some(({ allergies }) => allergies.includes(allergen)));
}

/** A candidate that is safer than the scanned product, and so a Conflict for nobody, with what it is ranked by. */
function judge(candidate: KnownProduct, { scanned, scannedLevel, family, memberIds }: Search) {
  const product = candidate.record;
  if (product?.category !== scanned.category) return [];
  // A product must not look safer merely because its record leaves out the sugar or the salt.
  if (NUTRIENTS.some((nutrient) => scanned[nutrient] !== undefined && product[nutrient] === undefined)) return [];
  const assessment = assess(candidate, family, memberIds);
  if (!assessment?.ingredientsRead || severity(assessment.level) >= severity(scannedLevel)) return [];
  const likeness = product.categoryTags.filter((tag) => scanned.categoryTags.includes(tag)).length;
  return [{ product, risk: severity(assessment.level), unknowns: assessment.missingNutrients.length, likeness }];
}

async function searchCatalogue(context: Context, search: Search): Promise<Product[]> {
  const { scanned, scannedLevel, userId, countryTag } = search;
  const unwanted = { allergens: allergensOf(search), fromPosition: endOfSafer(scannedLevel) };
  const seen = new Set(catalogueKeys(scanned.barcode));
  const quest = { scanned, country: countryTag, unwanted, seen };
  const kinds = kindsOf(scanned);
  const found: Product[] = [];
  const doubtful: Product[] = [];
  // One product often has several barcodes, one for each size of pack.
  const names = new Set<string>();
  const isNewName = ({ product: { name, brand = '' } }: { product: Product }) =>
    names.size < names.add(`${name}\n${brand}`.toLowerCase()).size;

  for (const [index, kind] of kinds.entries()) {
    const allowance = (MOST_PRODUCTS_JUDGED - seen.size) / (kinds.length - index);
    const safer: ReturnType<typeof judge> = [];
    const isEnough = () => found.length + safer.length >= LIMITS.alternatives;
    for await (const keys of candidatesOfKind(context, quest, kind, allowance)) {
      if (keys.length === 0) continue;
      // The account's own photograph of a label can show a Conflict that the record does not.
      const candidates = [...(await loadKnownProducts(context, userId, keys)).values()];
      for (const judged of candidates.flatMap((candidate) => judge(candidate, search)).filter(isNewName)) {
        if (isDoubtfulFood(judged.product)) doubtful.push(judged.product);
        else safer.push(judged);
      }
      if (isEnough()) break;
    }
    safer.sort((a, b) => a.risk - b.risk || b.likeness - a.likeness || a.unknowns - b.unknowns);
    found.push(...safer.map(({ product }) => product));
    if (found.length >= LIMITS.alternatives) break;
  }
  return (found.length > 0 ? found : doubtful).slice(0, LIMITS.alternatives);
}

/**
 * Asks the provider for the closest kind and for the widest, as every hazelnut spread will fail a nut allergy alike.
 * The question names no allergen, so the provider learns nothing of the family.
 */
async function topUp(provider: Provider, { scanned, countryTag, userId }: Search) {
  if (scanned.category !== 'food' || isSample(scanned)) return {};
  let isNew = false;
  const fetchKind = async (kind: string) => {
    if ((await provider.fetchKind(kind, countryTag, userId)) === 'just_now') isNew = true;
  };
  const kinds = kindsOf(scanned).filter((_, index, all) => index === 0 || index === all.length - 1);
  const failures = await Promise.all(kinds.map((kind) => waitForProvider(fetchKind(kind), WAIT_FOR_SEARCH_MS)));
  return { isNew, failed: failures.some(Boolean) };
}

/** Safer products of the same kind as one that the catalogue holds, the closest kind first. */
export async function findAlternatives(
  services: Context & { provider: Provider },
  key: string,
  wish: Wish,
): Promise<Alternatives> {
  const family = await loadFamily(services, wish.userId);
  const known = (await loadKnownProducts(services, wish.userId, [key])).get(key);
  const scannedLevel = known && assess(known, family, wish.memberIds)?.level;
  if (!known?.record || !scannedLevel || scannedLevel === 'suitable') return { products: [] };

  const countryTag = wish.country && countryTagOf(wish.country);
  const search = { ...wish, scanned: known.record, scannedLevel, family, countryTag };
  const found = await searchCatalogue(services, search);
  if (found.length >= LIMITS.alternatives) return { products: found };

  const { isNew, failed } = await topUp(services.provider, search);
  return { products: isNew ? await searchCatalogue(services, search) : found, searchFailed: failed || undefined };
}
