import { idSchema, LIMITS, productKeySchema, purchaseSchema } from '@scanner/core/model';
import { z } from 'zod';

// A withdrawal of consent leaves the basket alone, so it holds no levels, reasons or answers to a Conflict.
const lineSchema = z.object({
  productKey: productKeySchema,
  scanId: idSchema,
  quantity: purchaseSchema.shape.quantity,
  memberIds: purchaseSchema.shape.memberIds,
});
export type BasketLine = z.infer<typeof lineSchema>;

export const basketSchema = z.object({
  /** One for each product, the last scanned first. */
  lines: z.array(lineSchema),
  /** The day of the last scan: a basket that is saved at home the next morning was still bought then. */
  scannedOn: z.iso.date(),
  /** The save form's text, as far as the shopper changed it. */
  typed: z.object({ boughtOn: z.string(), shop: z.string() }).partial().optional(),
});
export type Basket = z.infer<typeof basketSchema>;

export const lineOf = (basket: Basket | null, productKey: string): BasketLine | undefined =>
  basket?.lines.find((line) => line.productKey === productKey);

export const itemCount = (lines: readonly BasketLine[]): number =>
  lines.reduce((count, { quantity }) => count + quantity, 0);

/** Puts lines on top. A product that is there already keeps its scan and members, and gains the quantity. */
export function withLines(basket: Basket | null, added: Basket): Basket {
  const lines = added.lines.map((line) => {
    const held = lineOf(basket, line.productKey);
    return held ? { ...held, quantity: Math.min(held.quantity + line.quantity, LIMITS.quantity) } : line;
  });
  const others = basket?.lines.filter(({ productKey }) => !lineOf(added, productKey)) ?? [];
  return { ...basket, ...added, lines: [...lines, ...others] };
}

/** A quantity of 0 takes the line out, and the basket goes with its last line. */
export function withChange(
  basket: Basket | null,
  productKey: string,
  change: (line: BasketLine) => Partial<BasketLine>,
): Basket | null {
  const lines = basket?.lines
    .map((line) => (line.productKey === productKey ? { ...line, ...change(line) } : line))
    .filter(({ quantity }) => quantity > 0);
  return basket && lines?.length ? { ...basket, lines } : null;
}
