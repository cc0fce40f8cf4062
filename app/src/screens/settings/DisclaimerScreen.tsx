import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { DisclaimerPoints } from '../onboarding/DisclaimerPoints';

export function DisclaimerScreen({ navigation }: ScreenProps<'Disclaimer'>) {
  const { t } = useTranslation('onboarding');
  return (
    <Screen title={t('disclaimer.title')} onBack={() => navigation.goBack()}>
      <DisclaimerPoints />
    </Screen>
  );
}
