import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Notice, Section, ToggleRow } from '../../components';
import { useAccount, useConsent } from '../../hooks/data';
import { useAction } from '../../hooks/useAction';
import type { Account } from '../../services/account';
import { valueOrThrow } from '../../services/api';
import { confirmStep } from '../../services/dialogs';
import { forgetSharedFiles, shareFile } from '../../services/sharing/shareFile';
import { ActionRow } from './ActionRow';

async function exportData({ api, sync }: Account): Promise<void> {
  valueOrThrow(await sync.now());
  const onServer = valueOrThrow(await api.request({ path: '/me/export', reply: z.looseObject({}) }));
  const text = JSON.stringify({ ...onServer, unsentChanges: sync.unsentChanges() }, null, 2);
  await shareFile({ name: 'ingredient-scanner-data.json', mimeType: 'application/json', text });
}

export function PrivacySection() {
  const { t } = useTranslation(['settings', 'onboarding']);
  const navigation = useNavigation();
  const account = useAccount();
  const { healthDataGranted } = useConsent();

  const withdrawal = useAction(async () => {
    if (
      !(await confirmStep({
        title: t('withdraw.title'),
        message: t('withdraw.message'),
        confirm: t('withdraw.confirm'),
      }))
    )
      return;
    await account.family.setConsent(false);
    forgetSharedFiles();
  });

  return (
    <Section title={t('privacy')}>
      <ToggleRow
        icon="heart-outline"
        title={t('onboarding:consent.toggle')}
        detail={t(healthDataGranted ? 'onboarding:consent.on' : 'onboarding:consent.off')}
        value={healthDataGranted}
        onChange={(granted) => (granted ? navigation.navigate('ConsentReview') : withdrawal.run())}
      />
      {withdrawal.error !== undefined && <Notice tone="conflict" message={withdrawal.error} />}
      <ActionRow
        icon="download-outline"
        title={t('export.title')}
        detail={t('export.detail')}
        action={() => exportData(account)}
      />
    </Section>
  );
}
