import { MAX_POST_LENGTH } from '@club/core/club/posts';
import { newReply, type NewReply } from '@club/core/contract/feed';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { QueuedPhoto } from '@/offline';
import { formatNumber, FormSheet, Input, Note, useBinding, useSchemaForm, type Bound, type InputProps } from '@/ui';
import { PhotoTray, useAttachments } from './attachments';

/** Counts instead of cutting off, so that nothing of a long pasted text is lost. */
export function MessageField<Values extends FieldValues>({
  form,
  name,
  ...input
}: Bound<Values> & InputProps): ReactElement {
  const { value, onChange, error } = useBinding<string, Values>({ form, name });
  const hint = `${formatNumber(value.length)} of ${formatNumber(MAX_POST_LENGTH)} characters`;
  return (
    <Input
      multiline
      hint={hint}
      style={{ minHeight: 160 }}
      {...input}
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}

interface MessageEditorProps {
  title: string;
  message: NewReply;
  queued?: QueuedPhoto[];
  warning?: string;
  onSave(message: NewReply, unsent: QueuedPhoto[]): Promise<unknown>;
  onClose(): void;
}

/** Edits the words and photos of a post or a reply, saved or pending. */
export function MessageEditor({
  title,
  message: { text, photoKeys = [] },
  queued,
  warning,
  onSave,
  onClose,
}: MessageEditorProps): ReactElement {
  const form = useSchemaForm(newReply, { text, photoKeys });
  const attachments = useAttachments({ form, name: 'photoKeys' }, queued);
  return (
    <FormSheet title={title} form={form} onSave={(values) => onSave(values, attachments.unsent)} onClose={onClose}>
      {warning && <Note hue="amber" text={warning} />}
      <MessageField form={form} name="text" label="Text" />
      <PhotoTray attachments={attachments} />
    </FormSheet>
  );
}
