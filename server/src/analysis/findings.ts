import type { AnalysisReply, AnalysisRequest } from '@scanner/core/api';
import { AI_FINDINGS_PER_MEMBER, aiFindingSchema, worstFirst, type AiFinding } from '@scanner/core/model';
import { foldText, plainText } from '@scanner/core/text';
import { z } from 'zod';
import type { Model } from './model';

const INSTRUCTIONS = `You read a product's ingredient list for the members of a family.
List the ingredients that matter to each member, given their age and any allergies, conditions, pregnancy, breastfeeding or terms to avoid.
Answer as {"findings":[{"member":1,"ingredient":"","explanation":"","level":"caution"}]}, with at most three findings a member, and an empty list if nothing matters.
"member" is the member's number. Copy "ingredient" from the list exactly, without translating it. "explanation" is one short sentence.
"level" is "conflict" for an allergen or something that the member must never have, "caution" for something to limit, and "suitable" for a mere note.
Never call the product safe, and give no diagnosis or treatment.`;

const TOKENS_PER_MEMBER = 600;

function answerSchema(members: number) {
  const { ingredient, explanation, level } = aiFindingSchema.shape;
  // A model writes the fields in this order, so it gives its reason before it settles on a level.
  const finding = z.object({ member: z.int().min(1).max(members), ingredient, explanation: explanation.min(1), level });
  return z.object({ findings: z.array(finding).max(members * AI_FINDINGS_PER_MEMBER) });
}

/** The words alone, with a space at each end, so that "includes" matches whole words. */
const wordsOf = (text: string) =>
  ` ${
    foldText(text)
      .match(/[\p{L}\p{N}]+/gu)
      ?.join(' ') ?? ''
  } `;

/** One member's findings, worst first, without repeats and without any ingredient that the model made up. */
function vetFindings(findings: AiFinding[], labelWords: string): AnalysisReply['members'][number] {
  const kept = new Map<string, AiFinding>();
  for (const { ingredient, level, explanation } of findings.toSorted(worstFirst)) {
    const words = wordsOf(ingredient);
    const isOnLabel = /\p{L}/u.test(words) && labelWords.includes(words);
    if (isOnLabel && !kept.has(words)) kept.set(words, { ingredient, level, explanation });
  }
  const vetted = [...kept.values()].slice(0, AI_FINDINGS_PER_MEMBER);
  const worst = vetted[0]?.level;
  return { findings: vetted, raisedLevel: worst === 'suitable' ? undefined : worst };
}

/** What the model finds for each member, or undefined if it gave no usable answer. */
export async function askForFindings(
  model: Model,
  { ingredients, category, language, members }: AnalysisRequest,
): Promise<AnalysisReply | undefined> {
  const { text } = plainText(ingredients);
  const answer = await model.ask({
    topic: 'findings',
    instructions: INSTRUCTIONS,
    data: { category, ingredients: text, members: members.map((flags, index) => ({ member: index + 1, ...flags })) },
    language,
    answer: answerSchema(members.length),
    maxTokens: members.length * TOKENS_PER_MEMBER,
  });
  if (!answer) return undefined;

  const labelWords = wordsOf(text);
  const findingsOf = (index: number) => answer.findings.filter(({ member }) => member === index + 1);
  return { members: members.map((_flags, index) => vetFindings(findingsOf(index), labelWords)) };
}
