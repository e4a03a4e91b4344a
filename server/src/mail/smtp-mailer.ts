import { createTransport } from 'nodemailer';
import { DELIVERY_TIMEOUT_MS } from '../jobs/job-queue';
import { JOB_BATCH_SIZE } from '../jobs/job-worker';
import type { Settings } from '../settings';
import type { Mailer } from './mailer';

export function createSmtpMailer(
  { SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>,
  timeoutMs = DELIVERY_TIMEOUT_MS,
): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    pool: true,
    maxConnections: JOB_BATCH_SIZE,
    // Retries belong to the job queue.
    maxRequeues: 0,
  });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({
          ...mail,
          from: MAIL_FROM,
          headers: { 'Auto-Submitted': 'auto-generated' },
          signal: AbortSignal.timeout(timeoutMs),
        });
      } catch (error) {
        // The error is logged, and a server's reply often quotes the recipient.
        const reason = (error as Error).message.replace(/\S+@\S+/g, '[address]');
        throw new Error(`SMTP delivery failed: ${reason}`);
      }
    },
  };
}
