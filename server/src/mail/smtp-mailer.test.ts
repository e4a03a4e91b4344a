import { startSmtpServer } from '@chamberline/test/server/smtp-server';
import { waitUntil } from '@chamberline/test/server/wait-until';
import { expect, onTestFinished, test } from 'vitest';
import { JOB_BATCH_SIZE } from '../jobs/job-worker';
import { createSmtpMailer } from './smtp-mailer';

const MAIL = { to: 'kim@member.example', subject: 'Grüße', text: 'Ihr Code\n' };

async function startMailer(timeoutMs = undefined) {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.stop);
  const settings = { SMTP_URL: smtp.url, MAIL_FROM: 'no-reply@chamber.example' };
  return { smtp, ...createSmtpMailer(settings, timeoutMs) };
}

test('a mail arrives as it was sent', async () => {
  const { smtp, sendMail } = await startMailer();
  await sendMail(MAIL);
  expect(smtp.sentMails).toEqual([MAIL]);
});

test('a refusal is thrown without the address', async () => {
  const { smtp, sendMail } = await startMailer();
  smtp.setMode('refuse');
  await expect(sendMail(MAIL)).rejects.toThrow(/^[^@]*550 \[address\] Recipient address rejected$/);
});

test('connections that hang time out and leave the pool usable', async () => {
  const { smtp, sendMail } = await startMailer(500);
  smtp.setMode('hang');
  const deliveries = Array.from({ length: JOB_BATCH_SIZE }, () => sendMail(MAIL));
  await Promise.all(deliveries.map((delivery) => expect(delivery).rejects.toThrow(/abort/i)));

  smtp.setMode('accept');
  await waitUntil(() =>
    sendMail(MAIL).then(
      () => true,
      () => false,
    ),
  );
  expect(smtp.sentMails).toContainEqual(MAIL);
});
