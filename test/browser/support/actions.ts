import { readFile } from 'node:fs/promises';
import { SAMPLE_MEMBERS } from '@chamberline/dev/sample/members';
import type { Locator, Page } from '@playwright/test';
import type { TestServer } from '../../server/test-server';
import { waitUntil } from '../../server/wait-until';

export const [REPRESENTATIVE, MEMBER_WITHOUT_RIGHTS] = SAMPLE_MEMBERS;

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens below the top one stay in the document, so plain getByText would match them too. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('tab', { name }).click();
}

export async function searchContacts(page: Page, text: string) {
  await page.getByRole('searchbox', { name: 'Search contacts' }).fill(text);
}

/** Signs in through the hosted pages, from any screen that shows the sign-in button. */
export async function signIn(page: Page, server: TestServer, { email } = REPRESENTATIVE) {
  const { sentMails } = server.standIns.mailer;
  const previousMailCount = sentMails.length;
  const signInButton = getButton(page, /^(Sign in|Anmelden)$/);
  const [popup] = await Promise.all([page.waitForEvent('popup'), signInButton.click()]);
  await popup.locator('input[name=email]').first().fill(email);
  await popup.keyboard.press('Enter');
  const mail = await waitUntil(() =>
    sentMails.slice(previousMailCount).find(({ to }) => to === email),
  );
  await popup.locator('input[name=code]').fill(mail.text.match(/\d{6}/)[0]);
  await popup.getByRole('button').first().click({ noWaitAfter: true });
  await signInButton.waitFor({ state: 'hidden' });
}

export async function chooseFile(
  button: Locator,
  file: { name: string; mimeType: string; buffer: Buffer } | string,
) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

export async function downloadFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Records tel: and mailto: navigations. A real one opens a prompt that swallows the next click. */
export async function recordExternalUrls(page: Page) {
  const urls: string[] = [];
  await page.exposeFunction('recordExternalUrl', (url: string) => urls.push(url));
  await page.addInitScript(() => {
    window.navigation.addEventListener('navigate', (event) => {
      if (!/^(tel|mailto):/.test(event.destination.url)) return;
      event.preventDefault();
      window.recordExternalUrl(event.destination.url);
    });
  });
  return urls;
}

export async function startChamberThread(server: TestServer, subject: string, body: string) {
  const response = await server.requestAsOffice('POST', '/office/threads', {
    email: REPRESENTATIVE.email,
    sender: 'chamber',
    topic: 'Membership',
    subject,
    body,
  });
  return response.json().id as string;
}

export const SAMPLE_PDF = {
  name: 'Offer Müller.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n'),
};

export function waitForPushToken(server: TestServer) {
  return waitUntil(() =>
    server.context.database.selectFrom('pushTokens').selectAll().executeTakeFirst(),
  );
}
