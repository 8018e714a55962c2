import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The mail in one line, for a server that prints its mail. */
  line: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 15_000;

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  if (!smtpUrl) return { send: async ({ to, line }) => void process.stdout.write(`Mail to ${to}: ${line}\n`) };
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: async ({ to, subject, text }) => void (await transport.sendMail({ from: mailFrom, to, subject, text })),
  };
}
