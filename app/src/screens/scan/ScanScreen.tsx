import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Scanner, Screen } from '../../components';
import { useFamily } from '../../hooks/data';
import { useChosenMemberIds, useScanChoices } from '../../stores/scanChoices';
import { useTripTool } from '../trip/useTripTool';
import { ScanChoicesBar } from './ScanChoicesBar';

export function ScanScreen() {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigation();
  const { profiles } = useFamily();
  const memberIds = useChosenMemberIds(profiles);
  const category = useScanChoices((choices) => choices.category);
  const tripTool = useTripTool();

  if (profiles.length === 0) {
    return (
      <Screen title={t('common:tab.Scan')}>
        <EmptyState icon="person-add-outline" title={t('needsProfile.title')} body={t('needsProfile.body')}>
          <Button label={t('needsProfile.action')} onPress={() => navigation.navigate('Profile', {})} />
        </EmptyState>
      </Screen>
    );
  }

  function openResult(productKey: string) {
    // One frame can hold two barcodes, and only the first may open a result.
    if (navigation.isFocused()) navigation.navigate('Result', { productKey, memberIds, category, justScanned: true });
  }

  return (
    <Scanner
      onCode={openResult}
      header={<ScanChoicesBar profiles={profiles} />}
      tools={[
        {
          icon: 'camera-outline',
          label: t('photograph'),
          fullLabel: t('common:photographIngredients'),
          onPress: () => navigation.navigate('Label', { category, memberIds }),
        },
        tripTool,
      ]}
    />
  );
}
