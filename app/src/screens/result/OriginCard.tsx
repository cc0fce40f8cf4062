import { isSample, UNKNOWN_DATE, type Product } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Card, Text } from '../../components';
import { PRODUCT_DATABASES } from '../../config/productDatabases';
import { useFormats } from '../../i18n/useFormats';
import { useSession } from '../../stores/session';

export function OriginCard({ record }: { record: Product }) {
  const { t } = useTranslation('result');
  const { ago, day } = useFormats();
  const isStandIn = useSession(({ serverInfo }) => serverInfo?.foodDatabase === 'stand-in');
  const { name: database, url } = PRODUCT_DATABASES[record.category];

  if (isSample(record)) {
    return (
      <Card title={t('origin.title')}>
        <Text color="muted">{t('origin.sample')}</Text>
      </Card>
    );
  }
  const facts = [
    record.fetchedAt === UNKNOWN_DATE
      ? t('origin.undated', { database })
      : t('origin.fetched', { database, age: ago(record.fetchedAt) }),
    record.lastModifiedAt && t('origin.edited', { day: day(record.lastModifiedAt) }),
    isStandIn && t('origin.standIn'),
  ];
  return (
    <Card title={t('origin.title')}>
      <Text>{facts.filter(Boolean).join(' ')}</Text>
      <Text variant="small" color="muted">
        {t('origin.licence', { database })}
      </Text>
      <Button
        kind="outline"
        icon="open-outline"
        label={t('origin.open', { database })}
        onPress={() => Linking.openURL(`${url}/product/${record.barcode}`)}
      />
    </Card>
  );
}
