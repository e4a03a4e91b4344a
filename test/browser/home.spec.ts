import { getButton, getText } from './support/actions';
import { expect, test } from './support/fixtures';

for (const kind of ['events', 'news']) {
  test(`Home shows the first five ${kind}, and "Show all" the rest`, async ({ page, server }) => {
    const { items } = (await server.app.inject(`/${kind}`)).json();
    await page.goto('/');
    await expect(getText(page, items[4].title)).toBeVisible();
    await expect(getText(page, items[5].title)).toBeHidden();
    await getButton(page, `Show all ${kind}`).click();
    await expect(getText(page, items[5].title)).toBeVisible();
  });
}

test('a news item opens offline from the cache', async ({ page, context, server }) => {
  const publishedAt = new Date().toISOString();
  await server.putRecords('news', [
    { id: 'a', title: 'Just in', publishedAt, body: '<p>Body text</p>' },
  ]);
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().includes('RichText')),
    page.goto('/'),
  ]);
  await context.setOffline(true);
  await getText(page, 'Just in').click();
  await expect(getText(page, 'Body text')).toBeVisible();
  await expect(getText(page, 'You are offline. Showing saved content.')).toBeVisible();
});
