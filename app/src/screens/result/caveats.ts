import { parseBarcode } from '@scanner/core/barcode';
import { categoryOf, isStale, UNKNOWN_DATE, type KnownProduct, type Profile } from '@scanner/core/model';
import { unrecognisedIngredients, type Assessment } from '@scanner/core/verdict';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components';
import type wording from '../../i18n/locales/en/result.json';
import { useFormats } from '../../i18n/useFormats';

type Caveat = keyof typeof wording.caveat;

const CAVEAT_ICONS: Record<Caveat, IconName> = {
  noConsent: 'lock-closed-outline',
  leftOut: 'person-remove-outline',
  unrecognised: 'help-circle-outline',
  photographed: 'camera-outline',
  alsoPhotographed: 'camera-outline',
  inStore: 'storefront-outline',
  stale: 'time-outline',
  undated: 'time-outline',
  obsolete: 'archive-outline',
  toy: 'extension-puzzle-outline',
  noNutrition: 'help-circle-outline',
  noSugar: 'help-circle-outline',
  noSalt: 'help-circle-outline',
};

/** A pack in several languages has many unrecognised words, which must not push the members off the first screenful. */
const LONGEST_LIST = 80;
const shorten = (list: string) => (list.length > LONGEST_LIST ? `${list.slice(0, LONGEST_LIST)}…` : list);

function caveatsOf(
  product: KnownProduct,
  assessment: Assessment,
  unchecked: { names: string; ingredients: string },
): Caveat[] {
  const { record, label } = product;
  const { healthChecked, missingNutrients } = assessment;
  const barcode = parseBarcode(product.productKey);
  const undated = record?.fetchedAt === UNKNOWN_DATE;
  const onlyMissing = missingNutrients.length === 1 && missingNutrients[0];
  const holds: Record<Caveat, unknown> = {
    noConsent: !healthChecked,
    leftOut: unchecked.names,
    unrecognised: unchecked.ingredients,
    photographed: label && !record,
    alsoPhotographed: label && record,
    inStore: record && barcode.kind === 'barcode' && barcode.inStore,
    stale: record && isStale(record) && !undated,
    undated,
    obsolete: record?.obsolete,
    toy: categoryOf(product) === 'toy',
    noNutrition: missingNutrients.length > 1,
    noSugar: onlyMissing === 'sugar',
    noSalt: onlyMissing === 'salt',
  };
  return (Object.keys(holds) as Caveat[]).filter((caveat) => holds[caveat]);
}

/** Words what limits how far a badge can be trusted, most important first. These stand beside it, never in a footer. */
export function useCaveats() {
  const { t } = useTranslation('result');
  const { ago } = useFormats();
  return (product: KnownProduct, assessment: Assessment, leftOut: readonly Profile[]) => {
    const values = {
      names: leftOut.map(({ name }) => name).join(', '),
      ingredients: shorten(unrecognisedIngredients(product, assessment).join(', ')),
      age: product.record && ago(product.record.fetchedAt),
    };
    return caveatsOf(product, assessment, values).map((id) => ({
      id,
      icon: CAVEAT_ICONS[id],
      text: t(`caveat.${id}`, values),
    }));
  };
}

/** The list is missing, unreadable or out of date, so a photograph is the next step. */
export const needsPhoto = ({ record, label }: KnownProduct, { ingredientsRead }: Assessment): boolean =>
  !ingredientsRead || (record !== undefined && isStale(record) && !label);
