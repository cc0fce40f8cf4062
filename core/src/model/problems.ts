import { LIMITS } from './limits';

/**
 * What can be wrong with one field. Schemas give the code as their message: the API answers with the English
 * sentence beside it, and the app words the code in the user's language.
 */
export const FIELD_PROBLEMS = {
  email_invalid: 'Enter an e-mail address such as name@example.com.',
  code_format: 'The code has 6 digits.',
  name_length: `A name has 1 to ${LIMITS.nameLength} characters.`,
  birth_year_impossible: `The birth year must be a whole year within the last ${LIMITS.oldestAge} years.`,
  term_length: `Each entry has 1 to ${LIMITS.termLength} characters.`,
  too_many_terms: `A list holds at most ${LIMITS.termsPerList} entries.`,
  members_required: 'Choose at least one family member.',
  barcode_format: 'A barcode has 8 to 14 digits.',
  label_empty: 'Enter the ingredient list.',
  label_too_long: `An ingredient list has at most ${LIMITS.labelLength} characters.`,
  product_name_too_long: `A product name has at most ${LIMITS.productNameLength} characters.`,
  quantity_range: `The quantity is a whole number from 1 to ${LIMITS.quantity}.`,
  date_impossible: 'Enter a real date from the year 2000 on, as YYYY-MM-DD.',
  date_in_future: 'The date cannot be in the future.',
  month_format: 'A month is written as YYYY-MM.',
  shop_too_long: `A shop name has at most ${LIMITS.shopLength} characters.`,
  note_too_long: `A note has at most ${LIMITS.noteLength} characters.`,
  note_empty: 'Say what is wrong.',
} as const;

export type FieldProblem = keyof typeof FIELD_PROBLEMS;

export const isFieldProblem = (message: string): message is FieldProblem => Object.hasOwn(FIELD_PROBLEMS, message);

/** Keeps a schema's message to the known codes. */
export const problem = (code: FieldProblem): { error: FieldProblem } => ({ error: code });
