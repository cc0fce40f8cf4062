import { ageBand, type AgeBand, type Profile } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, type IconName } from '../../components';

const BAND_ICONS: Record<AgeBand, IconName> = {
  child: 'happy-outline',
  teen: 'school-outline',
  adult: 'person-outline',
};

interface Props {
  profile: Profile;
  /** Without consent there is no allergy count, since "No allergies" would be a claim. */
  healthKnown: boolean;
  onPress: () => void;
}

export function MemberCard({ profile, healthKnown, onPress }: Props) {
  const { t } = useTranslation('family');
  const band = ageBand(profile.birthYear);
  const details = [
    profile.isSelf && t('you'),
    t(`band.${band}`),
    healthKnown && t('allergyCount', { count: profile.allergies.length }),
  ];
  return (
    <ListRow
      leading={<IconTile round icon={BAND_ICONS[band]} />}
      title={profile.name}
      detail={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
