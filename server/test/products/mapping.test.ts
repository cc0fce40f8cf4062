import { productSchema } from '@scanner/core/model';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAPPED_FIELDS, mapRecord } from '../../src/products/mapping/mapRecord';
import { shelve } from '../../src/products/saveRecords';

const ORIGIN = { barcode: '4000000000013', category: 'food', fetchedAt: '2026-05-01T00:00:00.000Z' } as const;
const map = (record: object) => mapRecord({ code: ORIGIN.barcode, ...record }, ORIGIN).product;
const IMAGES = 'https://images.openfoodfacts.org/images/products';

it('maps every field', () => {
  const product = map({
    lang: 'en',
    product_name: ' Nuts &amp; cocoa\n',
    brands: 'Orchard, Orchard Group',
    quantity: '400 g',
    image_url: `${IMAGES}/400/000/000/0013/front_en.7.400.jpg`,
    ingredients_text: 'Sugar, _hazelnuts_',
    allergens_tags: ['en:nuts'],
    traces_tags: ['en:peanuts'],
    additives_tags: ['en:e322'],
    categories_tags: ['en:spreads'],
    countries_tags: ['en:france'],
    labels_tags: ['en:organic'],
    nutriments: { sugars_100g: 56.3, salt_100g: 0.107, alcohol_100g: 0 },
    obsolete: 'on',
    last_modified_t: 1_700_000_000,
  });
  expect(product).toEqual({
    ...ORIGIN,
    name: 'Nuts & cocoa',
    brand: 'Orchard',
    packSize: '400 g',
    imageUrl: `${IMAGES}/400/000/000/0013/front_en.7.400.jpg`,
    ingredientsText: 'Sugar, _hazelnuts_',
    language: 'en',
    allergenTags: ['en:nuts'],
    traceTags: ['en:peanuts'],
    additiveTags: ['en:e322'],
    categoryTags: ['en:spreads'],
    countryTags: ['en:france'],
    labelTags: ['en:organic'],
    sugarPer100g: 56.3,
    saltPer100g: 0.107,
    alcoholPercent: 0,
    obsolete: true,
    source: 'food_db',
    lastModifiedAt: '2023-11-14T22:13:20.000Z',
  });
});

describe('nutrients', () => {
  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['< 0.5 g', 0.5],
    ['1e-05', 0.00001],
    [0, 0],
    ['', undefined],
    [null, undefined],
    ['1,250', undefined],
    ['traces', undefined],
    [-1, undefined],
    [100.1, undefined],
  ])('sugar given as %j is %s', (sugars_100g, grams) => {
    expect(map({ nutriments: { sugars_100g } }).sugarPer100g).toBe(grams);
  });

  it.each([
    [{ sodium_100g: '0.3' }, 0.75],
    [{ sodium_100g: 0 }, 0],
    [{ salt_100g: 900, sodium_100g: 0.4 }, 1],
    [{ sodium_100g: 41 }, undefined],
    [{ salt_prepared_100g: 0.1 }, undefined],
  ])('salt from %j is %s', (nutriments, grams) => expect(map({ nutriments }).saltPer100g).toBe(grams));

  it("reads the exports' shape, but not its estimates or prepared values", () => {
    const nutrients = { sugars: { value: 12, unit: 'g' }, sodium: { value: 400, unit: 'mg' } };
    const withSet = (set: object) => map({ nutrition: { aggregated_set: { per: '100g', nutrients, ...set } } });
    expect(withSet({ preparation: 'as_sold' })).toMatchObject({ sugarPer100g: 12, saltPer100g: 1 });
    expect(withSet({ preparation: 'prepared' }).sugarPer100g).toBeUndefined();
    expect(withSet({ per: 'serving' }).sugarPer100g).toBeUndefined();
    expect(withSet({ nutrients: { sugars: { value: 2, source: 'estimate' } } }).sugarPer100g).toBeUndefined();
  });
});

describe('the ingredient list', () => {
  const FRENCH = 'Sucre, farine de blé, noisettes, lait écrémé en poudre, sel';
  const ENGLISH = 'Sugar, wheat flour, hazelnuts, skimmed milk powder, salt';
  const POLISH = 'Cukier, mąka pszenna, orzechy laskowe, mleko w proszku, sól';
  const french = (fields: object) => map({ lang: 'fr', ingredients_text: FRENCH, ...fields });

  it('is the English one where that says as much', () => {
    expect(french({ ingredients_text_en: ENGLISH })).toMatchObject({ ingredientsText: ENGLISH, language: 'en' });
  });

  it.each([
    ['leaves out an allergen', 'Sugar, wheat flour, cocoa butter, skimmed milk powder, salt'],
    ['is a stub', 'Wheat, hazelnut, milk'],
    ['is not English at all', POLISH],
  ])('stays the main one if the translation %s', (_, english) => {
    expect(french({ ingredients_text_en: english }).ingredientsText).toBe(FRENCH);
    // The same record, as the provider answers when asked for English.
    const reply = { ingredients_text: english, ingredients_text_languages: { en: english, fr: FRENCH } };
    expect(french(reply)).toMatchObject({ ingredientsText: FRENCH, language: 'fr' });
  });

  it('keeps a warning of traces that the translation drops', () => {
    const warned = `${FRENCH}. Peut contenir des arachides.`;
    expect(
      french({ ingredients_text: warned, ingredients_text_en: ENGLISH, traces_tags: ['en:peanuts'] }).ingredientsText,
    ).toBe(warned);
  });

  it('is one that can be read, rather than a main one that cannot', () => {
    expect(map({ lang: 'pl', ingredients_text: POLISH, ingredients_text_fr: FRENCH }).ingredientsText).toBe(FRENCH);
  });

  it('is a whole one, rather than a main one that is a stub', () => {
    expect(map({ lang: 'en', ingredients_text: 'Sugar', ingredients_text_fr: FRENCH }).ingredientsText).toBe(FRENCH);
  });

  it('comes from any language if the main field is empty', () => {
    expect(map({ ingredients_text: '', ingredients_text_pl: POLISH })).toMatchObject({
      ingredientsText: POLISH,
      language: 'pl',
    });
  });
});

describe('the image', () => {
  it.each([
    [
      'http://static.openfoodfacts.org/images/products/80737506/front_it.3.400.jpg',
      `${IMAGES}/80737506/front_it.3.400.jpg`,
    ],
    ['https://images.openfoodfacts.org.example/images/products/1/front.jpg', undefined],
    ['https://images.openbeautyfacts.org/images/products/1/front.jpg', undefined],
  ])('%s becomes %s', (image_url, kept) => expect(map({ image_url }).imageUrl).toBe(kept));

  it.each([{ front_fr: { rev: '9' } }, { selected: { front: { fr: { rev: 9 } } } }])(
    'is worked out from %j',
    (images) => {
      expect(map({ lang: 'fr', images }).imageUrl).toBe(`${IMAGES}/400/000/000/0013/front_fr.9.400.jpg`);
    },
  );
});

it('no odd field loses the product, or the allergens beside it', () => {
  const field = fc.constantFrom(...MAPPED_FIELDS.filter((name) => name !== 'allergens_tags'), 'nutrition', 'images');
  fc.assert(
    fc.property(fc.dictionary(field, fc.jsonValue({ stringUnit: 'binary' })), (odd) => {
      const { product, position = 0 } = shelve(mapRecord({ allergens_tags: [null, 'en:milk'], ...odd }, ORIGIN));
      expect(productSchema.parse(product).allergenTags).toEqual(['en:milk']);
      expect(Number.isInteger(position)).toBe(true);
    }),
    { seed: 4, numRuns: 500 },
  );
});
