import {
  ALCOHOL_RULES,
  ALLERGEN_RULES,
  GROUPS_THAT_NEED_THE_LIST,
  LIMIT_LIST,
  NUTRIENT_LIMITS,
  RULES,
  SOURCES,
  SUBSTANCE_RULES,
  type Group,
  type RuleId,
  type SourceId,
} from '@scanner/core/verdict';
import { ADDITIVE_FAMILIES } from '@scanner/core/vocabulary';
import { format, resolveConfig } from 'prettier';
import { fileURLToPath } from 'node:url';
import wording from '../app/src/i18n/locales/en/rules.json';

export const RULES_PAGE = fileURLToPath(new URL('../docs/rules.md', import.meta.url));

const GROUP_NAMES: Record<Group, string> = {
  infant: 'may be under 1',
  child: 'ages 0–12',
  minor: 'under 18',
  pregnant: 'pregnant',
  breastfeeding: 'breastfeeding',
  diabetes: 'diabetes',
  hypertension: 'hypertension',
  cardiovascular: 'cardiovascular disease',
  kidney_disease: 'kidney disease',
};

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
const levelOf = (rule: RuleId) => capitalised(RULES[rule]);
const sourceName = (source: SourceId) => wording.source[source].name;
const groupNames = (groups: readonly Group[]) => groups.map((group) => GROUP_NAMES[group]).join(', ');
const subjectName = (subject: string) => (wording.subject as Record<string, string>)[subject] ?? subject;

const table = (heads: string[], rows: string[][]) =>
  [heads, heads.map(() => '-'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');

const allergenRows = (
  [
    ['Named in the list, in a "contains" statement or in an allergen tag', 'contains'],
    ['"May contain", a shared facility or a trace tag', 'traces'],
    ['Oats labelled gluten-free, for gluten. Other oats count as gluten.', 'gluten_free_oats'],
    ['A form that EU law exempts, such as wheat glucose syrup or refined soy oil', 'exempt'],
    ['The label does not say: lecithin for soy, "nuts" for peanut, a bare "flour" for gluten', 'unspecified'],
    ['A dish that is usually made with it, named without its recipe: "pesto" for milk and tree nuts', 'unspecified'],
  ] as const
).map(([when, presence]) => [
  when,
  levelOf(ALLERGEN_RULES[presence].rule),
  sourceName(ALLERGEN_RULES[presence].source),
]);

const ownTermRows = (
  [
    ['A typed allergy is on the label', 'own_allergy'],
    ['An avoid term is on the label', 'avoid_term'],
    ['Either is in a "may contain" warning', 'avoid_term_traces'],
    ['The label names only its group: "nuts" for an avoided cashew', 'term_possible'],
    ['The app has no translation of the term, and the list is in another language', 'term_unchecked'],
  ] as const
).map(([when, rule]) => [when, levelOf(rule)]);

const nutrientRows = NUTRIENT_LIMITS.map(({ nutrient, rule, general, stricter, stricterFor }) => [
  capitalised(nutrient),
  levelOf(rule),
  `${general} g`,
  `${stricter} g`,
  groupNames(stricterFor),
]);

const substanceRows = SUBSTANCE_RULES.map(({ category, subjects, groups, rule, source }) => [
  capitalised(category),
  subjects.map(subjectName).join('; '),
  groupNames(groups),
  levelOf(rule),
  sourceName(source),
]);

const alcoholRows = ALCOHOL_RULES.map(({ group, rule, source }) => [
  capitalised(GROUP_NAMES[group]),
  levelOf(rule),
  sourceName(source),
]);

const additiveRows = LIMIT_LIST.map(({ family, grade, limitedFor, source }) => [
  capitalised(subjectName(family)),
  ADDITIVE_FAMILIES[family].codes.map(capitalised).join(', '),
  grade,
  limitedFor === 'everyone' ? 'everyone' : GROUP_NAMES.child,
  sourceName(source),
]);

const markdown = `# Rules and sources

<!-- Written by \`npm run docs:rules\` from the tables in core/src/verdict and the English wording. Edit those. -->

A member's level is the worst that any rule gives, and Suitable if none applies. The AI can raise a level, but never lower
one. Without consent to health data, only the rules for an age or for everyone apply. Age is the younger of the two that
a birth year allows. No clinician has reviewed these rules, and the printed label is always the authority.

## Allergies

${table(['The allergen is', 'Level', 'Source'], allergenRows)}

Coconut, nutmeg, shea, buckwheat and cocoa butter raise no flag.

## Typed allergies, avoid terms and conditions

${table(['Case', 'Level'], ownTermRows)}

Terms match whole words, whatever their case, accents or plural. A term that the app knows brings its translations and
additive numbers, and a kind of food that it knows ("berries", "legumes", "red meat") brings its common members. Any other
term is found only as it is spelt. A diet such as "vegan" is not checked, and the result says so.

An allergy to one of a group, such as cashew or shrimp, is checked as the whole group. A typed condition
that means one with a rule ("type 2 diabetes", "coeliac", "suy thận") gets that rule; for any other, the result says that
there is no rule.

## When the list could not be checked

A missing, cut-off or [unreadable](label-reader.md#when-a-list-counts-as-read) list is a ${levelOf('ingredients_unchecked')} for a member with an allergy or an avoid
term, and for these: ${groupNames(GROUPS_THAT_NEED_THE_LIST)}. If sugar and salt are unknown too, it is one for everyone.

## Sugar and salt

Food only, per 100 g. An amount below 0 or above 100 g counts as missing.

${table(['Nutrient', 'Level', 'Above', 'Stricter limit', 'Stricter for'], nutrientRows)}

The general limits come from the ${sourceName('uk_front_of_pack')}. The stricter ones are this app's own.

## Alcoholic drinks

${table(['Member', 'Level', 'Source'], alcoholRows)}

## Substances

${table(['In', 'Substance', 'Member', 'Level', 'Source'], substanceRows)}

## Additives to limit

Food only; each is a ${levelOf('limited_additive')}. No health body publishes such a list, so this is a selection, and most are legal. Grade A has a
ban, a warning or a tightened limit. With B, intake can exceed the safe level. C has a weak basis.

${table(['Additive', 'Numbers', 'Grade', 'Member', 'Source'], additiveRows)}

## What the sources say

${table(
  ['Source', 'What it says'],
  SOURCES.map((source) => [sourceName(source), wording.source[source].says]),
)}
`;

export const rulesPage = async (): Promise<string> =>
  format(markdown, { ...(await resolveConfig(RULES_PAGE)), parser: 'markdown' });
