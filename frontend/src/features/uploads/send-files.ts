import { mediaApi, WORKOUT_LIMIT } from '@club/core/contract/media';
import { useNavigation } from '@react-navigation/native';
import { useClub } from '@/account';
import { useQueue } from '@/offline';
import { newId } from '@/platform/device';
import type { LocalFile } from '@/platform/types';
import { useUploadState } from './state';

export const isZipFile = ({ name }: LocalFile): boolean => /\.zip$/i.test(name);

/** A zip above this is an account's export, which must not flood the club's feed. */
const SMALL_ZIP_BYTES = 5 * 1024 ** 2;

/** Queues workout files for the active club, and takes a large zip to the history import. */
export function useSendFiles(): (files: LocalFile[], plannedSessionId?: string) => Promise<void> {
  const [queue, club, navigation] = [useQueue(mediaApi.upload), useClub(), useNavigation()];
  return async (files, plannedSessionId) => {
    const sport = useUploadState.getState().sport ?? undefined;
    const archive = files.find((file) => isZipFile(file) && (file.size ?? 0) > SMALL_ZIP_BYTES);
    const workouts = files.filter((file) => file !== archive);
    const oversized = workouts.filter(({ size = 0 }) => size > WORKOUT_LIMIT.bytes);
    for (const file of workouts.filter((each) => !oversized.includes(each))) {
      const form = { kind: 'workout' as const, id: newId(), clubId: club.id, sport, plannedSessionId };
      await queue.add({ label: `Workout: ${file.name}`, input: { form }, file });
    }
    if (archive) {
      useUploadState.setState({ archive });
      navigation.navigate('ImportHistory');
    }
    if (oversized.length > 0)
      throw new Error(`${WORKOUT_LIMIT.message}: ${oversized.map(({ name }) => name).join(', ')}`);
  };
}
