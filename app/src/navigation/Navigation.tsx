import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { forgetSharedFiles } from '../services/sharing/shareFile';
import { dismissToast } from '../stores/toast';
import { usePalette } from '../theme';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

export function Navigation({ signedIn }: { signedIn: boolean }) {
  const { t } = useTranslation();
  const { scheme, background } = usePalette();
  const theme = { ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background } };

  // Nothing of one session is left over for the next.
  useEffect(() => {
    dismissToast();
    forgetSharedFiles();
  }, [signedIn]);

  return (
    <NavigationContainer key={String(signedIn)} theme={theme} documentTitle={{ formatter: () => t('appName') }}>
      {signedIn ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
