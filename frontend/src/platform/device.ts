import { getRandomBytes } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

/** A version 4 UUID. It is built from random bytes because browsers offer `randomUUID` only over https. */
export function newId(): string {
  const hex = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-a$4-$5');
}

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

export function confirmByTouch(): void {
  if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
