/** Browsers allow a service worker only over https and on localhost. A new release takes over at the next start. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Without a network the update check fails, and the kept copy goes on.
  void navigator.serviceWorker.register('/app/service-worker.js').catch(() => {});
}
