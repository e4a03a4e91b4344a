import { SAMPLE_CONTACTS } from '@chamberline/dev/sample/contacts';
import {
  downloadFile,
  getButton,
  getText,
  openTab,
  recordExternalUrls,
  searchContacts,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance check 1: contact search by keyword', async ({ page }) => {
  const exportContacts = SAMPLE_CONTACTS.filter(({ topics, keywords }) =>
    /export/i.test([topics, keywords].join()),
  );
  await page.goto('/search');
  await searchContacts(page, 'export');
  expect(exportContacts.length).toBeGreaterThan(2);
  for (const { name } of exportContacts) await expect(getText(page, name)).toBeVisible();
});

test("from Home, typing a topic and tapping the phone icon dials the expert's number", async ({
  page,
}) => {
  const externalUrls = await recordExternalUrls(page);
  await page.goto('/');
  await getButton(page, 'Search for a topic or name').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('export');
  await getButton(page, 'Call Marek Dvořák').click();
  await expect.poll(() => externalUrls).toEqual(['tel:+442079460100,14']);
});

test('the mail icon opens the composer with the address', async ({ page }) => {
  const externalUrls = await recordExternalUrls(page);
  await page.goto('/contacts/helen-whitaker');
  await getButton(page, 'E-mail Helen Whitaker').click();
  await expect.poll(() => externalUrls).toEqual(['mailto:helen.whitaker@riverton-chamber.example']);
});

test('acceptance check 3: a browser, which has no contacts permission, gets the vCard', async ({
  page,
}) => {
  await page.goto('/contacts/priya-raman');
  const { name, content } = await downloadFile(getButton(page, 'Save to contacts'));
  expect(name).toBe('Priya Raman.vcf');
  expect(content.toString()).toContain('\r\nN:Raman;Priya;;;\r\n');
});

test('acceptance check 5: search while offline', async ({ page, context }) => {
  await page.goto('/search');
  await context.setOffline(true);
  await searchContacts(page, 'export');
  await expect(getText(page, 'Search needs a connection')).toBeVisible();
});

test('a department tile on Home lists its experts', async ({ page }) => {
  await page.goto('/');
  await getButton(page, /^International Trade/).click();
  await expect(getText(page, 'Helen Whitaker')).toBeVisible();
});

for (const path of ['/contacts/priya-raman', '/favourites/priya-raman']) {
  test(`a topic chip on ${path} searches for that topic`, async ({ page }) => {
    await page.goto(path);
    await getButton(page, 'Search for ATA carnets').click();
    await expect(page.getByRole('searchbox')).toHaveValue('ATA carnets');
    await expect(getButton(page, /^Priya Raman Export/)).toBeVisible();
  });
}

test("Home's search bar returns to Search each time, also when a contact is open there", async ({
  page,
}) => {
  await page.goto('/');
  for (let round = 0; round < 3; round += 1) {
    await getButton(page, 'Search for a topic or name').click();
    await expect(page.getByRole('searchbox')).toBeFocused();
    await page.keyboard.type('raman');
    await getButton(page, /^Priya Raman Export/).click();
    await openTab(page, 'Home');
  }
});

test('a used search is listed as recent until it is cleared', async ({ page }) => {
  await page.goto('/search');
  await searchContacts(page, 'customs');
  await page.keyboard.press('Enter');
  await page.reload();
  await expect(getButton(page, 'customs')).toBeVisible();
  await getButton(page, 'Clear recent searches').click();
  await expect(getButton(page, 'customs')).toBeHidden();
});

test('the query and the scroll position on page 2 survive going back', async ({ page, server }) => {
  const advisers = Array.from({ length: 45 }, (_, index) => ({
    id: `zeppelin-${index + 10}`,
    name: `Adviser ${index + 10}`,
    topics: ['Zeppelins'],
  }));
  await server.putRecords('contacts', advisers);
  await page.goto('/search');
  await searchContacts(page, 'zeppelins');
  await getText(page, 'Adviser 10').hover();
  const lastRow = getButton(page, /^Adviser 54/);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(lastRow).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
  // A tap during a scroll makes the last scroll event arrive while the list is covered.
  await lastRow.evaluate((row: HTMLElement) => {
    document.addEventListener('scroll', () => setTimeout(() => row.click()), {
      capture: true,
      once: true,
    });
  });
  await page.mouse.wheel(0, -2);
  await page.waitForTimeout(300);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('zeppelins');
  await expect(lastRow).toBeInViewport();
});

test('a tablet shows the results and the contact side by side', async ({ page }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await page.goto('/search');
  await searchContacts(page, 'export');
  await getButton(page, /^Priya Raman Export/).click();
  await expect(page.getByRole('heading', { name: 'Priya Raman' })).toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeInViewport();
});
