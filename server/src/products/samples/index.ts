import type { Product } from '@scanner/core/model';
import { COSMETICS } from './cosmetics';
import { FOODS } from './foods';
import { sampleBarcode, sampleProduct } from './sample';
import { TOYS } from './toys';

/** Made-up products that ship with the server, so that the app can be tried with no network and no import. */
export const SAMPLES: readonly Product[] = [
  ...Object.values(FOODS).map((facts) => sampleProduct('food', facts)),
  ...Object.values(COSMETICS).map((facts) => sampleProduct('cosmetic', facts)),
  ...Object.values(TOYS).map((facts) => sampleProduct('toy', facts)),
];

const FACTS = { ...FOODS, ...COSMETICS, ...TOYS };

export const SAMPLE_BARCODES = Object.fromEntries(
  Object.entries(FACTS).map(([name, facts]) => [name, sampleBarcode(facts)]),
) as Record<keyof typeof FACTS, string>;

const byBarcode = new Map(SAMPLES.map((sample) => [sample.barcode, sample]));

export const findSample = (key: string): Product | undefined => byBarcode.get(key);
