import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Column, Icon, Inline, MemberPicker, Text, Touchable } from '../../components';
import { ProductRow } from '../../components/list';
import { useFamily } from '../../hooks/data';
import { useMemberNames } from '../../i18n/useMemberNames';
import { orToast } from '../../stores/orToast';
import { toast } from '../../stores/toast';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { QuantityStepper } from '../journal/form';
import { ItemNotes } from './ItemNotes';
import type { Item } from './items';
import { useItemLinks } from './useItemLinks';
import type { Trip } from './useTrip';

export function BasketRow({ item, trip }: { item: Item; trip: Trip }) {
  const { t } = useTranslation(['trip', 'common']);
  const styles = useStyles();
  const { profiles } = useFamily();
  const { openResult, photograph } = useItemLinks();
  const [choosing, setChoosing] = useState(false);
  const { product, assessment, memberIds } = item;
  const names = useMemberNames(memberIds);

  const setMembers = (ids: string[]) =>
    ids.length > 0
      ? orToast(trip.keeper.setMembers(item.productKey, ids))
      : toast(t('common:problem.members_required'));

  return (
    <View testID="basket-line" style={styles.line}>
      <ProductRow product={product} level={assessment?.level} onPress={() => openResult(item)} />
      <Column gap={SPACE.tight} style={styles.more}>
        <ItemNotes item={item} />
        {!assessment?.ingredientsRead && (
          <Button
            kind="outline"
            icon="camera-outline"
            label={t('common:photographIngredients')}
            onPress={() => photograph(item)}
          />
        )}
        <Inline gap={0}>
          <Touchable aria-expanded={choosing} onPress={() => setChoosing(!choosing)} style={styles.members}>
            <Text variant="small" style={styles.names}>
              {t('for', { names })}
            </Text>
            <Icon name={choosing ? 'chevron-up' : 'chevron-down'} size={14} color="muted" />
          </Touchable>
          <QuantityStepper least={0} value={item.quantity} onChange={(quantity) => trip.setQuantity(item, quantity)} />
        </Inline>
        {choosing && <MemberPicker label={t('whoFor')} profiles={profiles} value={memberIds} onChange={setMembers} />}
      </Column>
    </View>
  );
}

const useStyles = themedStyles(({ card }) => ({
  line: { borderRadius: RADIUS.row, backgroundColor: card },
  more: { paddingHorizontal: SPACE.section, paddingTop: SPACE.tight, paddingBottom: 2 },
  members: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 4 },
  names: { flexShrink: 1 },
}));
