import { bestsApi, type PowerBest } from '@club/core/contract/bests';
import { useNavigation } from '@react-navigation/native';
import { useApi } from '@/api';

export const valueOf = (best: PowerBest | undefined, perKg: boolean): number | null =>
  (perKg ? best?.wattsPerKg : best?.watts) ?? null;

/** Opens the session that a best came from, with the effort highlighted. Offline it opens without the highlight. */
export function useOpenEffort(): (best: PowerBest) => Promise<void> {
  const [api, navigation] = [useApi(), useNavigation()];
  return async ({ sessionId: id, durationSec }) => {
    const span = await api.call(bestsApi.effort, { params: { id }, query: { durationSec } }).catch(() => null);
    navigation.navigate('Session', { id, ...(span && { from: String(span.from), to: String(span.to) }) });
  };
}
