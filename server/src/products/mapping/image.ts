import { asRecord, asText, type ProviderRecord } from './values';

const IMAGE_FOLDER = 'https://images.openfoodfacts.org/images/products/';

/** The provider's present and older hosts, which hold the same files. */
const PROVIDER_IMAGE =
  /^https?:\/\/(?:images|static|world)\.openfoodfacts\.org\/images\/products\/((?:\d+\/)+[\w.-]+\.jpg)$/;

/** An export has no addresses, only the revision of each chosen photo, in an older or a newer shape. */
function frontPhotoPath(record: ProviderRecord): string | undefined {
  const images = asRecord(record.images);
  const fronts = asRecord(asRecord(images.selected).front);
  const language = [asText(record.lang), 'en', ...Object.keys(fronts)].find(
    (code) => code && (fronts[code] ?? images[`front_${code}`]),
  );
  if (!language) return undefined;
  const revision = asText(asRecord(fronts[language] ?? images[`front_${language}`]).rev);
  const folder = asText(record.code)
    ?.padStart(13, '0')
    .replace(/^(\d{3})(\d{3})(\d{3})/, '$1/$2/$3/');
  return revision && `${folder}/front_${language}.${revision}.400.jpg`;
}

/** A phone loads this address, so it is always on the provider's image host and never on one that a record names. */
export function imageUrlOf(record: ProviderRecord): string | undefined {
  const url = asText(record.image_url) ?? asText(record.image_front_url) ?? IMAGE_FOLDER + frontPhotoPath(record);
  const path = PROVIDER_IMAGE.exec(url)?.[1];
  return path && IMAGE_FOLDER + path;
}
