import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { SignInScreen } from '../screens/onboarding/SignInScreen';
import { usePreferences } from '../stores/preferences';
import { BARE, Stack } from './stack';

export function SignedOutStack() {
  const accepted = usePreferences(({ disclaimerAcceptedAt }) => disclaimerAcceptedAt !== undefined);
  return (
    <Stack.Navigator screenOptions={BARE}>
      {accepted ? (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
