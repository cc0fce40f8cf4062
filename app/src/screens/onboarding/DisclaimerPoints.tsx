import { useTranslation } from 'react-i18next';
import { Column, IconPoint } from '../../components';
import { SPACE } from '../../theme';

const POINTS = [
  { key: 'notMedical', icon: 'medkit-outline', tone: 'suitable' },
  { key: 'label', icon: 'reader-outline', tone: 'caution' },
  { key: 'emergency', icon: 'call-outline', tone: 'conflict' },
] as const;

export function DisclaimerPoints() {
  const { t } = useTranslation('onboarding');
  return (
    <Column gap={SPACE.card}>
      {POINTS.map(({ key, ...look }) => (
        <IconPoint key={key} {...look} title={t(`disclaimer.${key}.title`)} body={t(`disclaimer.${key}.body`)} />
      ))}
    </Column>
  );
}
