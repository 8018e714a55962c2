import { mediaApi } from '@club/core/contract/media';
import { useQuery } from '@tanstack/react-query';
import type { ImageURISource } from 'react-native';
import { remoteImage } from '@/platform/files';
import { useApi } from './context';

/** The source for an `Image` of a stored photo. */
export function usePhoto(key: string, size: 'full' | 'thumbnail'): ImageURISource | undefined {
  const remote = useApi().remote(mediaApi.download, { params: { key }, query: { size } });
  return useQuery({ queryKey: ['photo', key, size], queryFn: () => remoteImage(remote), staleTime: 'static' }).data;
}
