import { useNavigation } from '@react-navigation/native';
import { memberIdsOf, type CupboardAlert } from '@scanner/core/journal';
import { useTranslation } from 'react-i18next';
import { Button, Column, Inline, Text, Touchable } from '../../../components';
import { useFormats } from '../../../i18n/useFormats';
import { useProductName } from '../../../i18n/useProductName';
import { themedStyles } from '../../../theme';
import { ConflictLines } from '../ConflictLines';
import { reviewCupboard } from './useCupboard';

export function AlertRow({ alert, onSeen }: { alert: CupboardAlert; onSeen: () => unknown }) {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const navigation = useNavigation();
  const formats = useFormats();
  const { product, conflicts, purchases } = alert;
  const name = useProductName()(product);
  const latest = purchases[0]?.purchase;

  function openResult() {
    reviewCupboard(false);
    navigation.navigate('Result', {
      productKey: product.productKey,
      memberIds: memberIdsOf(conflicts),
      scanId: latest?.scanId,
    });
  }

  return (
    <Inline testID="cupboard-alert" style={styles.row}>
      <Column grow>
        <Touchable onPress={openResult} style={styles.words}>
          <Text variant="label">{name}</Text>
          <ConflictLines conflicts={conflicts} />
          {latest && (
            <Text variant="small" color="muted">
              {t('cupboard.bought', { count: purchases.length, day: formats.shortDay(latest.boughtOn) })}
            </Text>
          )}
        </Touchable>
      </Column>
      <Button kind="plain" label={t('cupboard.seen')} onPress={onSeen} />
    </Inline>
  );
}

const useStyles = themedStyles(({ hairline }) => ({
  row: { paddingTop: 10, borderTopWidth: 1, borderTopColor: hairline },
  words: { gap: 2 },
}));
