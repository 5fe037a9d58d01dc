import { createTransport } from 'nodemailer';

import { Refusal } from '@home-equipment/data/refusal';

import { log } from './log';
import type { Settings } from './settings';

/** Plain text only, so that nothing a user typed is ever markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: { name: string; address: string };
  messageId?: string;
}

export interface Mailer {
  /** Refuses where no mail is set up, or the mail server does not take it. */
  send(mail: Mail): Promise<void>;
  /** For sign-in and invitation links, which a server with no mail prints for its operator. */
  sendOrPrint(mail: Mail): Promise<'email' | 'console'>;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Mail holds sign-in codes, and its server is sent a password, so beyond this machine nothing goes without TLS. */
function secured(address: string): string {
  const url = new URL(address);
  if (LOOPBACK.test(url.hostname)) return address;
  url.searchParams.set('requireTLS', 'true');
  return url.href;
}

export function createMailer(
  { SMTP_URL, MAIL_FROM }: Settings,
  print: (text: string) => void,
): Mailer {
  if (SMTP_URL && !MAIL_FROM)
    throw new Error('Check the settings. SMTP_URL needs MAIL_FROM.');
  const transport =
    SMTP_URL &&
    createTransport({
      url: secured(SMTP_URL),
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 20_000,
    });

  async function send(mail: Mail): Promise<void> {
    if (!transport)
      throw new Refusal(
        503,
        'mail_not_set_up',
        'This server has no e-mail set up.',
      );
    try {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    } catch (error) {
      // A mail server's words about a message may quote its address.
      const { code, command, responseCode, message } = error as Error &
        Record<string, unknown>;
      const fault = message.replace(/\S+@\S+/g, '(address)');
      log.error({ code, command, responseCode, fault }, 'Sending mail failed');
      throw new Refusal(
        502,
        'mail_failed',
        'The e-mail could not be sent. Check the address, or try again later.',
      );
    }
  }

  return {
    send,
    async sendOrPrint(mail) {
      if (!transport) {
        print(`\nMail for ${mail.to}: ${mail.subject}\n\n${mail.text}\n`);
        return 'console';
      }
      await send(mail);
      return 'email';
    },
  };
}
