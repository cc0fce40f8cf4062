import type { MemberFlags } from '@scanner/core/api';
import {
  currentAnalysis,
  fingerprint,
  severity,
  worstLevel,
  youngestAge,
  type AiFinding,
  type KnownProduct,
  type Profile,
} from '@scanner/core/model';
import type { Assessment, MemberVerdict } from '@scanner/core/verdict';

export interface MemberToAnalyse {
  profileId: string;
  flags: MemberFlags;
  flagsFingerprint: string;
}

function flagsOf(member: Profile, healthChecked: boolean): MemberFlags {
  const { birthYear, allergies, conditions, pregnant, breastfeeding, avoidTerms } = member;
  const age = youngestAge(birthYear);
  return healthChecked ? { age, allergies, conditions, pregnant, breastfeeding, avoidTerms } : { age };
}

/** The members whom the AI has not yet considered, as they are now, for the product's present text. */
export function membersToAnalyse(product: KnownProduct, { verdicts, healthChecked }: Assessment): MemberToAnalyse[] {
  const analysed = new Map(currentAnalysis(product)?.members.map((held) => [held.profileId, held.flagsFingerprint]));
  return verdicts
    .map(({ member }) => {
      const flags = flagsOf(member, healthChecked);
      return { profileId: member.id, flags, flagsFingerprint: fingerprint(JSON.stringify(flags)) };
    })
    .filter(({ profileId, flagsFingerprint }) => analysed.get(profileId) !== flagsFingerprint);
}

export interface SharedFinding extends AiFinding {
  names: string[];
}

/** Each finding once, with whom it is for. One that is milder than the rules is left out: it would read as comfort. */
export function findingsToShow(verdicts: readonly MemberVerdict[]): SharedFinding[] {
  const shown = new Map<string, SharedFinding>();
  for (const { member, reasons, aiFindings } of verdicts) {
    const byRules = severity(worstLevel(reasons.map(({ level }) => level)));
    for (const finding of aiFindings.filter(({ level }) => severity(level) >= byRules)) {
      const key = JSON.stringify([finding.ingredient, finding.level, finding.explanation]);
      shown.set(key, { ...finding, names: [...(shown.get(key)?.names ?? []), member.name] });
    }
  }
  return [...shown.values()];
}
