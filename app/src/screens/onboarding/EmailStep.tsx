import { zodResolver } from '@hookform/resolvers/zod';
import { emailCodeRequestSchema } from '@scanner/core/api';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Notice } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useLanguage } from '../../i18n';
import { valueOrThrow } from '../../services/api';
import { sessionFromPasskey } from '../../services/passkeys';
import { adoptSession, requestCode, signedOutApi } from '../../stores/session';
import { toast } from '../../stores/toast';

const formSchema = emailCodeRequestSchema.pick({ email: true });

export function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation('onboarding');
  const language = useLanguage();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { email } });

  const sending = useAction(async (form: { email: string }) => {
    valueOrThrow(await requestCode(form.email, language));
    onSent(form.email);
  });
  const passkey = useAction(async () => {
    const session = await sessionFromPasskey(signedOutApi);
    if (session) await adoptSession(session);
    else toast(t('signIn.noPasskey'));
  });
  const submit = handleSubmit(sending.run);
  const error = sending.error ?? passkey.error;

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      {error !== undefined && <Notice tone="conflict" message={error} />}
      <Button label={t('signIn.sendCode')} busy={sending.busy} onPress={submit} />
      <Button
        kind="outline"
        icon="finger-print"
        label={t('signIn.passkey')}
        busy={passkey.busy}
        onPress={passkey.run}
      />
    </>
  );
}
