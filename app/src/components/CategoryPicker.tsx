import { CATEGORIES, type Category } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import type { IconName } from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  food: 'nutrition-outline',
  cosmetic: 'sparkles-outline',
  toy: 'extension-puzzle-outline',
};

interface Props {
  value: Category | undefined;
  onChange: (category: Category) => void;
  scrolls?: boolean;
}

export function CategoryPicker({ value, onChange, scrolls }: Props) {
  const { t } = useTranslation();
  return (
    <ChipGroup role="radiogroup" label={t('categoryPicker')} scrolls={scrolls}>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="radio"
          icon={CATEGORY_ICONS[category]}
          label={t(`category.${category}`)}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipGroup>
  );
}
