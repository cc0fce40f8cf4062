import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, ListRow, Screen, Section } from '../../components';
import { usePreferences } from '../../stores/preferences';
import { DisclaimerPoints } from './DisclaimerPoints';
import { Introduction } from './Introduction';

const accept = () => usePreferences.setState({ disclaimerAcceptedAt: new Date().toISOString() });

export function OnboardingScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const [ticked, setTicked] = useState(false);
  return (
    <Screen
      footer={
        <>
          <ListRow
            role="checkbox"
            aria-checked={ticked}
            title={t('understand')}
            trailing={
              <Icon name={ticked ? 'checkbox' : 'square-outline'} size={26} color={ticked ? 'selected' : 'muted'} />
            }
            onPress={() => setTicked(!ticked)}
          />
          <Button label={t('common:continue')} disabled={!ticked} onPress={accept} />
        </>
      }
    >
      <Introduction icon="scan" title={t('title')} intro={t('subtitle')}>
        <Section title={t('disclaimer.title')}>
          <DisclaimerPoints />
        </Section>
      </Introduction>
    </Screen>
  );
}
