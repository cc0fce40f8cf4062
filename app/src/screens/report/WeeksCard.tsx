import type { Week } from '@scanner/core/api';
import { LEVELS, type LevelCounts } from '@scanner/core/model';
import { itemsIn } from '@scanner/core/report';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card, Column, Icon, Inline, LEVEL_ICONS, Text } from '../../components';
import { useFormats } from '../../i18n/useFormats';
import { RADIUS, SPACE, usePalette } from '../../theme';

const BAR_HEIGHT = 14;

export function WeeksCard({ month, weeks }: { month: string; weeks: Week[] }) {
  const { t } = useTranslation('report');
  return (
    <Card title={t('weeks.title')} style={styles.card}>
      {weeks.map((week) => (
        <WeekRow key={week.firstDay} month={month} week={week} />
      ))}
    </Card>
  );
}

/** One bar, with its shares in figures above it, and as a sentence for a screen reader. */
function WeekRow({ month, week: { firstDay, lastDay, levelCounts } }: { month: string; week: Week }) {
  const { t } = useTranslation(['report', 'common']);
  const { percent, shortDay } = useFormats();
  const items = itemsIn(levelCounts);
  const end = shortDay(`${month}-${String(lastDay).padStart(2, '0')}`);
  const days = firstDay === lastDay ? end : `${firstDay}–${end}`;
  const shares = LEVELS.filter((level) => levelCounts[level] > 0).map((level) => ({
    level,
    share: percent(levelCounts[level] / items),
  }));
  const spokenShares = shares.map(({ level, share }) => `${t(`common:level.${level}`)} ${share}`).join(', ');

  return (
    <Column accessible role="img" aria-label={`${days}: ${spokenShares || t('weeks.empty')}`} gap={SPACE.tight}>
      <Inline wrap style={styles.labels}>
        <Text variant="caps" color="muted">
          {days}
        </Text>
        <Inline wrap>
          {shares.map(({ level, share }) => (
            <Inline key={level} gap={3}>
              <Icon name={LEVEL_ICONS[level]} size={14} color={level} />
              <Text variant="small">{share}</Text>
            </Inline>
          ))}
          {items === 0 && (
            <Text variant="small" color="muted">
              {t('weeks.empty')}
            </Text>
          )}
        </Inline>
      </Inline>
      <ShareBar levelCounts={levelCounts} />
    </Column>
  );
}

function ShareBar({ levelCounts }: { levelCounts: LevelCounts }) {
  const { tones, hairline } = usePalette();
  const itemsBefore = (index: number) => LEVELS.slice(0, index).reduce((sum, level) => sum + levelCounts[level], 0);
  // The drawing is measured in items, and stretched to the card's width.
  const viewBox = `0 0 ${itemsIn(levelCounts) || 1} 1`;
  return (
    <View style={[styles.bar, { backgroundColor: hairline }]}>
      <Svg width="100%" height={BAR_HEIGHT} viewBox={viewBox} preserveAspectRatio="none">
        {LEVELS.map((level, index) => (
          <Rect key={level} x={itemsBefore(index)} width={levelCounts[level]} height={1} fill={tones[level].fill} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.section },
  labels: { justifyContent: 'space-between' },
  bar: { borderRadius: RADIUS.pill, overflow: 'hidden' },
});
