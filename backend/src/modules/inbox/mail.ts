import type { Job } from '../../infra/jobs';
import { shownNotices } from './notices';

/** After this long, news that could not wait is no longer worth a mail. */
const GIVE_UP_MS = 24 * 3_600_000;

/** A mail that the mail server does not take is tried again on the next run, and holds up no other. */
export const mailNoticesJob: Job = {
  name: 'mail-notices',
  everySec: 30,
  async run({ db, mailer, settings, clock, log }, stopping) {
    const settle = db.updateTable('notices').set({ mailDue: false }).where('mailDue', '=', true);
    await settle
      .where(({ or, eb, selectFrom }) =>
        or([
          eb('createdAt', '<', new Date(clock.now().getTime() - GIVE_UP_MS).toISOString()),
          eb('userId', 'in', selectFrom('users').select('id').where('urgentMail', '=', false)),
        ]),
      )
      .execute();
    const due = await shownNotices(db)
      .innerJoin('users as u', 'u.id', 'n.userId')
      .select(['n.id', 'n.title', 'n.body', 'n.path', 'c.name as clubName', 'u.email'])
      .where('n.mailDue', '=', true)
      .where('u.urgentMail', '=', true)
      .orderBy('n.createdAt')
      .execute();
    for (const { id, title, body, path, clubName, email } of due) {
      if (stopping.aborted) return;
      const link = `${settings.publicUrl}/app${path}`;
      try {
        await mailer.send({
          to: email,
          subject: `${clubName}: ${title}`,
          text: `${title}\n\n${body}\n\n${link}\n\nYou can turn these mails off in the app's inbox.\n`,
          line: `${title}: ${body} ${link}`.replace(/[\s\p{Cc}]+/gu, ' '),
        });
        await settle.where('id', '=', id).execute();
      } catch (error) {
        log.warn({ err: error, noticeId: id }, 'notice not mailed');
      }
    }
  },
};
