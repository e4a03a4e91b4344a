import { getButton, getText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

const EMPTY_STATE = 'Star an expert to keep them here.';

test.beforeEach(async ({ page }) => {
  await page.goto('/contacts/helen-whitaker');
  await getButton(page, 'Add Helen Whitaker as favourite').click();
});

test('acceptance check 2: favourite a contact offline', async ({ page, context }) => {
  await context.setOffline(true);
  await openTab(page, 'Favourites');
  await expect(getButton(page, /^Helen Whitaker Head/)).toContainText('+44 20 7946 0101');
});

test('a swipe removes a favourite', async ({ page }) => {
  await openTab(page, 'Favourites');
  const { x, y, width } = await getButton(page, /^Helen Whitaker Head/).boundingBox();
  await page.mouse.move(x + width - 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + 10, { steps: 12 });
  await page.mouse.up();
  await expect(getText(page, EMPTY_STATE)).toBeVisible();
});

test('Undo restores a favourite that the star removed', async ({ page }) => {
  await openTab(page, 'Favourites');
  await getButton(page, 'Remove Helen Whitaker as favourite').click();
  await expect(getText(page, EMPTY_STATE)).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Call Helen Whitaker')).toBeVisible();
});
