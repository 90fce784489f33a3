import { Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import * as z from 'zod';
import { Log } from '../log';
import { Settings } from '../settings';

/** Plain text, in the account's language. */
export interface Letter {
  subject: string;
  text: string;
}

const noSuchMailbox = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal(550),
});

@Injectable()
export class Mailer {
  private readonly transport;

  constructor(settings: Settings, private readonly log: Log) {
    // Short waits, so that a stalled mail server frees the job for a retry.
    this.transport = createTransport(
      {
        url: settings.SMTP_URL,
        dnsTimeout: 4_000,
        connectionTimeout: 4_000,
        greetingTimeout: 7_000,
        socketTimeout: 10_000,
      },
      { from: settings.MAIL_FROM },
    );
  }

  /** Call it from a job, outside any transaction. It throws if another try may succeed. */
  async send(address: string, letter: Letter): Promise<void> {
    try {
      await this.transport.sendMail({ ...letter, to: { name: '', address } });
    } catch (error) {
      if (!noSuchMailbox.safeParse(error).success) {
        throw error;
      }
      this.log.warn({ err: error }, 'mailbox refused');
    }
  }
}
