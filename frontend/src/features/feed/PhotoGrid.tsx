import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Touchable } from '@/ui';
import { Photo, type PhotoSource } from '@/ui/Photo';
import { photoLabel, PhotoViewer } from './PhotoViewer';

/** Thumbnails in two columns, of which an odd first one takes both. Each opens the viewer. */
export function PhotoGrid({ photos, small }: { photos: PhotoSource[]; small?: boolean }): ReactElement | null {
  const [viewed, setViewed] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {photos.map((photo, index) => {
        const shape = small ? 'small' : index === 0 && photos.length % 2 === 1 ? 'wide' : 'half';
        const label = photoLabel(index, photos.length);
        return (
          <Touchable
            key={index}
            aria-label={`Open ${label.toLowerCase()}`}
            onPress={() => setViewed(index)}
            style={cells[shape]}
          >
            <Photo photo={photo} label={label} style={frames[shape]} />
          </Touchable>
        );
      })}
      {viewed !== null && <PhotoViewer photos={photos} first={viewed} onClose={() => setViewed(null)} />}
    </Row>
  );
}

const cells = StyleSheet.create({
  small: { width: 88 },
  wide: { width: '100%' },
  half: { flexBasis: '40%', flexGrow: 1 },
});
const frames = StyleSheet.create({
  small: { aspectRatio: 1 },
  wide: { aspectRatio: 16 / 9 },
  half: { aspectRatio: 4 / 3 },
});
