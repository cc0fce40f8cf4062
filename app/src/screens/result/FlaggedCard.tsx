import type { FlaggedIngredient } from '@scanner/core/verdict';
import { useTranslation } from 'react-i18next';
import { Card, Column, Inline, LevelTag, Text } from '../../components';
import { wordReason } from '../../i18n/reasonWording';
import { SPACE, themedStyles } from '../../theme';

export function FlaggedCard({ flags }: { flags: FlaggedIngredient[] }) {
  const { t } = useTranslation('result');
  const { t: ruleWording } = useTranslation('rules');
  const styles = useStyles();
  if (flags.length === 0) return null;
  return (
    <Card title={t('flagged.title')}>
      {flags.map((flag) => {
        const { headline, explanation, source } = wordReason(flag, ruleWording);
        return (
          <Column key={`${flag.rule} ${flag.subject}`} gap={SPACE.tight} style={styles.flag}>
            <Text variant="label">{headline}</Text>
            <Inline wrap gap={8}>
              <LevelTag level={flag.level} />
              <Text variant="small" style={styles.names}>
                {t('forMembers', { names: flag.members.map(({ name }) => name).join(', ') })}
              </Text>
            </Inline>
            <Text>{explanation}</Text>
            <Text variant="small" color="muted">
              {flag.spans.length > 0 &&
                !explanation.includes(flag.ingredient) &&
                `${t('flagged.printedAs', { ingredient: flag.ingredient })}\n`}
              {t('flagged.source', { source })}
            </Text>
          </Column>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles(({ hairline }) => ({
  flag: { paddingTop: SPACE.gap, borderTopWidth: 1, borderTopColor: hairline },
  names: { flexShrink: 1 },
}));
