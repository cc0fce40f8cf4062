import type { KnownProduct } from '@scanner/core/model';
import type { Assessment } from '@scanner/core/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, LEVEL_ICONS, ProductSummary, Tag, Touchable, useSurfaces } from '../../components';
import { SPACE } from '../../theme';

interface Props {
  product: KnownProduct;
  assessment: Assessment;
  onPress: () => void;
}

export function AlternativeCard({ product, assessment, onPress }: Props) {
  const { t } = useTranslation(['result', 'common']);
  return (
    <Touchable testID="alternative" onPress={onPress} style={[useSurfaces().card, styles.card]}>
      <ProductSummary product={product} />
      <Inline wrap gap={SPACE.tight}>
        {assessment.verdicts.map(({ member, level }) => (
          <Tag
            key={member.id}
            tone={level}
            icon={LEVEL_ICONS[level]}
            label={t('alternativesScreen.memberLevel', { name: member.name, level: t(`common:level.${level}`) })}
          />
        ))}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
