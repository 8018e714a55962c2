import { MAX_PHOTOS } from '@club/core/club/posts';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import type { QueuedPhoto } from '@/offline';
import { newId } from '@/platform/device';
import { pickPhotos, takePhoto } from '@/platform/photos';
import type { LocalFile } from '@/platform/types';
import { Button, IconButton, RADIUS, Row, Stack, useBinding, useTheme, type Bound } from '@/ui';
import { Photo, type PhotoSource } from '@/ui/Photo';
import { photoLabel } from './PhotoViewer';

export const sourcesOf = (keys: string[] = [], local: QueuedPhoto[] = []): PhotoSource[] =>
  keys.map((key) => local.find((photo) => photo.key === key)?.file ?? key);

export interface Attachments {
  sources: PhotoSource[];
  /** Those that the server does not have yet. */
  unsent: QueuedPhoto[];
  full: boolean;
  pick(): Promise<void>;
  take(): Promise<void>;
  remove(index: number): void;
}

/** The photos of a form, whose field holds their keys. */
export function useAttachments<Values extends FieldValues>(
  field: Bound<Values>,
  queued: QueuedPhoto[] = [],
): Attachments {
  const { value: keys, onChange } = useBinding<string[], Values>(field);
  const [local, setLocal] = useState(queued);
  function add(files: LocalFile[]): void {
    const added = files.map((file) => ({ key: newId(), file }));
    setLocal((before) => [...before, ...added]);
    onChange([...keys, ...added.map(({ key }) => key)]);
  }
  return {
    sources: sourcesOf(keys, local),
    unsent: local.filter(({ key }) => keys.includes(key)),
    full: keys.length >= MAX_PHOTOS,
    pick: async () => add(await pickPhotos(MAX_PHOTOS - keys.length)),
    take: () => takePhoto().then((file) => add(file ? [file] : [])),
    remove: (index) => onChange(keys.filter((_, at) => at !== index)),
  };
}

export function AttachedPhotos({
  attachments: { sources, remove },
}: {
  attachments: Attachments;
}): ReactElement | null {
  const { card } = useTheme();
  if (sources.length === 0) return null;
  return (
    <Row gap="s">
      {sources.map((photo, index) => (
        <View key={index} style={styles.slot}>
          <Photo photo={photo} label={photoLabel(index, sources.length)} style={styles.photo} />
          <View style={[styles.remove, { backgroundColor: card }]}>
            <IconButton icon="close" label={`Remove photo ${index + 1}`} onPress={() => remove(index)} />
          </View>
        </View>
      ))}
    </Row>
  );
}

/** A browser's own picker offers the camera where there is one. */
export function PhotoTray({ attachments }: { attachments: Attachments }): ReactElement {
  const { full, pick, take } = attachments;
  return (
    <Stack>
      <AttachedPhotos attachments={attachments} />
      <Row wrap>
        <Button
          icon="images-outline"
          label={full ? `${MAX_PHOTOS} photos at most` : 'Add photos'}
          disabled={full}
          onPress={pick}
        />
        {Platform.OS !== 'web' && !full && <Button icon="camera-outline" label="Take a photo" onPress={take} />}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, maxWidth: 120 },
  photo: { aspectRatio: 1 },
  remove: { position: 'absolute', top: 0, right: 0, borderBottomLeftRadius: RADIUS.control, opacity: 0.85 },
});
