import { ALLERGENS, type Allergen, type Level, type Product } from '@scanner/core/model';
import { LIMIT_LIST, NUTRIENT_LIMITS, type Findings } from '@scanner/core/verdict';
import { findingsOf } from '../findings';
import type { CatalogueRecord } from '../mapping/mapRecord';

// A shelf is sorted by position: by how many families a product would worry, then by its allergens, then by how little
// known it is. Products alike in the first two form a section, so a search can jump over a family's allergens without
// reading the products that hold them. A position only guides the search; the rules judge every product that is offered.

/** The grade of worry that makes a product a Caution for everyone. */
const WORRIES_EVERYONE = 2;
const ALLERGEN_SETS = 2 ** ALLERGENS.length;
const SECTION_SIZE = 16;

/** A set of allergens, one bit each. */
export const allergenBits = (isIn: (allergen: Allergen) => boolean): number =>
  ALLERGENS.reduce((bits, allergen, index) => (isIn(allergen) ? bits | (1 << index) : bits), 0);

/** A food with no nutrition at all is often no food: shaving foam has been filed among the chocolate spreads. */
export const isDoubtfulFood = ({ category, sugarPer100g, saltPer100g }: Product): boolean =>
  category === 'food' && sugarPer100g === undefined && saltPer100g === undefined;

/** 0 if its sugar and salt worry nobody, and 1 if they worry some or one is unknown. */
function nutrientWorryOf(product: Product): number {
  const grams = { sugar: product.sugarPer100g, salt: product.saltPer100g };
  const isOver = (limit: 'general' | 'stricter', unknown: number) =>
    NUTRIENT_LIMITS.some((limits) => (grams[limits.nutrient] ?? unknown) > limits[limit]);
  if (isOver('general', 0) || isDoubtfulFood(product)) return WORRIES_EVERYONE;
  return isOver('stricter', Infinity) ? 1 : 0;
}

interface Hazards {
  worry: number;
  allergens: number;
}

function hazardsIn({ subjects }: Findings): Hazards {
  const limited = LIMIT_LIST.filter(({ family }) => subjects.has(family));
  return {
    worry: limited.some(({ limitedFor }) => limitedFor === 'everyone') ? WORRIES_EVERYONE : Math.min(1, limited.length),
    allergens: allergenBits((allergen) => ['contains', 'traces'].includes(subjects.get(allergen)?.presence ?? '')),
  };
}

const TAGS_REMEMBERED = 5_000;
const tagHazards = new Map<string, Hazards>();

/** A few hundred tags recur in millions of records, so each is read once, as if it were all that a product had. */
function hazardsOfTag(tag: string, product: Product): Hazards {
  if (tagHazards.size > TAGS_REMEMBERED) tagHazards.clear();
  const hazards =
    tagHazards.get(tag) ??
    hazardsIn(findingsOf({ ...product, ingredientsText: '', allergenTags: [tag], traceTags: [], additiveTags: [] }));
  tagHazards.set(tag, hazards);
  return hazards;
}

/** Undefined for a product that can be nobody's alternative. */
export function positionOf({ product, scans = 0 }: CatalogueRecord): number | undefined {
  const { allergenTags, traceTags, additiveTags } = product;
  if (product.obsolete || !product.name || !product.ingredientsText) return undefined;

  let worry = nutrientWorryOf(product);
  let allergens = 0;
  const note = (hazards: Hazards) => {
    // The limit list is about food alone.
    if (product.category === 'food') worry = Math.max(worry, hazards.worry);
    allergens |= hazards.allergens;
  };
  for (const tag of allergenTags.concat(traceTags, additiveTags)) note(hazardsOfTag(tag, product));

  // Reading every list would slow an import by half. So the tags are taken at their word, unless they would put the
  // product at the front of the shelf, where every family looks first.
  if (allergens === 0 && worry < WORRIES_EVERYONE) {
    // A copy, so that the reading is not kept for as long as the record waits in a batch.
    const findings = findingsOf({ ...product });
    if (!findings.ingredientsRead) return undefined;
    note(hazardsIn(findings));
  }

  const fame = Math.min(SECTION_SIZE - 1, Math.floor(Math.log2(Math.max(0, scans) + 1)));
  return (worry * ALLERGEN_SETS + allergens) * SECTION_SIZE + (SECTION_SIZE - 1 - fame);
}

const sectionOf = (position: number) => Math.floor(position / SECTION_SIZE);

export const holdsAny = (position: number, allergens: number): boolean => (sectionOf(position) & allergens) !== 0;

/** Where the next section begins that holds none of these allergens. */
export function nextSectionWithout(position: number, allergens: number): number {
  let section = sectionOf(position) + 1;
  while (section & allergens) section += 1;
  return section * SECTION_SIZE;
}

/** Where the products end that can be safer than one at this level. */
export const endOfSafer = (level: Level): number =>
  (level === 'conflict' ? WORRIES_EVERYONE + 1 : WORRIES_EVERYONE) * ALLERGEN_SETS * SECTION_SIZE;
