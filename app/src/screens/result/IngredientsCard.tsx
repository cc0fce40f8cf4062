import type { KnownProduct } from '@scanner/core/model';
import { markedText, type Reason, type Span } from '@scanner/core/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Text } from '../../components';
import { useFormats } from '../../i18n/useFormats';
import { usePalette } from '../../theme';

interface Props {
  product: KnownProduct;
  reasons: Reason[];
  /** Left out where the verdict already offers the photograph. */
  onPhotograph?: () => void;
}

export function IngredientsCard({ product: { record, label }, reasons, onPhotograph }: Props) {
  const { t } = useTranslation('result');
  const { day } = useFormats();
  return (
    <Card title={t('ingredients.title')}>
      {record?.ingredientsText === '' && <Text color="muted">{t('ingredients.none')}</Text>}
      {record && record.ingredientsText !== '' && (
        <MarkedList list={record.ingredientsText} from="record" reasons={reasons} />
      )}
      {label && (
        <>
          <Text variant="caps" color="muted">
            {t('ingredients.photographed', { day: day(label.takenAt) })}
          </Text>
          <MarkedList list={label.text} from="label" reasons={reasons} />
        </>
      )}
      {onPhotograph && (
        <Button kind="outline" icon="camera-outline" label={t('ingredients.differs')} onPress={onPhotograph} />
      )}
    </Card>
  );
}

function MarkedList({ list, from, reasons }: { list: string; from: Span['text']; reasons: Reason[] }) {
  const { tones } = usePalette();
  const marks = reasons.flatMap(({ spans, level }) =>
    spans.filter(({ text }) => text === from).map((span) => ({ ...span, level })),
  );
  return (
    <Text selectable>
      {markedText(list, marks).map(({ text, level }, index) =>
        level ? (
          <Text
            key={index}
            testID="flagged-word"
            color={level}
            style={[styles.mark, { backgroundColor: tones[level].tint }]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ mark: { fontWeight: '700', textDecorationLine: 'underline' } });
