import { useNavigation } from '@react-navigation/native';
import type { KnownProduct } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Inline, Text } from '../../components';
import { useOnline } from '../../hooks/data';
import { AddToJournalButton } from '../journal/AddToJournalButton';

interface Props {
  product: KnownProduct;
  memberIds: string[];
  ensureScan: () => Promise<string>;
}

export function ResultActions({ product, memberIds, ensureScan }: Props) {
  const { t } = useTranslation(['result', 'common']);
  const navigation = useNavigation();
  const online = useOnline();
  return (
    <>
      <Inline wrap>
        {product.record && (
          <Button
            kind="outline"
            icon={online ? 'swap-horizontal' : 'cloud-offline-outline'}
            label={t('alternatives')}
            style={styles.action}
            onPress={() => navigation.navigate('Alternatives', { productKey: product.productKey, memberIds })}
          />
        )}
        <AddToJournalButton product={product} memberIds={memberIds} ensureScan={ensureScan} style={styles.action} />
      </Inline>
      {product.record && !online && (
        <Text variant="small" color="muted" centered>
          {`${t('alternatives')}: ${t('common:needsConnection')}`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: 12 } });
