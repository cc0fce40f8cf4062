import type { Assessment } from '@scanner/core/verdict';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Column, Icon, Inline, LEVEL_ICONS, Text } from '../../components';
import { SPACE, usePalette } from '../../theme';

export function OverallBadge({ assessment: { level, verdicts } }: { assessment: Assessment }) {
  const { t } = useTranslation(['result', 'common']);
  const { fill } = usePalette().tones[level];
  const names = verdicts.filter((verdict) => verdict.level === level).map(({ member }) => member.name);
  const word = t(`common:level.${level}`);
  const forWhom =
    names.length > 2 && names.length === verdicts.length
      ? t('forEveryone')
      : t('forMembers', { names: names.join(', ') });

  // A browser's screen reader announces the `alert` role instead.
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${word} ${forWhom}`), [word, forWhom]);

  return (
    <Inline accessible role="alert" gap={SPACE.section} style={[styles.badge, { backgroundColor: fill }]}>
      <Icon name={LEVEL_ICONS[level]} size={40} color="onFill" />
      <Column grow gap={0}>
        <Text testID="overall-level" variant="hero" color="onFill" maxFontSizeMultiplier={1.5}>
          {word}
        </Text>
        <Text variant="label" color="onFill">
          {forWhom}
        </Text>
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.section } });
