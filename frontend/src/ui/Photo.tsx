import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageURISource, type StyleProp, type ViewStyle } from 'react-native';
import { usePhoto } from '@/api';
import { localImage } from '@/platform/files';
import type { LocalFile } from '@/platform/types';
import { Icon } from './Icon';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

/** A stored photo's key, or a file that is still on this device. */
export type PhotoSource = string | LocalFile;

interface Look {
  label: string;
  /** Shows all of the picture at full size, in place of a thumbnail that fills the frame. */
  whole?: boolean;
  /** Gives the frame its size. */
  style?: StyleProp<ViewStyle>;
}

function Frame({ source, label, whole, style }: Look & { source: ImageURISource | undefined }): ReactElement {
  const { inset } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, !whole && { backgroundColor: inset, borderRadius: RADIUS.control }, style]}
    >
      {!(whole && source) && <Icon name="image-outline" tone="muted" size={24} />}
      {source && <Image aria-hidden source={source} resizeMode={whole ? 'contain' : 'cover'} style={styles.image} />}
    </View>
  );
}

function StoredPhoto({ photoKey, ...look }: Look & { photoKey: string }): ReactElement {
  return <Frame {...look} source={usePhoto(photoKey, look.whole ? 'full' : 'thumbnail')} />;
}

export function Photo({ photo, ...look }: Look & { photo: PhotoSource }): ReactElement {
  return typeof photo === 'string' ? (
    <StoredPhoto {...look} photoKey={photo} />
  ) : (
    <Frame {...look} source={localImage(photo)} />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
