import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreCredentials, useCredentials } from '@/account';
import { Overlays, restoreTheme, Text, useTheme } from '@/ui';
import { SignedIn } from './SignedIn';

export function App(): ReactElement | null {
  const [restored, setRestored] = useState(false);
  const { credentials } = useCredentials();
  const { dark } = useTheme();
  useEffect(() => void Promise.all([restoreTheme(), restoreCredentials()]).finally(() => setRestored(true)), []);
  if (!restored) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {credentials ? <SignedIn key={credentials.token} {...credentials} /> : <Text>Sign in</Text>}
      <Overlays />
    </SafeAreaProvider>
  );
}
