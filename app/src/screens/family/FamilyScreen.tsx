import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, Screen } from '../../components';
import { useFamily } from '../../hooks/data';
import { SyncBanner } from '../sync/SyncBanner';
import { MemberCard } from './MemberCard';

export function FamilyScreen() {
  const { t } = useTranslation(['family', 'common']);
  const navigation = useNavigation();
  const { profiles, healthDataGranted } = useFamily();
  const openProfile = (profileId?: string) => navigation.navigate('Profile', { profileId });
  const isFull = profiles.length >= LIMITS.profiles;
  const addButton = <Button icon="add" label={t('add')} disabled={isFull} onPress={openProfile} />;

  return (
    <Screen title={t('common:tab.Family')}>
      <SyncBanner />
      {profiles.length === 0 ? (
        <EmptyState icon="people-outline" title={t('addFirst.title')} body={t('addFirst.body')}>
          {addButton}
        </EmptyState>
      ) : (
        <>
          {!healthDataGranted && <Notice tone="caution" icon="lock-closed-outline" message={t('noConsent')} />}
          {profiles.map((profile) => (
            <MemberCard
              key={profile.id}
              profile={profile}
              healthKnown={healthDataGranted}
              onPress={() => openProfile(profile.id)}
            />
          ))}
          {addButton}
          {isFull && <Notice message={t('full')} />}
        </>
      )}
    </Screen>
  );
}
