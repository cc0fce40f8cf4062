import type { MemberVerdict } from '@scanner/core/verdict';
import { useTranslation } from 'react-i18next';
import { wordReason } from './reasonWording';

/** Short wording for why members got their levels, for places with no room for the whole Result. */
export function useReasonLines() {
  const { t } = useTranslation(['trip', 'result']);
  const { t: ruleWording } = useTranslation('rules');

  /** Only the reasons that set the member's level. */
  const headlines = ({ level, reasons, aiFindings }: MemberVerdict): string[] => [
    ...reasons.filter((reason) => reason.level === level).map((reason) => wordReason(reason, ruleWording).headline),
    ...aiFindings
      .filter((finding) => finding.level === level && level !== 'suitable')
      .map(({ ingredient }) => t('result:aiReason', { ingredient })),
  ];

  return {
    headlines,

    /** Each reason once, with the members that it concerns. */
    why(verdicts: readonly MemberVerdict[]): string[] {
      const names = new Map<string, string[]>();
      for (const verdict of verdicts) {
        for (const reason of headlines(verdict)) names.set(reason, [...(names.get(reason) ?? []), verdict.member.name]);
      }
      return [...names].map(([reason, members]) => t('why', { reason, names: members.join(', ') }));
    },

    notFor: (verdict: MemberVerdict): string =>
      t('notFor', { name: verdict.member.name, reason: headlines(verdict)[0] }),
  };
}
