import { currentAnalysis, isIdentified, worstFirst, worstLevel, type KnownProduct, type Profile } from '../model';
import { judgeMember } from './judgeMember';
import { readProduct } from './readProduct';
import { NUTRIENT_LIMITS } from './rules/nutrientLimits';
import type { Assessment, Family } from './types';

/** The chosen members, or the whole family if none of them is left. */
export function chosenMembers(
  { profiles }: Pick<Family, 'profiles'>,
  memberIds: readonly string[],
): readonly Profile[] {
  const chosen = profiles.filter(({ id }) => memberIds.includes(id));
  return chosen.length > 0 ? chosen : profiles;
}

/** A product's level for `chosenMembers`. Undefined with no profiles, or for a product that is not identified yet. */
export function assess(
  product: KnownProduct,
  { profiles, healthDataGranted }: Family,
  memberIds: readonly string[],
  today = new Date(),
): Assessment | undefined {
  if (profiles.length === 0 || !isIdentified(product)) return undefined;

  const findings = readProduct(product);
  const analysed = currentAnalysis(product)?.members;
  const verdicts = chosenMembers({ profiles }, memberIds)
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
