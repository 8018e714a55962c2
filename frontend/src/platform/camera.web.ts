/** The image picker always answers "granted" in a browser. Over plain http there is no way to tell, so it is tried. */
export async function hasCamera(): Promise<boolean> {
  if (!window.isSecureContext) return true;
  const permission = await navigator.permissions.query({ name: 'camera' }).catch(() => null);
  if (permission?.state === 'denied') return false;
  return (await navigator.mediaDevices.enumerateDevices()).some(({ kind }) => kind === 'videoinput');
}
