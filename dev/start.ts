import { parseArgs } from 'node:util';
import type { Settings } from '@chamberline/server/settings';
import closeWithGrace from 'close-with-grace';
import { APP_PORT, startMetro } from './metro';
import { SAMPLE_MEMBERS } from './sample/members';
import { createDevSettings, startDevServer } from './server';

function printInstructions({
  PUBLIC_URL,
  WEB_APP_URL,
  DATABASE_URL,
  OFFICE_TOKEN,
}: Settings): void {
  const logins = SAMPLE_MEMBERS.map(({ email, memberships }) => {
    const canFile = memberships.some((membership) => membership.canFile);
    return `    ${email} (${canFile ? 'may file notices' : 'no filing rights'})`;
  });
  console.log(`
Chamberline is running.

  App          ${WEB_APP_URL}
  API          ${PUBLIC_URL}
  Staff desk   ${PUBLIC_URL}/dev  (sign-in codes, answers, decisions)

  Test logins
${logins.join('\n')}

  Office token ${OFFICE_TOKEN}
  Office command
    DATABASE_URL='${DATABASE_URL}' npm run office -- --help
`);
}

async function startDevelopment(): Promise<void> {
  const { host } = parseArgs({
    options: { host: { type: 'string', default: 'localhost' } },
  }).values;
  const appUrl = `http://${host}:${APP_PORT}`;
  const settings = createDevSettings(host, appUrl);
  const server = await startDevServer(settings);
  const metro = await startMetro(appUrl, settings.PUBLIC_URL);
  metro.on('exit', (exitCode) => {
    if (exitCode) process.exit(exitCode);
  });
  closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    metro.kill();
    await server.close();
  });
  printInstructions(settings);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
