import { useTranslation } from 'react-i18next';
import { Section } from '../../components';
import { useAccount, useUser } from '../../hooks/data';
import { valueOrThrow } from '../../services/api';
import { confirmStep } from '../../services/dialogs';
import { registerPasskey } from '../../services/passkeys';
import { deleteAccount, signOut } from '../../stores/session';
import { toast } from '../../stores/toast';
import { ActionRow } from './ActionRow';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const { api, sync } = useAccount();
  const { email } = useUser();

  const addPasskey = async () => toast(t((await registerPasskey(api)) ? 'passkey.added' : 'passkey.notAdded'));

  async function leave() {
    if (sync.unsentChanges().length > 0) await sync.now();
    const count = sync.unsentChanges().length;
    const question = {
      title: t('signOut.question'),
      message: t('signOut.unsent', { count }),
      confirm: t('signOut.title'),
    };
    if (count === 0 || (await confirmStep(question))) await signOut();
  }

  async function erase() {
    const question = {
      title: t('deleteAccount.question'),
      message: t('deleteAccount.message'),
      confirm: t('deleteAccount.confirm'),
    };
    if (await confirmStep(question)) valueOrThrow(await deleteAccount());
  }

  return (
    <Section title={t('account')}>
      <ActionRow icon="finger-print" title={t('passkey.title')} detail={t('passkey.detail')} action={addPasskey} />
      <ActionRow icon="log-out-outline" title={t('signOut.title')} detail={email} action={leave} />
      <ActionRow icon="trash-outline" tone="conflict" title={t('deleteAccount.title')} action={erase} />
    </Section>
  );
}
