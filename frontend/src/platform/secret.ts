import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { deviceStore } from './store';

const service = 'club-training';

// iOS keeps keychain items across a reinstall. This mark goes with the app, so a leftover token is never used.
const MARK = 'device/has-secret';

export async function readSecret(): Promise<string | null> {
  const saved = (await deviceStore.get(MARK)) ? await getGenericPassword({ service }) : false;
  return saved ? saved.password : null;
}

export async function writeSecret(secret: string | null): Promise<void> {
  if (secret === null) await resetGenericPassword({ service });
  else
    await setGenericPassword(service, secret, { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  await deviceStore.set(MARK, secret !== null);
}

/** Only a browser has other tabs that could sign in or out. */
export function onSecretChanged(_listener: () => void): void {}
