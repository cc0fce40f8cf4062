import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Frosted, IconButton, Inline, Text } from '../../components';
import { useMemberNames } from '../../i18n/useMemberNames';
import { RADIUS, SPACE } from '../../theme';
import { itemCount } from './basket';
import type { Item } from './items';

interface Props {
  items: readonly Item[];
  /** Who the next scan is checked for. */
  memberIds: readonly string[];
  onBack: () => void;
  onDone: () => void;
}

export function BatchBar({ items, memberIds, onBack, onDone }: Props) {
  const { t } = useTranslation(['trip', 'common']);
  const names = useMemberNames(memberIds);
  const unchecked = itemCount(items.filter(({ assessment }) => !assessment));
  return (
    <Frosted style={styles.bar}>
      <Inline gap={SPACE.tight}>
        <IconButton bare icon="chevron-back" label={t('common:back')} onPress={onBack} />
        <Column grow gap={0}>
          <Text variant="heading" role="heading" aria-live="polite">
            {t('items', { count: itemCount(items) })}
          </Text>
          <Text variant="small">{t('for', { names })}</Text>
          {unchecked > 0 && <Text variant="small">{t('uncheckedCount', { count: unchecked })}</Text>}
        </Column>
        <Button label={t('done')} disabled={items.length === 0} onPress={onDone} />
      </Inline>
    </Frosted>
  );
}

const styles = StyleSheet.create({ bar: { padding: SPACE.tight, borderRadius: RADIUS.sheet + SPACE.tight } });
