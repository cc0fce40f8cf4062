import { isAdditiveCode, readLabel } from '@scanner/core/label';
import { isAllergen, LIMITS, type Category } from '@scanner/core/model';
import { describe, expect, test } from 'vitest';

const SIGNS = { contains: '', traces: '~', exempt: '?', unspecified: '?' };

/** The allergens on a label, as "milk ~egg ?soy": contained, in traces, and possible. */
function allergensIn(text: string, category?: Category): string {
  const found = readLabel(text, category).mentions.flatMap(({ subject, presence }) =>
    isAllergen(subject) && presence !== 'denied' ? [SIGNS[presence] + subject] : [],
  );
  return [...new Set(found)].join(' ');
}

const KINDS: Record<string, [text: string, allergens: string][]> = {
  'hidden names': [
    ['Semolina, whey, tahina', 'gluten milk sesame'],
    ['Églefin, reblochon, sel', 'fish milk'],
    ['Vino, conservante: E 1105', 'egg'],
    ['Polpo, bottarga, pinoli', 'seafood fish tree_nuts'],
    ['Swordfish, lemon', 'fish'],
  ],
  lookalikes: [
    ['Shea butter, nutmeg, buckwheat, coconut cream', ''],
    ['Almond milk, salt', 'tree_nuts'],
    ['Almond milk chocolate', 'tree_nuts milk'],
    ['Olive denocciolate, grano saraceno', ''],
    ['Coffee (Brazil, Peru)', ''],
    ['Café en grain', ''],
    ['Sunflower lecithin, lécithine de colza', ''],
  ],
  'dishes with no recipe': [
    ['Rice, digestive biscuit pieces, salt', '?gluten ?milk'],
    ['Rice, basil pesto (12%), salt', '?milk ?tree_nuts'],
    ['Rice, mayonnaise (10%) (organic), soy sauce (5%)', '?egg ?gluten soy'],
    ['Zucker, Butterkekse, Salz', 'milk ?gluten ?milk'],
    ['Rice, pesto (12%) (basil, oil), salt', ''],
    ['Pesto and dressing (oil, vinegar)', '?milk ?tree_nuts'],
    ['Dairy-free white chocolate, toffee flavouring', ''],
    ['Gluten-free rice, white bread', '?gluten'],
    ['Rice noodles, ginger beer, ricetta originale, sucre roux', ''],
    ['Wasser, Worcestershiresauce, Salz', '?fish'],
  ],
  'foods with no source': [
    ['Organic whole grain flour, salt', '?gluten'],
    ['Flour (calcium carbonate, iron), salt', '?gluten'],
    ['Vollkornmehl, Salz', '?gluten'],
    ['Organic rice flour, farine complète de riz, flour (organic maize)', ''],
  ],
  'German compounds': [
    ['Ziegenmilchpulver, Dinkelvollkornschrot', 'milk gluten'],
    ['Kokosmilchpulver, Milchsäurebakterien, Kartoffeleiweiß', ''],
    ['Erdnussbutter, Salz', 'peanut'],
  ],
  Vietnamese: [
    ['Cá, cà chua, muối', 'fish'],
    ['Cà tím, cà rốt, me, muối', ''],
    ['Thanh phan: bot mi, sua, tom, muoi', 'gluten milk seafood'],
    ['Đường, mẻ, muối', '?sesame'],
    ['Thanh phan: gao, duong, me, muoi', '?sesame'],
    ['Gạo, cua, muối. Sản phẩm của Việt Nam.', 'seafood'],
    ['Gạo, muối. Sản phẩm của Việt Nam.', ''],
    ['Cá chua ngọt, đường, ớt', 'fish'],
    ['Đậu nành, nước', 'soy'],
    ['Gạo, muối. Sản phẩm không chứa gluten, sữa và trứng.', ''],
    ['Thit bo, muoi, duong, bo sung sat', ''],
    ['Khoai tây cắt lát, muối. Sản xuất tại thôn Đông, đóng nút chai.', ''],
    ['Sugar, salt, ca. 5% rice', ''],
  ],
  denials: [
    ['Gluten-free bread mix, milk', 'milk'],
    ['Rice. This product does not contain wheat, egg or soy.', ''],
    ['Rice. Wheat, egg and dairy free.', ''],
    ['Lactose-free yogurt', 'milk'],
    ['Farine sans gluten et oeufs.', 'egg'],
    ['Harina de arroz libre de gluten y huevo.', 'egg'],
    ['Sans gluten, lait, sucre', 'milk'],
    ['Eggs free range, sugar', 'egg'],
    ['Milk and gluten free rice flour', 'milk'],
    ['Rice. We cannot guarantee that it is sesame free.', '~sesame'],
    ['Rice. Not dairy free.', 'milk'],
  ],
  statements: [
    ['Rice (may contain soy), milk', '~soy milk'],
    ['Rice. May contain egg. Contains fish.', '~egg fish'],
    ['Rice. Packed in a facility that also handles sesame', '~sesame'],
    ['Rice. Milk may be present.', '~milk'],
    ['Rice, soybean oil, wheat glucose syrup', '?soy ?gluten'],
    ['Rice. Contains soybean oil.', 'soy'],
    ['Rice, unrefined soybean oil', 'soy'],
    ['Rice. Contains wheat soy milk', 'gluten soy milk'],
    ['Flour, lecithin, nuts', '?gluten ?soy ?peanut tree_nuts'],
    ['Rice flour, flour (rice, potato)', ''],
  ],
  'broken and misread words': [
    ['Sugar, Mik, peanvts, sesarne', 'milk peanut sesame'],
    ['Sucre, ceufs, farine deblé', 'egg gluten'],
    ['Zucker, Haselniisse, Vollmi-\nlchpulver', 'tree_nuts milk'],
    ['SUGARMILKCOCOA', 'milk'],
    ['Sugar, W heat flour, M I L K, se same, pra.wns', 'gluten milk sesame seafood'],
    ['Coconut\nMilk\nSugar', 'milk'],
    ['Millet, batter, bitter melon, silk, Lactobacillus casei', ''],
    ['Moringa, oligo-éléments, Laktase, glucono delta-lactona', ''],
  ],
};

