import { operationsApi } from '@club/core/contract/operations';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useReachable, type Api } from '@/api';
import { onNetworkChange } from '@/platform/network';

const PROBE_MS = 5000;

/** Watches whether the server can be reached, and calls `resume` when it can again or the app wakes. Returns how to stop. */
export function watchConnection(api: Api, resume: () => void): () => void {
  // Any call notes whether an answer came, which is all that a probe is for.
  const probe = (): void => void api.call(operationsApi.health, {}).catch(() => {});
  const timer = setInterval(() => !useReachable.getState() && probe(), PROBE_MS);
  const waking = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') resume();
  });
  const stops = [onNetworkChange(probe), useReachable.subscribe((reachable) => reachable && resume())];
  return () => {
    clearInterval(timer);
    waking.remove();
    stops.forEach((stop) => stop());
  };
}
