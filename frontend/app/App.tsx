import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreCredentials, useCredentials } from '@/account';
import { SignIn, useSignInLink } from '@/features/sign-in';
import { loadIconFonts, Overlays, restoreTheme, useTheme } from '@/ui';
import { SignedIn } from './SignedIn';

export function App(): ReactElement | null {
  const [restored, setRestored] = useState(false);
  const { credentials } = useCredentials();
  const link = useSignInLink();
  const { dark } = useTheme();
  useEffect(
    () =>
      void Promise.allSettled([restoreTheme(), restoreCredentials(), loadIconFonts()]).then(() => setRestored(true)),
    [],
  );
  if (!restored) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {credentials && !link ? <SignedIn key={credentials.token} {...credentials} /> : <SignIn link={link} />}
      <Overlays />
    </SafeAreaProvider>
  );
}