describe.each(Object.entries(KINDS))('%s', (_kind, cases) => {
  test.each(cases)('%j', (text, allergens) => expect(allergensIn(text)).toBe(allergens));
});

test('reads INCI names, and a cream is not dairy', () => {
  expect(allergensIn('Hand cream: Aqua, Prunus Amygdalus Dulcis Oil, Salmo Ovum', 'cosmetic')).toBe('tree_nuts fish');
  expect(allergensIn('Aqua, Lactic Acid, Shellac, Arachidyl Alcohol, Glycine, Pistacia Lentiscus', 'cosmetic')).toBe(
    '',
  );
});

test.each([
  ['Sugar, E102, E 110, e-129, INS 621, E322i, E150d', 'e102 e110 e129 e621 e322 e150d'],
  ['Sugar, colours (102, 124), chất bảo quản (211)', 'e102 e124 e211'],
  ['Sugar, stabiliser (potassium alginate (402))', 'e402'],
  ['Sugar, tartrazine, FD&C Red No. 40', 'e102 e129'],
  ['Amaranth, sugar 102 g, batch 211, vitamin E 400 IU', ''],
])('finds the additives of %j', (text, codes) => {
  const subjects = readLabel(text).mentions.map(({ subject }) => subject);
  expect(new Set(subjects.filter(isAdditiveCode))).toEqual(new Set(codes.split(' ').filter(Boolean)));
});

test.each([
  ['Water', 'read'],
  ['Contains: water, sugar, lemon juice', 'read'],
  ['Ingredients: rice, sugar, salt, cocoa, palm oil. Składniki: ryż, cukier, sól, kakao, olej palmowy.', 'read'],
  ['Ryż, sól. Może zawierać mleko.', 'not_understood'],
  ['Água, açúcar, sal, aroma natural, ácido cítrico', 'not_understood'],
  ['Sugar, salt, rýže, sušená syrovátka, koření', 'not_understood'],
  ['Sugar, cocoa, palm oil, salt, rice, 全脂奶粉', 'not_understood'],
  ['Сахар, какао, сыворотка', 'not_understood'],
  ['xq zzkr wpfl', 'not_understood'],
  ['', 'no_list'],
  ['Sugar, see pack', 'no_list'],
  ['Chocolate cake', 'no_list'],
  ['May contain nuts.', 'no_list'],
  ['Protein 5g Fat 3g Sugars 10g Salt 1g', 'no_list'],
  ['Sugar, cocoa, salt…', 'cut_short'],
  ['Sugar, cocoa. May contain:', 'cut_short'],
  ['Sugar, chocolate (cocoa, sugar', 'broken_off'],
  ['palm kernel), sugar, cocoa, salt.', 'broken_off'],
  ['1) Sugar, cocoa, salt.', 'read'],
  ['Sugar, xanthan gum, potassi', 'broken_off'],
])('%j is %s', (text, readability) => expect(readLabel(text).readability).toBe(readability));

test('refuses a text past the limit, and reads one at it to the end', () => {
  const atLimit = 'sugar, '
    .repeat(3000)
    .slice(0, LIMITS.labelLength - 6)
    .concat(', milk');
  expect(allergensIn(atLimit)).toBe('milk');
  expect(readLabel(`${atLimit}.`).readability).toBe('too_long');
});
