import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../components';
import { useFamily } from '../../hooks/data';
import { useReasonLines } from '../../i18n/useReasonLines';
import { useCaveats } from '../result/caveats';
import type { Judged } from './items';

const REASONS_SHOWN = 2;

/** Why a product has its level, who else must not have it, and what limits the check. Result has the rest. */
export function ItemNotes({ item: { product, assessment, memberIds, notFor } }: { item: Judged }) {
  const { t } = useTranslation('result');
  const wordCaveats = useCaveats();
  const lines = useReasonLines();
  const { profiles } = useFamily();
  if (!assessment) return null;

  const reasons = lines.why(assessment.verdicts);
  const unmentioned = profiles.filter(
    ({ id }) => !memberIds.includes(id) && !notFor.some(({ member }) => member.id === id),
  );
  const notes = [
    ...notFor.map((verdict) => ({ text: lines.notFor(verdict), color: 'conflict' as const })),
    ...reasons.slice(0, REASONS_SHOWN).map((text) => ({ text, color: undefined })),
    ...[
      ...(reasons.length > REASONS_SHOWN ? [t('moreReasons', { count: reasons.length - REASONS_SHOWN })] : []),
      ...wordCaveats(product, assessment, unmentioned).map(({ text }) => text),
    ].map((text) => ({ text, color: 'muted' as const })),
  ];

  return notes.length === 0 ? null : (
    <Column gap={2}>
      {notes.map(({ text, color }, index) => (
        <Text key={index} variant="small" color={color}>
          {text}
        </Text>
      ))}
    </Column>
  );
}
