import type { KnownProduct } from '@scanner/core/model';
import type { Assessment } from '@scanner/core/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Icon, Inline, Text } from '../../components';
import { useFamily } from '../../hooks/data';
import { SPACE } from '../../theme';
import { needsPhoto, useCaveats } from './caveats';
import { MemberRow } from './MemberRow';
import { OverallBadge } from './OverallBadge';

interface Props {
  product: KnownProduct;
  assessment: Assessment;
  onPhotograph: () => void;
}

/** "Who can have this?": the badge, what limits it, and a row for each member. */
export function VerdictCard({ product, assessment, onPhotograph }: Props) {
  const { t } = useTranslation();
  const wordCaveats = useCaveats();
  const leftOut = useFamily().profiles.filter(({ id }) => !assessment.verdicts.some(({ member }) => member.id === id));
  const caveats = wordCaveats(product, assessment, leftOut);
  const offersPhoto = needsPhoto(product, assessment);

  return (
    <Card style={styles.card}>
      <OverallBadge assessment={assessment} />
      {(caveats.length > 0 || offersPhoto) && (
        <Column gap={SPACE.tight} style={styles.caveats}>
          {caveats.map(({ id, icon, text }) => (
            <Inline key={id} gap={8}>
              <Icon name={icon} size={17} color="caution" />
              <Text variant={id === 'noConsent' ? 'label' : 'small'} style={styles.caveat}>
                {text}
              </Text>
            </Inline>
          ))}
          {offersPhoto && (
            <Button kind="outline" icon="camera-outline" label={t('photographIngredients')} onPress={onPhotograph} />
          )}
        </Column>
      )}
      {assessment.verdicts.map((verdict) => (
        <MemberRow key={verdict.member.id} verdict={verdict} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  caveats: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.gap },
  caveat: { flex: 1 },
});
