import type { MonthFigures } from '@scanner/core/api';
import type { Language } from '@scanner/core/model';
import { z } from 'zod';
import type { Model } from '../analysis/model';

const INSTRUCTIONS = `You advise a family on one month of its shopping.
Every count is of items bought. An item is "suitable", "caution" (to be limited) or "conflict" (someone that it was bought for should not have it). The score runs from 0, all conflict, to 100, all suitable.
"concerns" counts the items that are high in sugar or salt or hold an additive to limit, and names the one bought most.
Answer as {"advice":""}: two to four friendly sentences on what went well and what to change on the next shop.
Use only these figures. Guess nothing about anyone's health, and give no diagnosis or treatment.`;

const answerSchema = z.object({ advice: z.string().trim().min(1).max(900) });

/** The model is told level counts and product facts, and nothing of the members. */
export async function askForAdvice(
  model: Model,
  { score, levelCounts, weeks, concerns }: MonthFigures,
  language: Language,
): Promise<string | undefined> {
  const answer = await model.ask({
    topic: 'advice',
    instructions: INSTRUCTIONS,
    data: { score, levelCounts, weeks, concerns },
    language,
    answer: answerSchema,
    maxTokens: 600,
  });
  return answer?.advice;
}
