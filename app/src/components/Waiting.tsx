import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { Column } from './Layout';
import { Text, useInk } from './Text';

export function Waiting({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <Column style={styles.waiting}>
      <ActivityIndicator size="large" color={useInk('selected')} aria-label={label ?? t('loading')} />
      {label !== undefined && (
        <Text color="muted" centered>
          {label}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.screen },
});
