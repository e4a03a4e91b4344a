import { SAMPLE_BUSINESSES } from '@chamberline/dev/sample/businesses';
import type { Page } from '@playwright/test';
import { getButton, getText, searchContacts } from './support/actions';
import { expect, test } from './support/fixtures';

async function searchBusinesses(page: Page, trade: string, place: string) {
  await page.getByRole('tab', { name: 'Businesses' }).click();
  await page.getByRole('searchbox', { name: 'Trade' }).fill(trade);
  await page.getByRole('searchbox', { name: 'Place' }).fill(place);
}

test.beforeEach(({ page }) => page.goto('/search'));

test('acceptance check 4: business search with filter', async ({ page }) => {
  const expectedNames = SAMPLE_BUSINESSES.filter(
    ({ trades, town, website }) => trades.includes('Joiner') && town === 'Riverton' && website,
  )
    .map(({ name }) => name)
    .sort(new Intl.Collator('de').compare);
  await page.setViewportSize({ width: 390, height: 4000 });
  await searchBusinesses(page, 'joiner', 'Riverton');
  await getButton(page, 'Filters').click();
  await page.getByRole('switch', { name: 'Has website' }).click();
  await getButton(page, `Show ${expectedNames.length} firms`).click();
  await expect(getButton(page, /^(?!Call ).+ Riverton$/)).toContainText(expectedNames);
});

test('a trade alone asks for a place or a filter', async ({ page }) => {
  await searchBusinesses(page, 'joiner', '');
  await expect(getText(page, /^Add a place, a filter/)).toBeVisible();
});

test('a suggestion fills its field', async ({ page }) => {
  await searchBusinesses(page, '', 'millb');
  await getButton(page, 'Millbrook').click();
  await expect(page.getByRole('searchbox', { name: 'Place' })).toHaveValue('Millbrook');
});

test('an empty result can be widened to the district', async ({ page, server }) => {
  await server.putRecords('businesses', [
    { id: 'a', name: 'Upper Bakery', trades: ['Baker'], town: 'Upperby', district: 'Moors' },
    { id: 'b', name: 'Nether Forge', trades: ['Farrier'], town: 'Netherby', district: 'Moors' },
  ]);
  await searchBusinesses(page, 'farrier', 'Upperby');
  await getButton(page, 'Search the whole district: Moors').click();
  await expect(getText(page, 'Nether Forge')).toBeVisible();
});

test('"Near me" lists the nearest firm first, with its distance', async ({
  page,
  context,
  server,
}) => {
  await server.putRecords('businesses', [
    { id: 'z', name: 'Zenith Joinery', trades: ['Joiner'], town: 'Farville', lat: 47, lng: 11 },
  ]);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 47.01, longitude: 11 });
  await searchBusinesses(page, 'joiner', '');
  await getButton(page, 'Near me').click();
  await expect(getButton(page, / km$/).first()).toHaveAccessibleName(
    'Zenith Joinery Joiner Farville · 1.1 km',
  );
});

test("the mode switch keeps each side's input", async ({ page }) => {
  await searchContacts(page, 'export');
  await searchBusinesses(page, 'joiner', 'Riverton');
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('export');
  await page.getByRole('tab', { name: 'Businesses' }).click();
  await expect(page.getByRole('searchbox', { name: 'Place' })).toHaveValue('Riverton');
});
