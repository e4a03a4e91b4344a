import type { Page } from '@playwright/test';
import {
  chooseFile,
  getButton,
  getText,
  MEMBER_WITHOUT_RIGHTS,
  openTab,
  SAMPLE_PDF,
  signIn,
  startChamberThread,
  waitForPushToken,
} from './support/actions';
import { expect, test } from './support/fixtures';

const SUBJECT = 'Your membership fee';

async function composeMessage(page: Page) {
  await getButton(page, 'New message').click();
  await page.getByRole('textbox', { name: 'Subject' }).fill('A question');
  await page.getByRole('radio', { name: 'Membership' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Line one\nLine two');
}

test('acceptance check 6: mailbox when signed out', async ({ page, server }) => {
  await startChamberThread(server, SUBJECT, 'Hello');
  await page.goto('/mailbox');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(getText(page, SUBJECT)).toBeHidden();
});

test('acceptance check 12: sign-out', async ({ page, server }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await startChamberThread(server, SUBJECT, 'Hello');
  await page.goto('/contacts/helen-whitaker');
  await getButton(page, 'Add Helen Whitaker as favourite').click();
  await openTab(page, 'Mailbox');
  await signIn(page, server);
  await expect.poll(readStorage).toContain(SUBJECT);

  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await expect.poll(readStorage).not.toMatch(new RegExp(`${SUBJECT}|refreshToken`));
  await page.goto('/favourites');
  await expect(getText(page, 'Helen Whitaker')).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(async ({ page, server }) => {
    await page.goto('/mailbox');
    await signIn(page, server);
    await waitForPushToken(server);
  });

  test('acceptance check 7: queued message', async ({ page, context }) => {
    await context.setOffline(true);
    await composeMessage(page);
    await getButton(page, 'Send').click();
    await expect(getText(page, /^Queued · /)).toBeVisible();
    await context.setOffline(false);
    await expect(getText(page, /^Sent · /)).toBeVisible({ timeout: 30_000 });
  });

  test('a queued message and its attachment survive a reload', async ({ page, server }) => {
    await composeMessage(page);
    await chooseFile(getButton(page, 'Add file'), SAMPLE_PDF);
    await getText(page, SAMPLE_PDF.name).waitFor();
    await page.route('**/threads', (route) => route.abort());
    await getButton(page, 'Send').click();
    await getText(page, /^Queued · /).waitFor();
    await page.unrouteAll();
    await page.reload();
    await getText(page, /^Sent · /).waitFor();

    const threadId = page.url().split('/').at(-1);
    const response = await server.requestAsOffice('GET', `/office/threads/${threadId}/messages`);
    expect(response.json().items).toMatchObject([
      {
        body: 'Line one\nLine two',
        attachments: [{ name: SAMPLE_PDF.name, sizeBytes: SAMPLE_PDF.buffer.length }],
      },
    ]);
  });

  test('a push banner opens its thread, which marks it as read', async ({ page, server }) => {
    await openTab(page, 'Home');
    await startChamberThread(server, SUBJECT, 'The statement is ready.');
    await expect(page.getByRole('tab', { name: 'Mailbox, 1 unread' })).toBeVisible();
    await getButton(page, 'Open').click();
    await expect(page.getByRole('heading', { name: SUBJECT })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Mailbox', exact: true })).toBeVisible();
  });

  test('an offline sign-out removes the push token once the device is online', async ({
    page,
    context,
    server,
  }) => {
    await context.setOffline(true);
    await getButton(page, 'Profile').click();
    await getButton(page, 'Sign out').click();
    await getButton(page, 'Sign in').waitFor();
    await context.setOffline(false);
    await expect
      .poll(() => server.context.database.selectFrom('pushTokens').selectAll().execute())
      .toEqual([]);
  });

  test("the next member does not see the previous member's draft", async ({ page, server }) => {
    await composeMessage(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'Profile').click();
    await getButton(page, 'Sign out').click();
    await signIn(page, server, MEMBER_WITHOUT_RIGHTS);
    await getButton(page, 'Back').click();
    await getButton(page, 'New message').click();
    await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue('');
  });

  test('a draft survives leaving Compose', async ({ page }) => {
    await composeMessage(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'New message').click();
    await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue('A question');
  });

  test('a rejected access token is refreshed without the member noticing', async ({
    page,
    server,
  }) => {
    await startChamberThread(server, SUBJECT, 'Hello');
    await page.evaluate(() => {
      const key = 'chamberline.session';
      sessionStorage[key] = sessionStorage[key].replace(
        '"accessToken":"',
        '"accessToken":"expired',
      );
    });
    await page.reload();
    await getText(page, SUBJECT).click();
    await expect(page.getByRole('heading', { name: SUBJECT })).toBeVisible();
  });
});
