import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../components';
import { useStoreQuery } from '../../hooks/data';
import { wordRefusal } from '../../i18n/failureWording';
import { useProductName } from '../../i18n/useProductName';
import type { Account, Change, Problem } from '../../services/account';
import { confirmStep } from '../../services/dialogs';

interface Props {
  problem: Extract<Problem, { kind: 'refused' }>;
  onRetry: () => unknown;
  onDiscard: () => unknown;
}

async function productOf(change: Change, { products, journal }: Account) {
  switch (change.type) {
    case 'addScan':
      return products.get(change.scan.productKey);
    case 'addPurchase':
      return products.get(change.purchase.productKey);
    case 'saveNotes':
      return products.get(change.notes.productKey);
    case 'editPurchase':
      return (await journal.get(change.id))?.product ?? null;
    default:
      return null;
  }
}

export function RefusedChangeCard({ problem, onRetry, onDiscard }: Props) {
  const { t } = useTranslation(['sync', 'common']);
  const { change } = problem;
  const productName = useProductName();
  const { data: product } = useStoreQuery(['refused', problem.id], ['products'], (account) =>
    productOf(change, account),
  );
  const subject = change.type === 'saveProfile' ? change.profile.name : product && productName(product);

  async function discard() {
    if (
      await confirmStep({
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirm: t('common:discard.confirm'),
      })
    )
      onDiscard();
  }

  return (
    <Card tone="conflict" title={[t(`change.${change.type}`), subject].filter(Boolean).join(': ')}>
      <Text>{wordRefusal(problem)}</Text>
      <Button kind="outline" label={t('common:retry')} onPress={onRetry} />
      <Button kind="danger" label={t('discard')} onPress={discard} />
    </Card>
  );
}
