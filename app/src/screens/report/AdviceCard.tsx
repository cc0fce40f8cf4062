import type { Advice, Tip } from '@scanner/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconPoint, LEVEL_ICONS, Text, type IconName } from '../../components';
import { SPACE, type Tone } from '../../theme';
import { AiFootnote, AiHeading, AiProgress } from '../result/ai/AiMarks';

const TIP_MARKS: Record<Tip['kind'], { icon: IconName; tone: Tone }> = {
  conflict: { icon: LEVEL_ICONS.conflict, tone: 'conflict' },
  high_sugar: { icon: 'ice-cream-outline', tone: 'caution' },
  high_salt: { icon: 'fast-food-outline', tone: 'caution' },
  limited_additive: { icon: 'flask-outline', tone: 'caution' },
  caution: { icon: LEVEL_ICONS.caution, tone: 'caution' },
  suitable: { icon: LEVEL_ICONS.suitable, tone: 'suitable' },
};

export function AdviceCard({ advice, awaitsAi }: { advice: Advice; awaitsAi: boolean }) {
  const { t } = useTranslation('report');

  if (advice.source === 'ai') {
    return (
      <Card>
        <AiHeading title={t('advice.aiTitle')} />
        <Text>{advice.text}</Text>
        <AiFootnote warning={t('advice.aiWarning')} />
      </Card>
    );
  }

  function bodyOf({ kind, mostBought }: Tip): string {
    const body = t(`tip.${kind}.body`);
    return mostBought ? `${t('advice.mostBought', { name: mostBought })} ${body}` : body;
  }

  return (
    <Card title={t('advice.title')} style={styles.card}>
      {advice.tips.map((tip) => (
        <IconPoint
          key={tip.kind}
          {...TIP_MARKS[tip.kind]}
          title={t(`tip.${tip.kind}.title`, { count: tip.items })}
          body={bodyOf(tip)}
        />
      ))}
      <Text variant="small" color="muted">
        {t('advice.fromFigures')}
      </Text>
      {awaitsAi && <AiProgress label={t('advice.writing')} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.section } });
