import closeWithGrace from 'close-with-grace';
import { config as loadDotenv } from 'dotenv';
import { buildApp } from './app';
import { createEvmLedger } from './certificates/evm-ledger';
import { assertDatabaseReachable } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createGorushSender } from './push/gorush-sender';
import { parseSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
  loadDotenv({ quiet: true });
  const settings = parseSettings(process.env);
  await assertDatabaseReachable(settings.DATABASE_URL);
  await migrateDatabase(settings.DATABASE_URL);
  const { app } = await buildApp(settings, {
    mailer: createSmtpMailer(settings),
    pushSender: createGorushSender(settings),
    ledger: await createEvmLedger(settings),
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'Uncaught error');
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
