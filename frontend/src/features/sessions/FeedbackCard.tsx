import { feedbackText, sessionApi, type SessionDetail } from '@club/core/contract/session-detail';
import { useState, type ReactElement } from 'react';
import { useToday, useWallTime } from '@/account';
import { useWrite } from '@/api';
import { newId } from '@/platform/device';
import {
  Avatar,
  Badge,
  Button,
  Card,
  confirm,
  formatWallTime,
  FormSheet,
  IconButton,
  ListRow,
  Stack,
  Text,
  TextField,
  useSchemaForm,
} from '@/ui';

function FeedbackSheet({ session, onClose }: { session: SessionDetail; onClose: () => void }): ReactElement {
  const [form, give, [id]] = [
    useSchemaForm(feedbackText, { text: '' }),
    useWrite(sessionApi.giveFeedback),
    useState(newId),
  ];
  return (
    <FormSheet
      title="Give feedback"
      saveLabel="Send feedback"
      form={form}
      onClose={onClose}
      onSave={({ text }) => give({ params: { id: session.id }, body: { id, text } })}
    >
      <TextField
        form={form}
        name="text"
        label="Feedback"
        hint={`Only ${session.athleteName} sees this.`}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

/** What coaches wrote for the athlete alone. */
export function FeedbackCard({ session }: { session: SessionDetail }): ReactElement | null {
  const [writing, setWriting] = useState(false);
  const [remove, today, wallTimeOf] = [useWrite(sessionApi.removeFeedback), useToday(), useWallTime()];
  const coaching = session.viewer === 'coach';
  async function takeBack(id: string): Promise<void> {
    if (await confirm({ title: 'Delete this feedback?', action: 'Delete', destructive: true }))
      await remove({ params: { id } });
  }
  if (!coaching && session.feedback.length === 0) return null;
  return (
    <Card title="Coach’s feedback" action={<Badge icon="lock-closed-outline" label="Private" />}>
      {session.feedback.map(({ id, authorName, text, createdAt }) => (
        <Stack key={id} gap="xs">
          <ListRow
            leading={<Avatar name={authorName} size={36} />}
            title={authorName}
            meta={formatWallTime(wallTimeOf(createdAt), today)}
            action={
              coaching && <IconButton icon="trash-outline" label="Delete feedback" onPress={() => takeBack(id)} />
            }
          />
          <Text selectable>{text}</Text>
        </Stack>
      ))}
      {coaching && <Button icon="chatbox-ellipses-outline" label="Give feedback" onPress={() => setWriting(true)} />}
      {writing && <FeedbackSheet session={session} onClose={() => setWriting(false)} />}
    </Card>
  );
}
