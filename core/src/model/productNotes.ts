import { z } from 'zod';
import { idSchema, timestampSchema, typedText } from './fields';
import { levelSchema } from './level';
import { LIMITS } from './limits';
import { problem } from './problems';
import { categorySchema, productKeySchema, type Category, type Product } from './product';

export const labelTextSchema = typedText(LIMITS.labelLength, 'label_too_long').min(1, problem('label_empty'));

/** An ingredient list that the shopper photographed or typed: the `ocr` source. */
export const photographedLabelSchema = z.object({
  text: labelTextSchema,
  category: categorySchema,
  name: typedText(LIMITS.productNameLength, 'product_name_too_long'),
  takenAt: timestampSchema,
});
export type PhotographedLabel = z.infer<typeof photographedLabelSchema>;

export const aiFindingSchema = z.object({
  ingredient: z.string().max(120),
  level: levelSchema,
  explanation: z.string().max(400),
});
export type AiFinding = z.infer<typeof aiFindingSchema>;

export const AI_FINDINGS_PER_MEMBER = 8;

/** What the AI said of one product. It reveals health data, so withdrawing consent erases it. */
export const analysisSchema = z.object({
  /** `textFingerprint` of what was analysed. The analysis stops counting once the text differs. */
  textFingerprint: z.string().max(64),
  members: z
    .array(
      z.object({
        profileId: idSchema,
        /** `fingerprint` of the flags that were sent, so that an unchanged member is not analysed twice. */
        flagsFingerprint: z.string().max(64),
        findings: z.array(aiFindingSchema).max(AI_FINDINGS_PER_MEMBER),
      }),
    )
    .max(LIMITS.profiles),
  analysedAt: timestampSchema,
});
export type Analysis = z.infer<typeof analysisSchema>;

/** What one account knows of a product beyond the shared catalogue. */
export const productNotesSchema = z.object({
  productKey: productKeySchema,
  label: photographedLabelSchema.optional(),
  analysis: analysisSchema.optional(),
});
export type ProductNotes = z.infer<typeof productNotesSchema>;

function later<T>(held: T | undefined, offered: T | undefined, timeOf: (value: T) => string): T | undefined {
  return held && (!offered || timeOf(held) > timeOf(offered)) ? held : offered;
}

/** The later label and the later analysis win, each by itself, so devices agree in whatever order notes arrive. */
export const mergeNotes = (held: ProductNotes | undefined, offered: ProductNotes): ProductNotes => ({
  productKey: offered.productKey,
  label: later(held?.label, offered.label, (label) => label.takenAt),
  analysis: later(held?.analysis, offered.analysis, (analysis) => analysis.analysedAt),
});

/** Everything known under one product key. With neither a record nor a label, the lookup is still to come. */
export interface KnownProduct extends ProductNotes {
  record?: Product;
}

export const isIdentified = (product: KnownProduct): boolean => Boolean(product.record ?? product.label);

export const categoryOf = ({ record, label }: KnownProduct): Category | undefined => (record ?? label)?.category;

export const nameOf = ({ record, label }: KnownProduct): string => record?.name || label?.name || '';

/** The database's list and the photographed one, as the AI reads them. */
export const ingredientsOf = ({ record, label }: KnownProduct): string =>
  [record?.ingredientsText, label?.text].filter(Boolean).join('\n');

/** FNV-1a. It only has to notice a change, and it is always stored encrypted. */
export function fingerprint(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return `${text.length}-${(hash >>> 0).toString(36)}`;
}

export const textFingerprint = (product: KnownProduct): string => fingerprint(ingredientsOf(product));

/** The stored analysis, if it is of the text that the product has now. */
export const currentAnalysis = (product: KnownProduct): Analysis | undefined =>
  product.analysis && product.analysis.textFingerprint === textFingerprint(product) ? product.analysis : undefined;
