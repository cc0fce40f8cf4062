import { worstFirst } from '@scanner/core/model';
import type { MemberVerdict } from '@scanner/core/verdict';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Inline, LevelTag, Text, Touchable } from '../../components';
import { wordReason } from '../../i18n/reasonWording';
import { SPACE, themedStyles } from '../../theme';
import { findingsToShow } from './ai/memberAnalyses';

/** More than this would push the next member off the first screenful. */
const REASONS_AT_FIRST = 3;

export function MemberRow({ verdict }: { verdict: MemberVerdict }) {
  const { t } = useTranslation(['result', 'common']);
  const { t: ruleWording } = useTranslation('rules');
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const { name } = verdict.member;

  const reasons = [
    ...verdict.reasons.map((reason) => ({ level: reason.level, headline: wordReason(reason, ruleWording).headline })),
    ...findingsToShow([verdict])
      .filter(({ level }) => level !== 'suitable')
      .map(({ level, ingredient }) => ({ level, headline: t('aiReason', { ingredient }) })),
  ].sort(worstFirst);
  // Hiding one line behind a button would save no room.
  const shown = showsAll || reasons.length <= REASONS_AT_FIRST + 1 ? reasons : reasons.slice(0, REASONS_AT_FIRST);

  return (
    <Column testID="member-verdict" gap={4} style={styles.row}>
      <Inline wrap style={styles.title}>
        <Text variant="heading" style={styles.name}>
          {name}
        </Text>
        <LevelTag level={verdict.level} />
      </Inline>
      {shown.map(({ level, headline }, index) => (
        <Text key={index} color={level === 'conflict' ? level : undefined}>
          {headline} <Text color="muted">{t('levelFor', { name, level: t(`common:level.${level}`) })}</Text>
        </Text>
      ))}
      {reasons.length === 0 && <Text color="muted">{t('nothingFound', { name })}</Text>}
      {shown.length < reasons.length && (
        <Touchable onPress={() => setShowsAll(true)}>
          <Text variant="label">{t('moreReasons', { count: reasons.length - shown.length })}</Text>
        </Touchable>
      )}
      {verdict.conditionsWithoutRule.length > 0 && (
        <Text variant="small" color="caution">
          {t('noRule', { conditions: verdict.conditionsWithoutRule.join(', ') })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ hairline }) => ({
  row: { paddingHorizontal: SPACE.card, paddingVertical: 12, borderTopWidth: 1, borderTopColor: hairline },
  title: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
}));
