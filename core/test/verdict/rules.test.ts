import type { Product, Profile } from '@scanner/core/model';
import { LIMIT_LIST, SUBSTANCE_RULES } from '@scanner/core/verdict';
import { ADDITIVE_FAMILIES, SUBJECTS } from '@scanner/core/vocabulary';
import { describe, expect, test } from 'vitest';
import { aged, judged, product, verdictOn } from './fixtures';

type Case = [product: Partial<Product> | string, who: Partial<Profile>, verdict: string];
const check = (cases: Case[]) =>
  test.each(cases)('%j for %j is %s', (fields, who, verdict) => expect(judged(fields, who)).toBe(verdict));

const cosmetic = (ingredientsText: string): Partial<Product> => ({ category: 'cosmetic', ingredientsText });
const toy = (ingredientsText: string): Partial<Product> => ({ category: 'toy', ingredientsText });
const child = aged(6);

describe('sugar and salt', () => {
  test.each<['sugar' | 'salt', Partial<Profile>, number, string]>([
    ['sugar', {}, 22.5, 'uk_front_of_pack'],
    ['sugar', aged(13), 22.5, 'uk_front_of_pack'],
    ['sugar', aged(12), 10, 'app_stricter_limit'],
    ['sugar', { conditions: ['diabetes'] }, 10, 'app_stricter_limit'],
    ['sugar', { conditions: ['hypertension'] }, 22.5, 'uk_front_of_pack'],
    ['salt', {}, 1.5, 'uk_front_of_pack'],
    ['salt', aged(13), 1.5, 'uk_front_of_pack'],
    ['salt', aged(12), 0.75, 'app_stricter_limit'],
    ['salt', { conditions: ['hypertension'] }, 0.75, 'app_stricter_limit'],
    ['salt', { conditions: ['cardiovascular'] }, 0.75, 'app_stricter_limit'],
    ['salt', { conditions: ['kidney_disease'] }, 0.75, 'app_stricter_limit'],
    ['salt', { conditions: ['diabetes'] }, 1.5, 'uk_front_of_pack'],
  ])('%s for %j is limited to %d g', (nutrient, who, limit, source) => {
    const reasonsAt = (grams: number) => verdictOn(product({ [`${nutrient}Per100g`]: grams }), who).reasons;
    expect(reasonsAt(limit)).toEqual([]);
    expect(reasonsAt(limit + 0.01)).toMatchObject([{ rule: `high_${nutrient}`, level: 'caution', limit, source }]);
  });

  check([
    [{ sugarPer100g: 100 }, {}, 'caution high_sugar:sugar'],
    [{ sugarPer100g: 100.1 }, {}, 'suitable'],
    [{ ...cosmetic('Aqua, glycerin, sodium benzoate'), sugarPer100g: 50 }, {}, 'suitable'],
  ]);
});

describe('allergens', () => {
  check([
    [{ allergenTags: ['en:peanuts'] }, { allergies: ['peanut'] }, 'conflict allergen:peanut'],
    [{ allergenTags: ['de:Milch und Milcherzeugnisse'] }, { allergies: ['milk'] }, 'conflict allergen:milk'],
    [{ allergenTags: ['en:molluscs'] }, { allergies: ['seafood', 'fish'] }, 'conflict allergen:seafood'],
    [{ allergenTags: ['en:nuts'] }, { allergies: ['peanut'] }, 'suitable'],
    [{ traceTags: ['en:sesame-seeds'] }, { allergies: ['sesame'] }, 'conflict allergen_traces:sesame'],
    [{ additiveTags: ['en:e1105'] }, { allergies: ['egg'] }, 'conflict allergen:egg'],
    ['Rice, soybean oil', { allergies: ['soy'] }, 'caution allergen_exempt:soy'],
    [
      { ingredientsText: 'Rice, soybean oil', allergenTags: ['en:soybeans'] },
      { allergies: ['soy'] },
      'conflict allergen:soy',
    ],
    ['Rice, nuts', { allergies: ['peanut'] }, 'caution allergen_unspecified:peanut'],
    ['Oats, raisins', { allergies: ['gluten'] }, 'conflict allergen:gluten'],
    ['Gluten-free oats, raisins', { allergies: ['gluten'] }, 'caution gluten_free_oats:gluten'],
    ['Oats, raisins. Gluten free.', { allergies: ['gluten'] }, 'caution gluten_free_oats:gluten'],
    [
      { ingredientsText: 'Oats', labelTags: ['en:no-gluten'] },
      { allergies: ['gluten'] },
      'caution gluten_free_oats:gluten',
    ],
    ['Gluten-free rice flour, oats', { allergies: ['gluten'] }, 'conflict allergen:gluten'],
  ]);
});

