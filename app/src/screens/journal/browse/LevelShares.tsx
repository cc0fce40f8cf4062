import { levelPercents } from '@scanner/core/journal';
import { LEVELS, type LevelCounts } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Icon, Inline, LEVEL_ICONS, Text } from '../../../components';
import { useFormats } from '../../../i18n/useFormats';
import { RADIUS, themedStyles, usePalette } from '../../../theme';

/** A bar of the three levels over their shares. Until there are counts it keeps its room, so the list does not jump. */
export function LevelShares({ counts }: { counts: LevelCounts | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = usePalette();
  const formats = useFormats();
  const percents = counts && levelPercents(counts);

  return (
    <Column>
      <View aria-hidden style={styles.bar}>
        {LEVELS.map((level) =>
          percents?.[level] ? (
            <View key={level} style={{ flex: percents[level], backgroundColor: tones[level].fill }} />
          ) : null,
        )}
      </View>
      <Inline wrap testID="level-shares" style={styles.legend}>
        {LEVELS.map((level) => (
          <Column key={level} accessible gap={0}>
            <Inline gap={4}>
              <Icon name={LEVEL_ICONS[level]} size={15} color={level} />
              <Text variant="heading" color={level}>
                {percents ? formats.percent(percents[level] / 100) : '–'}
              </Text>
            </Inline>
            <Text variant="small" color="muted">
              {t(`level.${level}`)}
            </Text>
          </Column>
        ))}
      </Inline>
    </Column>
  );
}

const useStyles = themedStyles(({ hairline }) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 12,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: hairline,
  },
  legend: { justifyContent: 'space-between' },
}));
