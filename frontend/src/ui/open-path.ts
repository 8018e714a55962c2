import { useLinkTo } from '@react-navigation/native';
import { Platform } from 'react-native';

/** Opens a screen by the path that the server names it with, such as `/events/<id>`. */
export function useOpenPath(): (path: string) => void {
  const linkTo = useLinkTo();
  return (path) => linkTo(Platform.OS === 'web' ? `/app${path}` : path);
}
