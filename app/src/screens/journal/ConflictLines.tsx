import type { MemberVerdict } from '@scanner/core/verdict';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { wordReason } from '../../i18n/reasonWording';

/** A line for each member: why this is a Conflict for them. */
export function ConflictLines({ conflicts }: { conflicts: readonly MemberVerdict[] }) {
  const { t } = useTranslation(['journal', 'result']);
  const { t: ruleWording } = useTranslation('rules');

  return conflicts.map(({ member, reasons, aiFindings }) => {
    const headlines = [
      ...reasons.flatMap((reason) => (reason.level === 'conflict' ? wordReason(reason, ruleWording).headline : [])),
      ...aiFindings.flatMap(({ level, ingredient }) =>
        level === 'conflict' ? t('result:aiReason', { ingredient }) : [],
      ),
    ];
    return (
      <Text key={member.id} variant="small" color="conflict">
        {`${headlines.join(', ')} – ${t('conflictFor', { names: member.name })}`}
      </Text>
    );
  });
}
