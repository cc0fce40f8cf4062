import type { MemberVerdict } from '@scanner/core/verdict';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { useReasonLines } from '../../i18n/useReasonLines';

/** A line for each member: why this is a Conflict for them. */
export function ConflictLines({ conflicts }: { conflicts: readonly MemberVerdict[] }) {
  const { t } = useTranslation('journal');
  const { headlines } = useReasonLines();
  return conflicts.map((verdict) => (
    <Text key={verdict.member.id} variant="small" color="conflict">
      {`${headlines(verdict).join(', ')} – ${t('conflictFor', { names: verdict.member.name })}`}
    </Text>
  ));
}