describe('typed allergies, conditions and avoid terms', () => {
  check([
    ['Sugar, kiwis', { allergies: ['peanuts, Kiwi'] }, 'conflict own_allergy:Kiwi'],
    ['Sucre, arachides', { allergies: ['peanuts, Kiwi'] }, 'conflict allergen:peanut'],
    ['Rice, prawns', { allergies: ['dị ứng tôm'] }, 'conflict allergen:seafood'],
    ['Sucre, fruits à coque', { allergies: ['cashew'] }, 'conflict allergen:tree_nuts'],
    ['Sugar, peanuts', { allergies: ['nuts'] }, 'conflict allergen:peanut'],
    ['Wasser, Selleriesaft', { allergies: ['celery'] }, 'conflict own_allergy:celery'],
    [{ traceTags: ['en:mustard'] }, { allergies: ['mù tạt'] }, 'conflict own_allergy_traces:mù tạt'],
    ['Cà chua, muối', { allergies: ['cá'] }, 'suitable'],
    ['Sucre, farine de riz', { allergies: ['quince'] }, 'caution term_unchecked:quince'],
    ['Sugar, rice flour', { allergies: ['quince'] }, 'suitable'],
    ['Sucre, huile de palme', { avoidTerms: ['palm oil'] }, 'conflict avoid_term:palm oil'],
    ['Sugar, whey', { avoidTerms: ['Dairy'] }, 'conflict avoid_term:Dairy'],
    ['Sugar, milk', { avoidTerms: ['whey'] }, 'caution term_possible:whey'],
    [{ additiveTags: ['en:e322i'] }, { avoidTerms: ['E 322'] }, 'conflict avoid_term:E 322'],
    ['Sucre, framboises', { allergies: ['Berries'] }, 'conflict own_allergy:Berries'],
    ['Rice, lamb', { allergies: ['red meat'] }, 'conflict own_allergy:red meat'],
    ['Rice, chicken', { allergies: ['red meat'] }, 'suitable'],
    ['Rice, chicken', { avoidTerms: ['meat'] }, 'conflict avoid_term:meat'],
    ['Water, E955', { avoidTerms: ['sweeteners'] }, 'conflict avoid_term:sweeteners'],
    ['Rice, aubergine', { allergies: ['eggplant'] }, 'conflict own_allergy:eggplant'],
    ['Rice, tomato', { avoidTerms: ['potato starch'] }, 'suitable'],
    ['Pineapple, sugar', { avoidTerms: ['apple'] }, 'suitable'],
    ['Rice, water. Sugar free.', { avoidTerms: ['sugar'] }, 'suitable'],
    ['Barley, water', { conditions: ['Coeliac disease'] }, 'conflict allergen:gluten'],
    ['Milk, sugar', { conditions: ['lactose intolerance'] }, 'conflict allergen:milk'],
    [{ sugarPer100g: 11 }, { conditions: ['tiểu đường type 2'] }, 'caution high_sugar:sugar'],
    [{ saltPer100g: 1 }, { conditions: ['low blood pressure'] }, 'suitable'],
  ]);

  test('names the conditions that have no rule', () => {
    expect(verdictOn(product(), { conditions: ['diabetes, gout', 'Asthma'] }).conditionsWithoutRule).toEqual([
      'gout',
      'Asthma',
    ]);
  });

  test('says that a diet was not checked', () => {
    expect(verdictOn(product(), { avoidTerms: ['Vegan, kiwi'] }).conditionsWithoutRule).toEqual(['Vegan']);
  });
});

