import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Notice, Screen } from '../../components';
import { useSession } from '../../stores/session';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Introduction } from './Introduction';

export function SignInScreen() {
  const { t } = useTranslation('onboarding');
  const { serverInfo, expired } = useSession();
  const [{ email, codeSent }, setStep] = useState({ email: '', codeSent: false });
  const intro = codeSent ? t(`signIn.delivery.${serverInfo?.codeDelivery ?? 'email'}`, { email }) : t('signIn.intro');

  return (
    <Screen>
      <Introduction icon={codeSent ? 'mail-open-outline' : 'mail-outline'} title={t('signIn.title')} intro={intro}>
        <Column gap={12}>
          {expired && <Notice tone="caution" message={t('signIn.expired')} />}
          {serverInfo?.throwAwayData && <Notice tone="caution" icon="flask-outline" message={t('signIn.throwAway')} />}
          {codeSent ? (
            <CodeStep email={email} onOtherAddress={() => setStep({ email, codeSent: false })} />
          ) : (
            <EmailStep email={email} onSent={(address) => setStep({ email: address, codeSent: true })} />
          )}
        </Column>
      </Introduction>
    </Screen>
  );
}
