import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, IconPoint } from '../../components';
import { useUser } from '../../hooks/data';
import { usePremium } from '../../premium';
import { SyncBanner } from '../sync/SyncBanner';
import { ReportButton } from './ReportButton';

const BENEFITS = [
  { id: 'trip', icon: 'cart-outline', tone: 'selected' },
  { id: 'cupboard', icon: 'file-tray-stacked-outline', tone: 'action' },
  { id: 'search', icon: 'search', tone: 'premium' },
] as const;

/** What someone without Premium sees in the journal's place. */
export function LockedJournal() {
  const { t } = useTranslation(['journal', 'premium']);
  const { requirePremium } = usePremium();
  const standing = useUser().tierExpiresAt === null ? 'free' : 'lapsed';
  return (
    <>
      <SyncBanner />
      <EmptyState icon="book" tone="premium" title={t(`locked.${standing}.title`)} body={t(`locked.${standing}.body`)}>
        <Button
          kind="premium"
          icon="sparkles"
          label={t(standing === 'free' ? 'premium:get' : 'premium:renew')}
          onPress={requirePremium}
        />
        <ReportButton />
      </EmptyState>
      {standing === 'free' && (
        <Card>
          {BENEFITS.map(({ id, ...look }) => (
            <IconPoint key={id} {...look} title={t(`locked.${id}.title`)} body={t(`locked.${id}.body`)} />
          ))}
        </Card>
      )}
    </>
  );
}
