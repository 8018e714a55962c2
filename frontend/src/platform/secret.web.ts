const KEY = 'club-training-sign-in';

export const readSecret = async (): Promise<string | null> => localStorage.getItem(KEY);

export async function writeSecret(secret: string | null): Promise<void> {
  if (secret === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, secret);
}

export function onSecretChanged(listener: () => void): void {
  window.addEventListener('storage', (event) => (event.key === KEY || event.key === null) && listener());
}
