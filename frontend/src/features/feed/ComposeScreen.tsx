import { feedApi, newPost, type NewPost } from '@club/core/contract/feed';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useClub } from '@/account';
import type { ScreenProps } from '@/navigation';
import { useQueue } from '@/offline';
import { newId } from '@/platform/device';
import { ChoiceField, EditorScreen, Text, useGoBack, useSchemaForm } from '@/ui';
import { PhotoTray, useAttachments } from './attachments';
import { labelOf } from './drafts';
import { MessageField } from './MessageEditor';

const TYPES = [
  { value: 'post', label: 'Post' },
  { value: 'question', label: 'Question' },
];
const PROMPTS = { post: 'What’s new?', question: 'What would you like to ask?' };

export function ComposeScreen({ route }: ScreenProps<'Compose'>): ReactElement {
  const [club, queue, goBack] = [useClub(), useQueue(feedApi.createPost), useGoBack()];
  const form = useSchemaForm(newPost, {
    type: route.params?.type === 'question' ? 'question' : 'post',
    text: '',
    photoKeys: [],
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const attachments = useAttachments({ form, name: 'photoKeys' });

  async function send(post: NewPost): Promise<void> {
    const input = { params: { id: club.id }, body: { ...post, id: newId() } };
    await queue.add({ label: labelOf('Post', post), input, photos: attachments.unsent });
    goBack();
  }

  return (
    <EditorScreen title="Compose" saveLabel="Send" form={form} onSave={send}>
      <ChoiceField segmented form={form} name="type" label="Type" options={TYPES} />
      <MessageField autoFocus form={form} name="text" label="Text" placeholder={PROMPTS[type]} />
      <PhotoTray attachments={attachments} />
      <Text variant="meta">Everyone in {club.name} sees this. Photos are stored without their location.</Text>
    </EditorScreen>
  );
}
