import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconPoint, Notice, Screen, ToggleRow } from '../../components';
import { useAccount } from '../../hooks/data';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/types';
import { Introduction } from './Introduction';

const POINTS = [
  { key: 'purpose', icon: 'shield-checkmark-outline' },
  { key: 'encrypted', icon: 'lock-closed-outline' },
  { key: 'control', icon: 'trash-outline' },
] as const;

/** Asked once after the first sign-in, and again whenever someone who declined wants to reconsider. */
export function ConsentScreen({ navigation, route }: ScreenProps<'Consent' | 'ConsentReview'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { family } = useAccount();
  const [granted, setGranted] = useState(false);
  const isReview = route.name === 'ConsentReview';

  const { run, busy, error } = useAction(async () => {
    if (granted || !isReview) await family.setConsent(granted);
    if (isReview) navigation.goBack();
  });

  return (
    <Screen
      onBack={isReview ? () => navigation.goBack() : undefined}
      footer={
        <>
          <ToggleRow
            title={t('consent.toggle')}
            detail={t(granted ? 'consent.on' : 'consent.off')}
            value={granted}
            onChange={setGranted}
          />
          {error !== undefined && <Notice tone="conflict" message={error} />}
          <Button label={t('common:continue')} busy={busy} onPress={run} />
        </>
      }
    >
      <Introduction icon="heart-outline" title={t('consent.title')} intro={t('consent.intro')}>
        {POINTS.map(({ key, icon }) => (
          <IconPoint
            key={key}
            icon={icon}
            tone="selected"
            title={t(`consent.${key}.title`)}
            body={t(`consent.${key}.body`)}
          />
        ))}
      </Introduction>
    </Screen>
  );
}
