import { getButton, getText } from './support/actions';
import { expect, test } from './support/fixtures';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const PARENT_PATHS = {
  '/events': '/',
  '/events/a': '/',
  '/news': '/',
  '/news/a': '/',
  '/contacts/a': '/search',
  '/businesses/a': '/search',
  '/favourites/a': '/favourites',
  '/mailbox/new': '/mailbox',
  [`/mailbox/${UNKNOWN_ID}`]: '/mailbox',
  '/services/certify': '/services',
  [`/services/certificates/${UNKNOWN_ID}`]: '/services',
  '/services/record-sheet': '/services',
  '/services/dormancy': '/services',
  [`/services/notices/${UNKNOWN_ID}`]: '/services',
  '/profile': '/',
  '/sign-in': '/',
  '/no/such/page': '/',
};

test('Back works from every deep link', async ({ page }) => {
  for (const [path, parentPath] of Object.entries(PARENT_PATHS)) {
    await page.goto(path);
    await getButton(page, 'Back').click();
    await expect(page, `Back from ${path}`).toHaveURL((url) => url.pathname === parentPath);
  }
});

test('a contact whose id holds URL syntax opens', async ({ page, server }) => {
  await server.putRecords('contacts', [{ id: 'z/ö+1@x.example?a#b', name: 'Zoe Zebedee' }]);
  await page.goto('/search');
  await page.getByRole('searchbox').fill('zebedee');
  await getButton(page, 'Zoe Zebedee').click();
  await expect(page.getByRole('heading', { name: 'Zoe Zebedee' })).toBeVisible();
});

test.describe('by keyboard', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/search');
    await page.getByRole('tab', { name: 'Businesses' }).press('Space');
    await getText(page, 'Common trades').waitFor();
    await getButton(page, 'Filters').press('Enter');
    await page.getByRole('dialog').waitFor();
  });

  test('a sheet holds the focus', async ({ page }) => {
    for (let pressCount = 0; pressCount < 8; pressCount += 1) {
      await page.keyboard.press('Tab');
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    }
  });

  test('Escape closes a sheet and returns the focus', async ({ page }) => {
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Filters')).toBeFocused();
  });
});
