import { create } from 'zustand';
import { onSecretChanged, readSecret, writeSecret } from '@/platform/secret';

export interface Credentials {
  serverUrl: string;
  userId: string;
  token: string;
}

export const useCredentials = create<{ credentials: Credentials | null }>(() => ({ credentials: null }));

export async function restoreCredentials(): Promise<void> {
  const secret = await readSecret();
  useCredentials.setState({ credentials: secret ? (JSON.parse(secret) as Credentials) : null });
}

export async function setCredentials(credentials: Credentials | null): Promise<void> {
  await writeSecret(credentials && JSON.stringify(credentials));
  useCredentials.setState({ credentials });
}

onSecretChanged(() => void restoreCredentials());
