import { isConsentAnswered } from '@scanner/core/model';
import { useEffect } from 'react';
import { useAccount, useConsent } from '../hooks/data';
import { useLanguage } from '../i18n';
import { UpgradeHost } from '../premium/UpgradeHost';
import { AlternativesScreen } from '../screens/alternatives/AlternativesScreen';
import { ProfileScreen } from '../screens/family/ProfileScreen';
import { JournalHost } from '../screens/journal/JournalHost';
import { PurchasesScreen } from '../screens/journal/PurchasesScreen';
import { LabelScreen } from '../screens/label/LabelScreen';
import { ConsentScreen } from '../screens/onboarding/ConsentScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { DisclaimerScreen } from '../screens/settings/DisclaimerScreen';
import { SourcesScreen } from '../screens/settings/SourcesScreen';
import { SyncProblemsScreen } from '../screens/sync/SyncProblemsScreen';
import { TripScreen } from '../screens/trip/TripScreen';
import { dismissToast } from '../stores/toast';
import { BARE, Stack } from './stack';
import { Tabs } from './Tabs';

/** Tells the server the language in use here. It does not follow the server's, or two devices would take turns. */
function useReportedLanguage(): void {
  const account = useAccount();
  const language = useLanguage();
  useEffect(() => {
    if (account.snapshot.getState().user.locale !== language) void account.setLocale(language);
  }, [account, language]);
}

export function SignedInStack() {
  const consent = useConsent();
  const answered = isConsentAnswered(consent);
  useReportedLanguage();
  // A toast can name a Conflict, and its undo could bring back what a withdrawal erased.
  useEffect(dismissToast, [consent.withdrawnAt]);
  return (
    <>
      <Stack.Navigator screenOptions={BARE}>
        {answered ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {/* A verdict appears at once, with no slide. */}
            <Stack.Screen name="Result" component={ResultScreen} options={{ animation: 'none' }} />
            <Stack.Screen name="Alternatives" component={AlternativesScreen} />
            <Stack.Screen name="Label" component={LabelScreen} />
            <Stack.Screen name="Trip" component={TripScreen} />
            <Stack.Screen name="Purchases" component={PurchasesScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="ConsentReview" component={ConsentScreen} />
            <Stack.Screen name="SyncProblems" component={SyncProblemsScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
          </>
        ) : (
          <Stack.Screen name="Consent" component={ConsentScreen} />
        )}
      </Stack.Navigator>
      <JournalHost />
      <UpgradeHost />
    </>
  );
}
