import { readLabel, type Reading } from '../label';
import { categoryOf, type Category, type KnownProduct, type PhotographedLabel, type Product } from '../model';
import { familiesOf } from '../vocabulary';
import { alcoholInRecord, alcoholInText, mayBeDrink } from './alcohol';
import { findingOf, strongerOf } from './findings';
import { glutenFreeOats } from './oats';
import type { Finding, Findings, Origin } from './types';

type Subjects = Map<string, Finding>;

const GLUTEN_FREE_TAG = /^en:(no-gluten|gluten-free)$/;

const note = (subjects: Subjects, subject: string, finding: Finding) =>
  subjects.set(subject, strongerOf(subjects.get(subject), finding));

function subjectsIn(readings: Findings['readings'], taggedGlutenFree: boolean): Subjects {
  const subjects: Subjects = new Map();
  for (const { origin, reading } of readings) {
    const isText = origin === 'record' || origin === 'label';
    const safeOats = glutenFreeOats(reading);

    for (const mention of reading.mentions) {
      const finding = findingOf(mention, origin);
      // In a tag, "nuts" is the database's word for tree nuts, and "E322" is lecithin whose source the text gives.
      if (!finding || (!isText && finding.presence === 'unspecified')) continue;
      note(subjects, mention.subject, finding);
      for (const family of familiesOf(mention.subject)) note(subjects, family, finding);
      if (mention.subject === 'oats') {
        note(
          subjects,
          'gluten',
          isText && (taggedGlutenFree || safeOats.has(mention))
            ? { ...finding, presence: 'gluten_free_oats' }
            : finding,
        );
      }
    }
  }
  return subjects;
}

const TAGS_REMEMBERED = 2000;
const tagReadings = new Map<string, Reading>();

/** A tag is a few words after a language prefix, whether it is `en:milk` or `de:Milch und Milcherzeugnisse`. */
function readTag(tag: string): Reading {
  if (tagReadings.size > TAGS_REMEMBERED) tagReadings.clear();
  const reading = tagReadings.get(tag) ?? readLabel(tag.replace(/^[a-z]{2}:/i, '').replaceAll('-', ' '));
  tagReadings.set(tag, reading);
  return reading;
}

const readTags = (origin: Origin, tags: readonly string[]) => tags.map((tag) => ({ origin, reading: readTag(tag) }));

const ifPossible = (grams: number | undefined) =>
  grams !== undefined && grams >= 0 && grams <= 100 ? grams : undefined;

/** Many records were imported through a field of 255 characters, which cut the list wherever it stood. */
const fillsItsField = (text: string) => (text.length === 255 || text.length === 254) && !text.trimEnd().endsWith('.');

function readRecord(record: Product): Findings {
  const { category } = record;
  const reading = readLabel(record.ingredientsText, category);
  const readings = [
    { origin: 'record' as const, reading },
    ...readTags('allergenTag', record.allergenTags),
    ...readTags('traceTag', record.traceTags),
    ...readTags('additiveTag', record.additiveTags),
  ];
  const findings = {
    category,
    readings,
    subjects: subjectsIn(
      readings,
      record.labelTags.some((tag) => GLUTEN_FREE_TAG.test(tag)),
    ),
    ingredientsRead: reading.readability === 'read' && !fillsItsField(record.ingredientsText),
  };
  if (category !== 'food') return findings;
  return {
    ...findings,
    sugar: ifPossible(record.sugarPer100g),
    salt: ifPossible(record.saltPer100g),
    alcohol: alcoholInRecord(record, () => alcoholInText(reading, 'record')),
  };
}

function readPhotographed({ text }: PhotographedLabel, category: Category): Findings {
  const reading = readLabel(text, category);
  const readings = [{ origin: 'label' as const, reading }];
  return {
    category,
    readings,
    subjects: subjectsIn(readings, false),
    ingredientsRead: reading.readability === 'read',
    alcohol: category === 'food' ? alcoholInText(reading, 'label') : undefined,
  };
}

/** A photographed label adds to what the database says, and takes nothing away. */
function combine(record: Product, recorded: Findings, photographed: Findings): Findings {
  const subjects = new Map(recorded.subjects);
  for (const [subject, finding] of photographed.subjects) note(subjects, subject, finding);
  return {
    ...recorded,
    subjects,
    readings: [...recorded.readings, ...photographed.readings],
    ingredientsRead: recorded.ingredientsRead || photographed.ingredientsRead,
    alcohol: recorded.alcohol ?? (mayBeDrink(record.categoryTags) ? photographed.alcohol : undefined),
  };
}

const recordFindings = new WeakMap<Product, Findings>();
const labelFindings = new WeakMap<PhotographedLabel, Findings>();

/** Step 1: reads a product's texts and tags. The result is kept for as long as the record and the label are. */
export function readProduct(product: KnownProduct): Findings {
  const { record, label } = product;
  const category = categoryOf(product) ?? 'food';

  const recorded = record && (recordFindings.get(record) ?? readRecord(record));
  if (record && recorded) recordFindings.set(record, recorded);
  if (!label) return recorded ?? { category, subjects: new Map(), readings: [], ingredientsRead: false };

  const kept = labelFindings.get(label);
  const photographed = kept?.category === category ? kept : readPhotographed(label, category);
  labelFindings.set(label, photographed);
  return record && recorded ? combine(record, recorded, photographed) : photographed;
}

/** Whether a text is an ingredient list that the reader understands from end to end. */
export const isReadableText = (text: string, category?: Category): boolean =>
  readLabel(text, category).readability === 'read';
