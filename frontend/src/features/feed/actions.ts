import { rightsOver, type Rights } from '@club/core/club/posts';
import {
  feedApi,
  type NewReply,
  type Post,
  type PostChanges,
  type Reply,
  type ReplyChanges,
} from '@club/core/contract/feed';
import { mediaApi } from '@club/core/contract/media';
import { useClub, useMe } from '@/account';
import { useWrite } from '@/api';
import type { QueuedPhoto } from '@/offline';

export type Message = Post | Reply;
export const isReply = (message: Message): message is Reply => 'postId' in message;

/** A thread can be opened by its address while another club is active, so the standing is that in its own club. */
export function useRights(message: Message, clubId: string): Rights {
  const [me, active] = [useMe(), useClub()];
  return rightsOver(message, { ...(me.clubs.find(({ id }) => id === clubId) ?? active), userId: me.id });
}

export interface Actions {
  change(changes: PostChanges & ReplyChanges): Promise<unknown>;
  rewrite(message: NewReply, unsent: QueuedPhoto[]): Promise<unknown>;
  remove(): Promise<void>;
  report(reason: string): Promise<void>;
  dismissReports(): Promise<void>;
}

/** `leaving` says that the screen closes when the message is deleted, and so need not be read again. */
export function useActions(message: Message, leaving = false): Actions {
  const reply = isReply(message);
  const params = { id: message.id };
  const update = useWrite(reply ? feedApi.updateReply : feedApi.updatePost);
  const remove = useWrite(reply ? feedApi.deleteReply : feedApi.deletePost, { refresh: !leaving });
  const report = useWrite(reply ? feedApi.reportReply : feedApi.reportPost);
  const dismiss = useWrite(reply ? feedApi.dismissReplyReports : feedApi.dismissPostReports);
  const upload = useWrite(mediaApi.upload, { refresh: false });
  return {
    change: (body) => update({ params, body }),
    async rewrite(body, unsent) {
      for (const { key, file } of unsent) await upload({ form: { kind: 'photo', id: key }, file });
      return update({ params, body });
    },
    remove: () => remove({ params }),
    report: (reason) => report({ params, body: { reason } }),
    dismissReports: () => dismiss({ params }),
  };
}
