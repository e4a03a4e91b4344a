import type { Mail, Mailer } from '@chamberline/server/mail/mailer';

export class MemoryMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  async sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
  }
}