describe('pregnancy, age and kidneys', () => {
  const beer = { categoryTags: ['en:beverages', 'en:alcoholic-beverages'] };
  check([
    [cosmetic('Aqua, Retinol'), { pregnant: true }, 'conflict retinoid:retinoids'],
    [cosmetic('Aqua, Glycerin, Vitamin A'), { pregnant: true }, 'conflict retinoid:retinoids'],
    ['Rice, vitamin A', { pregnant: true }, 'suitable'],
    [cosmetic('Aqua, Glycerin, Glyceryl Diretinoate'), { breastfeeding: true }, 'conflict retinoid:retinoids'],
    [cosmetic('Aqua, Retinol'), {}, 'suitable'],
    [cosmetic('Aqua, Phloretin, Cetyl Alcohol'), { pregnant: true }, 'suitable'],
    ['Rice, retinyl palmitate, spirit vinegar, pâte de cacao', { pregnant: true }, 'suitable'],
    [beer, { pregnant: true }, 'conflict alcohol_pregnancy:alcohol'],
    [beer, { breastfeeding: true }, 'caution alcohol_breastfeeding:alcohol'],
    [beer, aged(17), 'conflict alcohol_under_age:alcohol'],
    [beer, aged(18), 'suitable'],
    [{ categoryTags: ['en:beers', 'en:non-alcoholic-beers'] }, aged(15), 'suitable'],
    [{ alcoholPercent: 12 }, aged(15), 'conflict alcohol_under_age:alcohol'],
    ['Water, barley malt, hops', aged(15), 'conflict alcohol_under_age:alcohol'],
    ['Red wine, sugar, spices', aged(15), 'conflict alcohol_under_age:alcohol'],
    ['Red wine vinegar, sugar, rum', aged(15), 'suitable'],
    ['Foie de porc, lait cru', { pregnant: true }, 'caution pregnancy_food:liver pregnancy_food:raw_milk'],
    ['Swordfish, salt', { pregnant: true }, 'caution pregnancy_food:high_mercury_fish'],
    ['Water, caffeine', child, 'caution caffeine:caffeine'],
    ['Water, caffeine', aged(13), 'suitable'],
    ['Water, sugar. Caffeine free.', child, 'suitable'],
    ['Rice, honey', aged(0), 'conflict honey_infant:honey'],
    ['Rice, honey', aged(1), 'suitable'],
    ['Khế, đường', { conditions: ['kidney_disease'] }, 'conflict kidney_star_fruit:star_fruit'],
    [
      'Rice, E450, potassium chloride',
      { conditions: ['kidney_disease'] },
      'caution kidney_additive:phosphates kidney_additive:potassium_additives',
    ],
    [toy('PVC, plastic, DEHP'), aged(12), 'conflict restricted_for_children:dehp'],
    [toy('PVC, plastic, DEHP'), aged(13), 'suitable'],
    [toy('Wood, lead-free paint. No phthalates.'), child, 'suitable'],
    [toy('Water, glue, geraniol'), child, 'conflict restricted_for_children:toy_fragrances'],
    [cosmetic('Aqua, Geraniol, Talc, Methylparaben'), child, 'suitable'],
    [cosmetic('Aqua, Salicylic Acid'), child, 'conflict restricted_for_children:salicylic_acid'],
  ]);

  test('the reader has names for every substance that a rule lists', () => {
    const nameless = SUBSTANCE_RULES.flatMap(({ subjects }) => subjects).filter((id) =>
      [id, ...(ADDITIVE_FAMILIES[id]?.codes ?? [])].every(
        (key) => Object.keys(SUBJECTS[key]?.names ?? {}).length === 0,
      ),
    );
    expect(nameless).toEqual([]);
  });
});

describe('the limit list', () => {
  check([
    ['Rice, monosodium glutamate', {}, 'caution limited_additive:e621'],
    ['Rice, partially hydrogenated palm oil', {}, 'caution limited_additive:partially_hydrogenated_oil'],
    ['Rice, sucralose', {}, 'suitable'],
    ['Rice, sucralose', child, 'caution limited_additive:e955'],
    ['Rice, thiamine mononitrate, distarch phosphate, citric acid', child, 'suitable'],
    ['Rice, water. May contain sulphites.', {}, 'suitable'],
  ]);

  test('flags every number on it for a child, and for an adult only those limited for everyone', () => {
    for (const { family, limitedFor } of LIMIT_LIST) {
      for (const code of ADDITIVE_FAMILIES[family].codes) {
        const flagged = `caution limited_additive:${code}`;
        expect(judged({ additiveTags: [`en:${code}`] }, child)).toBe(flagged);
        expect(judged(`Rice, ${code}`)).toBe(limitedFor === 'everyone' ? flagged : 'suitable');
      }
    }
  });
});

describe('a list that could not be checked', () => {
  const unchecked = 'caution ingredients_unchecked:ingredients';
  const cutAtField = `${'rice, '.repeat(41)}sea sugar`;
  check([
    ['', {}, 'suitable'],
    ['', { conditions: ['diabetes'] }, 'suitable'],
    ['', aged(13), 'suitable'],
    ['', aged(12), unchecked],
    ['', { allergies: ['milk'] }, unchecked],
    ['', { avoidTerms: ['pork'] }, unchecked],
    ['', { pregnant: true }, unchecked],
    ['', { breastfeeding: true }, unchecked],
    ['', { conditions: ['kidney_disease'] }, unchecked],
    [{ ingredientsText: '', sugarPer100g: undefined, saltPer100g: -1 }, {}, unchecked],
    [cosmetic(''), {}, unchecked],
    ['Rýže, sůl, syrovátka', { allergies: ['milk'] }, unchecked],
    ['Sugar, chocolate (cocoa, sugar', { allergies: ['milk'] }, unchecked],
  ]);

  test('includes one cut at a database field, and one past the limit', () => {
    expect(cutAtField).toHaveLength(255);
    expect(judged(cutAtField, { allergies: ['milk'] })).toBe(unchecked);
    expect(judged('rice, '.repeat(4000), { allergies: ['milk'] })).toBe(unchecked);
  });
});
