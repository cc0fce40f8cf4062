// Reads JSON lines `{id, text, category?}` and writes what the app's reader finds in each.
import { createInterface } from 'node:readline';
import { isAdditiveCode } from '@scanner/core/label';
import { ALLERGENS, categorySchema, FIELD_PROBLEMS, LIMITS } from '@scanner/core/model';
import { readProduct, type Finding } from '@scanner/core/verdict';
import { z } from 'zod';

const lineSchema = z.object({
  id: z.union([z.string(), z.number()], 'Give a string or a number.'),
  text: z.string().max(LIMITS.labelLength, FIELD_PROBLEMS.label_too_long),
  category: categorySchema.nullish(),
});

function describe({ id, text, category }: z.infer<typeof lineSchema>) {
  const label = { text, category: category ?? 'food', name: '', takenAt: '' };
  const { subjects, readings, ingredientsRead } = readProduct({ productKey: '', label });
  const allergens = (...presences: Finding['presence'][]) =>
    ALLERGENS.filter((allergen) => presences.some((presence) => subjects.get(allergen)?.presence === presence));
  return {
    id,
    contains: allergens('contains'),
    traces: allergens('traces'),
    possible: allergens('exempt', 'unspecified', 'gluten_free_oats'),
    additives: [...subjects.keys()].filter(isAdditiveCode),
    // A list that seems to stop early was still read, but the app gives no Suitable on it to a member who needs it all.
    readable: ingredientsRead || readings.some(({ reading }) => reading.readability === 'broken_off'),
    complete: ingredientsRead,
  };
}

function problemOf(error: unknown): string {
  if (error instanceof SyntaxError) return `It is not JSON. ${error.message}`;
  if (!(error instanceof z.ZodError)) throw error;
  return error.issues.map(({ path, message }) => [...path, message].join(': ')).join(' ');
}

let lineNumber = 0;
for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  lineNumber += 1;
  if (line.trim() === '') continue;
  try {
    console.log(JSON.stringify(describe(lineSchema.parse(JSON.parse(line.trim())))));
  } catch (error) {
    console.error(`Line ${lineNumber} was refused. ${problemOf(error)}`);
    process.exitCode = 1;
  }
}
