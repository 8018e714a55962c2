import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { hasCamera } from './camera';
import type { LocalFile } from './types';

const LONGEST_SIDE_PX = 2048;

/** The camera is refused or missing. The message says so in words for the user. */
export class NoCamera extends Error {}

/** Saving anew also makes a JPEG of any format that the device can show. */
async function resized({ uri, width, height }: ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE_PX)
    context.resize(width >= height ? { width: LONGEST_SIDE_PX } : { height: LONGEST_SIDE_PX });
  const image = await context.renderAsync().catch(() => {
    throw new Error('Could not read this picture. Choose a JPEG, PNG or WebP.');
  });
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.82 });
  for (const held of [context, image]) held.release();
  const source = Platform.OS === 'web' ? await (await fetch(saved.uri)).blob() : saved.uri;
  return { name: 'photo.jpg', type: 'image/jpeg', source };
}

/** At most `most` photos from the library, and none if the user backs out. The system's picker needs no permission. */
export async function pickPhotos(most = 1): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most });
  const photos: LocalFile[] = [];
  // In turn, because a decoded photo takes some 50 MB. Browsers ignore the limit.
  for (const asset of (assets ?? []).slice(0, most)) photos.push(await resized(asset));
  return photos;
}

/** A new photo, or null if the user backs out. Rejects with `NoCamera`. */
export async function takePhoto(): Promise<LocalFile | null> {
  if (!(await hasCamera()) || !(await requestCameraPermissionsAsync()).granted)
    throw new NoCamera('The camera is missing or not allowed for this app.');
  const { assets } = await launchCameraAsync().catch(() => {
    throw new NoCamera('The camera could not be opened.');
  });
  return assets?.[0] ? resized(assets[0]) : null;
}
