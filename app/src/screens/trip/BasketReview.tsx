import { LEVELS, tallyLevels } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Inline, LEVEL_ICONS, Notice, Screen, Section, Tag } from '../../components';
import { orToast } from '../../stores/orToast';
import { DayField, ShopField } from '../journal/form';
import { itemCount, type Basket } from './basket';
import { BasketRow } from './BasketRow';
import { useSaveForm } from './useSaveForm';
import type { Trip } from './useTrip';

interface Props {
  basket: Basket;
  trip: Trip;
  onBack: () => void;
  /** Brings back the questions that were put off. */
  onDecide: () => void;
  onSaved: () => void;
}

export function BasketReview({ basket, trip, onBack, onDecide, onSaved }: Props) {
  const { t } = useTranslation(['trip', 'common']);
  const { items, undecided } = trip;
  const { control, saving } = useSaveForm(basket, trip, onSaved);
  const counts = tallyLevels(items.map(({ assessment, quantity }) => ({ level: assessment?.level, quantity })));
  const unchecked = itemCount(items.filter(({ assessment }) => !assessment));

  return (
    <Screen
      title={t('basket')}
      onBack={onBack}
      actions={<IconButton icon="trash-outline" label={t('empty')} onPress={() => orToast(trip.clear())} />}
      footer={
        <>
          {saving.error !== undefined && <Notice tone="conflict" message={saving.error} />}
          {undecided.length > 0 ? (
            <Button kind="danger" label={t('decide', { count: undecided.length })} onPress={onDecide} />
          ) : (
            <Button label={t('save', { count: itemCount(items) })} busy={saving.busy} onPress={saving.run} />
          )}
        </>
      }
    >
      <Inline wrap gap={6}>
        {LEVELS.filter((level) => counts[level] > 0).map((level) => (
          <Tag
            key={level}
            tone={level}
            icon={LEVEL_ICONS[level]}
            label={`${counts[level]} ${t(`common:level.${level}`)}`}
          />
        ))}
        {unchecked > 0 && <Tag icon="help" label={t('uncheckedCount', { count: unchecked })} />}
      </Inline>
      <ShopField control={control} name="shop" />
      <DayField control={control} name="boughtOn" />
      <Section title={t('products', { count: items.length })}>
        {unchecked > 0 && <Notice tone="caution" icon="help-circle-outline" message={t('unchecked.inBasket')} />}
        {items.map((item) => (
          <BasketRow key={item.productKey} item={item} trip={trip} />
        ))}
      </Section>
    </Screen>
  );
}
