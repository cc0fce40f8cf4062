import { parseBarcode } from '@scanner/core/barcode';
import { categoryOf, isStale, UNKNOWN_DATE, type KnownProduct } from '@scanner/core/model';
import type { Assessment } from '@scanner/core/verdict';
import type { IconName } from '../../components';
import type wording from '../../i18n/locales/en/result.json';

export type Caveat = keyof typeof wording.caveat;

export const CAVEAT_ICONS: Record<Caveat, IconName> = {
  noConsent: 'lock-closed-outline',
  leftOut: 'person-remove-outline',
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

/** What limits how far a badge can be trusted, most important first. These stand beside it, never in a footer. */
export function caveatsOf(product: KnownProduct, assessment: Assessment, anyoneLeftOut: boolean): Caveat[] {
  const { record, label } = product;
  const { healthChecked, missingNutrients } = assessment;
  const barcode = parseBarcode(product.productKey);
  const undated = record?.fetchedAt === UNKNOWN_DATE;
  const onlyMissing = missingNutrients.length === 1 && missingNutrients[0];
  const holds: Record<Caveat, unknown> = {
    noConsent: !healthChecked,
    leftOut: anyoneLeftOut,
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

/** The list is missing, unreadable or out of date, so a photograph is the next step. */
export const needsPhoto = ({ record, label }: KnownProduct, { ingredientsRead }: Assessment): boolean =>
  !ingredientsRead || (record !== undefined && isStale(record) && !label);
