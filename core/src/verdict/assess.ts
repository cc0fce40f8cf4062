import { currentAnalysis, isIdentified, worstFirst, worstLevel, type KnownProduct } from '../model';
import { judgeMember } from './judgeMember';
import { readProduct } from './readProduct';
import { NUTRIENT_LIMITS } from './rules/nutrientLimits';
import type { Assessment, Family } from './types';

/**
 * A product's level for the chosen members, or for the whole family if none of them is left.
 * Undefined with no profiles, or for a product that is not identified yet.
 */
export function assess(
  product: KnownProduct,
  { profiles, healthDataGranted }: Family,
  memberIds: readonly string[],
  today = new Date(),
): Assessment | undefined {
  if (profiles.length === 0 || !isIdentified(product)) return undefined;

  const chosen = profiles.filter(({ id }) => memberIds.includes(id));
  const findings = readProduct(product);
  const analysed = currentAnalysis(product)?.members;
  const verdicts = (chosen.length > 0 ? chosen : profiles)
    .map((member) => {
      const aiFindings = analysed?.find(({ profileId }) => profileId === member.id)?.findings;
      return judgeMember(findings, member, { healthDataGranted, today, aiFindings });
    })
    .sort(worstFirst);

  const nutrients = findings.category === 'food' ? NUTRIENT_LIMITS.map(({ nutrient }) => nutrient) : [];
  return {
    level: worstLevel(verdicts.map(({ level }) => level)),
    verdicts,
    healthChecked: healthDataGranted,
    ingredientsRead: findings.ingredientsRead,
    missingNutrients: nutrients.filter((nutrient) => findings[nutrient] === undefined),
  };
}
