import { LANGUAGES, LIMITS, type Category, type Language, type Product } from '@scanner/core/model';
import { plainText } from '@scanner/core/text';
import { imageUrlOf } from './image';
import { withIngredientText } from './ingredientText';
import { nutrientsOf } from './nutrients';
import { asNumber, asTags, asText, isTicked, type ProviderRecord } from './values';

/** One of the provider's records as the catalogue keeps it. */
export interface CatalogueRecord {
  product: Product;
  /** The name in the app's languages, where it differs. */
  localNames?: Partial<Record<Language, string>>;
  /** How many people scanned it in the provider's own app. */
  scans?: number;
}

/** Everything that `mapRecord` reads of a reply. The provider sends many times as much if it is not told. */
export const MAPPED_FIELDS = [
  'code',
  'lang',
  'product_name',
  'generic_name',
  ...LANGUAGES.flatMap((language) => [`product_name_${language}`, `ingredients_text_${language}`]),
  'brands',
  'quantity',
  'image_url',
  'ingredients_text',
  'ingredients_text_languages',
  'allergens_tags',
  'traces_tags',
  'additives_tags',
  'categories_tags',
  'countries_tags',
  'labels_tags',
  'nutriments',
  'obsolete',
  'last_modified_t',
  'unique_scans_n',
];

const CLOCK_SLACK_MS = 60 * 60 * 1000;

/** A date in the future would shield the record from every later change, so it counts as none. */
function lastModifiedOf(record: ProviderRecord): string | undefined {
  const time = (asNumber(record.last_modified_t) ?? 0) * 1000;
  return time > 0 && time < Date.now() + CLOCK_SLACK_MS ? new Date(time).toISOString() : undefined;
}

function asLine(value: unknown): string | undefined {
  const text = asText(value);
  return text && plainText(text).text.replace(/\s+/g, ' ').trim().slice(0, LIMITS.productNameLength);
}

function namesOf(record: ProviderRecord): { name: string; localNames: CatalogueRecord['localNames'] } {
  const local = LANGUAGES.map((language) => [language, asLine(record[`product_name_${language}`])] as const);
  const name =
    asLine(record.product_name) ??
    asLine(record[`product_name_${asText(record.lang)}`]) ??
    local.find(([, text]) => text)?.[1] ??
    asLine(record.generic_name) ??
    '';
  const differing = local.filter(([, text]) => text && text !== name);
  return { name, localNames: differing.length > 0 ? Object.fromEntries(differing) : undefined };
}

export function mapRecord(
  record: ProviderRecord,
  { barcode, category, fetchedAt }: { barcode: string; category: Category; fetchedAt: string },
): CatalogueRecord {
  const { name, localNames } = namesOf(record);
  const product = withIngredientText(
    {
      barcode,
      category,
      name,
      brand: asLine(asTags(record.brands)[0]),
      imageUrl: imageUrlOf(record),
      packSize: asLine(record.quantity),
      allergenTags: asTags(record.allergens_tags ?? record.allergens),
      traceTags: asTags(record.traces_tags ?? record.traces),
      additiveTags: asTags(record.additives_tags),
      categoryTags: asTags(record.categories_tags),
      countryTags: asTags(record.countries_tags),
      labelTags: asTags(record.labels_tags),
      ...(category === 'food' && nutrientsOf(record)),
      obsolete: isTicked(record.obsolete) || undefined,
      source: category === 'food' ? 'food_db' : 'beauty_db',
      lastModifiedAt: lastModifiedOf(record),
      fetchedAt,
    },
    record,
  );
  return { product, localNames, scans: asNumber(record.unique_scans_n) };
}
