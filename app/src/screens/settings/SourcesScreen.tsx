import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Card, Screen, Text } from '../../components';
import { PRODUCT_DATABASES } from '../../config/productDatabases';
import type { ScreenProps } from '../../navigation/types';

export function SourcesScreen({ navigation }: ScreenProps<'Sources'>) {
  const { t } = useTranslation(['settings', 'rules']);
  const standards = new Set(Object.values(t('rules:source', { returnObjects: true })).map(({ name }) => name));
  return (
    <Screen title={t('sources.title')} onBack={() => navigation.goBack()}>
      <Card title={t('sources.products')}>
        <Text color="muted">{t('sources.productsBody')}</Text>
        {Object.values(PRODUCT_DATABASES).map(({ name, url }) => (
          <Button key={name} kind="outline" icon="open-outline" label={name} onPress={() => Linking.openURL(url)} />
        ))}
      </Card>
      <Card title={t('sources.standards')}>
        <Text color="muted">{t('sources.standardsBody')}</Text>
        {[...standards].map((name) => (
          <Text key={name}>{name}</Text>
        ))}
      </Card>
      <Card title={t('sources.software')}>
        <Text color="muted">{t('sources.softwareBody')}</Text>
      </Card>
    </Screen>
  );
}
