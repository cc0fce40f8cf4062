import { zodResolver } from '@hookform/resolvers/zod';
import { verifyRequestSchema } from '@scanner/core/api';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Notice } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useLanguage } from '../../i18n';
import { valueOrThrow } from '../../services/api';
import { usePreferences } from '../../stores/preferences';
import { requestCode, signInWithCode } from '../../stores/session';
import { toast } from '../../stores/toast';

const formSchema = verifyRequestSchema.pick({ code: true });

export function CodeStep({ email, onOtherAddress }: { email: string; onOtherAddress: () => void }) {
  const { t } = useTranslation('onboarding');
  const locale = useLanguage();
  const disclaimerAcceptedAt = usePreferences((preferences) => preferences.disclaimerAcceptedAt);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const { run, busy, error } = useAction((call: () => Promise<void>) => call());

  const submit = handleSubmit(({ code }) =>
    run(async () => valueOrThrow(await signInWithCode({ email, code, locale, disclaimerAcceptedAt }))),
  );
  const resend = () =>
    run(async () => {
      valueOrThrow(await requestCode(email, locale));
      toast(t('signIn.resent'));
    });

  return (
    <>
      <FormField
        autoFocus
        control={control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit()}
      />
      {error !== undefined && <Notice tone="conflict" message={error} />}
      <Button label={t('signIn.submit')} busy={busy} onPress={submit} />
      <Button kind="plain" label={t('signIn.resend')} disabled={busy} onPress={resend} />
      <Button kind="plain" label={t('signIn.otherAddress')} disabled={busy} onPress={onOtherAddress} />
    </>
  );
}
