import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, Screen, Section } from '../../components';
import { PremiumCard } from '../../premium/PremiumCard';
import { useSession } from '../../stores/session';
import { SyncBanner } from '../sync/SyncBanner';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'onboarding']);
  const navigation = useNavigation();
  const throwAwayData = useSession(({ serverInfo }) => serverInfo?.throwAwayData);
  return (
    <Screen title={t('common:tab.Settings')}>
      <SyncBanner />
      <PremiumCard />
      <AppearanceSection />
      <PrivacySection />
      <AccountSection />
      <Section title={t('about')}>
        <ListRow
          icon="medkit-outline"
          title={t('onboarding:disclaimer.title')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <ListRow icon="library-outline" title={t('sources.title')} onPress={() => navigation.navigate('Sources')} />
        {throwAwayData && <Notice tone="caution" icon="flask-outline" message={t('onboarding:signIn.throwAway')} />}
      </Section>
    </Screen>
  );
}
