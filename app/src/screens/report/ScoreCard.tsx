import type { MonthFigures } from '@scanner/core/api';
import { LEVELS } from '@scanner/core/model';
import { itemsIn, LEVEL_POINTS } from '@scanner/core/report';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { Card, Column, Inline, LevelTag, Notice, Text } from '../../components';
import { useFormats } from '../../i18n/useFormats';
import { SPACE, usePalette } from '../../theme';

const RING = { size: 120, thickness: 12 };

export function ScoreCard({ figures }: { figures: MonthFigures }) {
  const { score, levelCounts, purchases, unratedPurchases, healthChecked } = figures;
  const { t } = useTranslation(['report', 'result']);
  const { number } = useFormats();
  const { tones, hairline } = usePalette();
  const basis = {
    items: t('items', { count: itemsIn(levelCounts) }),
    purchases: t('purchases', { count: purchases - unratedPurchases }),
  };

  return (
    <Card title={t('score.title')}>
      <Inline wrap gap={SPACE.card} style={styles.summary}>
        <View accessible role="img" aria-label={t('score.spoken', { score })}>
          {/* The ring takes no level's colour, since a good month can still hold a Conflict. */}
          <Circle
            {...RING}
            progress={score / LEVEL_POINTS.suitable}
            // When animated, it stays at 0 in a browser.
            animated={false}
            borderWidth={0}
            strokeCap="round"
            color={tones.action.fill}
            unfilledColor={hairline}
          />
          <View style={[StyleSheet.absoluteFill, styles.inRing]}>
            <Text variant="hero" maxFontSizeMultiplier={1.3}>
              {number(score)}
            </Text>
            <Text variant="small" color="muted" maxFontSizeMultiplier={1.3}>
              {t('score.outOf')}
            </Text>
          </View>
        </View>
        <Column style={styles.counts}>
          {LEVELS.map((level) => (
            <Inline key={level} accessible style={styles.count}>
              <LevelTag level={level} />
              <Text variant="heading">{number(levelCounts[level])}</Text>
            </Inline>
          ))}
        </Column>
      </Inline>
      <Text variant="small" color="muted">
        {t('score.basis', basis)} {t('score.method', LEVEL_POINTS)}
      </Text>
      {!healthChecked && <Notice tone="caution" message={t('result:caveat.noConsent')} />}
      {unratedPurchases > 0 && <Notice message={t('score.unrated', { count: unratedPurchases })} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center' },
  inRing: { alignItems: 'center', justifyContent: 'center' },
  counts: { flexGrow: 1 },
  count: { justifyContent: 'space-between' },
});
