import { newReport } from '@club/core/contract/feed';
import { useState, type ReactElement } from 'react';
import {
  confirm,
  FormSheet,
  IconButton,
  IconTile,
  ListRow,
  Sheet,
  Stack,
  TextField,
  toast,
  useSchemaForm,
  type Action,
  type Hue,
  type IconName,
} from '@/ui';
import { isReply, useActions, useRights, type Message } from './actions';
import { MessageEditor } from './MessageEditor';

function ReportSheet({
  noun,
  onReport,
  onClose,
}: {
  noun: string;
  onReport: (reason: string) => Promise<void>;
  onClose: () => void;
}): ReactElement {
  const form = useSchemaForm(newReport, { reason: '' });
  const send = ({ reason }: { reason: string }): Promise<void> =>
    onReport(reason).then(() => toast('The admins have been told'));
  return (
    <FormSheet title={`Report ${noun}`} saveLabel="Send report" form={form} onSave={send} onClose={onClose}>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="Optional. The admins see the reason, but not your name."
      />
    </FormSheet>
  );
}

interface MenuProps {
  message: Message;
  clubId: string;
  onDeleted?: () => void;
}

type Item = { title: string; icon: IconName; hue?: Hue; onPress: Action };

function OpenMenu({ message, clubId, onDeleted, onClose }: MenuProps & { onClose: () => void }): ReactElement {
  const [step, setStep] = useState<'menu' | 'edit' | 'report'>('menu');
  const rights = useRights(message, clubId);
  const actions = useActions(message, onDeleted !== undefined);
  const reply = isReply(message);
  const noun = reply ? 'reply' : 'post';

  if (step === 'report') return <ReportSheet noun={noun} onReport={actions.report} onClose={onClose} />;
  if (step === 'edit') {
    const warning = reply && message.isExpertOpinion ? 'Editing takes away the expert opinion mark.' : undefined;
    return (
      <MessageEditor
        title={`Edit ${noun}`}
        message={message}
        warning={warning}
        onSave={actions.rewrite}
        onClose={onClose}
      />
    );
  }

  async function remove(): Promise<void> {
    const consequence = !reply && message.replyCount > 0 ? 'Its replies are deleted with it.' : undefined;
    if (!(await confirm({ title: `Delete this ${noun}?`, message: consequence, action: 'Delete', destructive: true })))
      return;
    await actions.remove();
    onDeleted?.();
  }
  /** The sheet closes first, so that it does not cover the question or the toast of a failure. */
  const closing = (action: Action) => (): unknown => (onClose(), action());
  const highlight: Item = reply
    ? {
        title: message.isExpertOpinion ? 'Unmark expert opinion' : 'Mark as expert opinion',
        icon: 'ribbon-outline',
        hue: 'green',
        onPress: closing(() => actions.change({ isExpertOpinion: !message.isExpertOpinion })),
      }
    : {
        title: message.pinned ? 'Unpin' : 'Pin to the top',
        icon: 'pin-outline',
        onPress: closing(() => actions.change({ pinned: !message.pinned })),
      };
  const uncaptioned = !reply && message.session && !message.text && message.photoKeys.length === 0;
  const items: (Item | false)[] = [
    rights.edit && {
      title: uncaptioned ? 'Add words or photos' : 'Edit',
      icon: 'pencil',
      onPress: () => setStep('edit'),
    },
    rights.highlight && highlight,
    rights.moderate && {
      title: message.hidden ? 'Restore' : 'Hide from members',
      icon: message.hidden ? 'eye-outline' : 'eye-off-outline',
      hue: 'amber',
      onPress: closing(() => actions.change({ hidden: !message.hidden })),
    },
    rights.report &&
      !rights.moderate && { title: 'Report', icon: 'flag-outline', hue: 'red', onPress: () => setStep('report') },
    rights.remove && { title: 'Delete', icon: 'trash-outline', hue: 'red', onPress: closing(remove) },
  ];
  return (
    <Sheet title={`${message.authorName}’s ${noun}`} onClose={onClose}>
      <Stack gap="s">
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.title}
                title={item.title}
                leading={<IconTile icon={item.icon} hue={item.hue} />}
                onPress={item.onPress}
              />
            ),
        )}
      </Stack>
    </Sheet>
  );
}

/** All that the user may do to a post or a reply, behind one button. */
export function MessageMenu(props: MenuProps): ReactElement {
  const [open, setOpen] = useState(false);
  const label = `Options for ${props.message.authorName}’s ${isReply(props.message) ? 'reply' : 'post'}`;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setOpen(true)} />
      {open && <OpenMenu {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
