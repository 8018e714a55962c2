import type { feedApi, NewReply } from '@club/core/contract/feed';
import { useState, type ReactElement } from 'react';
import { useMe } from '@/account';
import type { Pending, Queue, QueuedPhoto } from '@/offline';
import { Badge, Bar, Button, Card, confirm, Note, Row, Text } from '@/ui';
import { sourcesOf } from './attachments';
import { Byline } from './Byline';
import { labelOf } from './drafts';
import { MessageEditor } from './MessageEditor';
import { PhotoGrid } from './PhotoGrid';

type Create = typeof feedApi.createPost | typeof feedApi.createReply;

/** A post or a reply that waits on this device. */
export function PendingMessage({
  noun,
  write,
  queue,
}: {
  noun: 'Post' | 'Reply';
  write: Pending<Create>;
  queue: Pick<Queue<Create>, 'edit' | 'drop'>;
}): ReactElement {
  const { id, input, photos, queuedAt, refusal, progress } = write;
  const [editing, setEditing] = useState(false);
  const save = (message: NewReply, unsent: QueuedPhoto[]): Promise<void> =>
    queue.edit(id, {
      label: labelOf(noun, message),
      input: { ...input, body: { ...input.body, ...message } },
      photos: unsent,
    });
  async function discard(): Promise<void> {
    if (await confirm({ title: `Discard this ${noun.toLowerCase()}?`, action: 'Discard', destructive: true }))
      await queue.drop(id);
  }
  return (
    <Card>
      <Byline authorName={useMe().name ?? ''} createdAt={queuedAt}>
        <Badge dot label={refusal ? 'Refused' : 'Pending'} hue={refusal ? 'red' : 'amber'} />
      </Byline>
      {input.body.text !== '' && <Text>{input.body.text}</Text>}
      <PhotoGrid small photos={sourcesOf(input.body.photoKeys, photos)} />
      {progress !== null && <Bar height={4} parts={[{ share: progress, hue: 'blue' }]} />}
      {refusal && <Note hue="red" icon="alert-circle-outline" text={refusal} />}
      <Row wrap gap="s">
        <Button icon="pencil" label="Edit" onPress={() => setEditing(true)} />
        <Button icon="trash-outline" hue="red" label="Discard" onPress={discard} />
      </Row>
      {editing && (
        <MessageEditor
          title={`Edit ${noun.toLowerCase()}`}
          message={input.body}
          queued={photos}
          onSave={save}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
