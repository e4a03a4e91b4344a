import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import type { Mailer } from './mailer';

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport(SMTP_URL);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
