import { hash } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  chooseFile,
  downloadFile,
  getButton,
  getText,
  MEMBER_WITHOUT_RIGHTS,
  openTab,
  SAMPLE_PDF,
  signIn,
  waitForPushToken,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function submitSampleFile(page: Page, buttonName: 'Certify' | 'Verify') {
  await page.goto('/services/certify');
  await chooseFile(getButton(page, 'Choose a file'), SAMPLE_PDF);
  await getButton(page, `Remove ${SAMPLE_PDF.name}`).waitFor();
  await getButton(page, buttonName).click();
}

async function certifySampleFile(page: Page) {
  await submitSampleFile(page, 'Certify');
  await getText(page, hash('sha256', SAMPLE_PDF.buffer)).waitFor();
  return getText(page, /^[0-9a-f-]{36}$/).textContent();
}

test('acceptance check 8: repeat certification', async ({ page }) => {
  const firstId = await certifySampleFile(page);
  expect(await certifySampleFile(page)).toBe(firstId);
});

test('a receipt shows the transaction once the certificate is confirmed', async ({
  page,
  server,
}) => {
  const id = await certifySampleFile(page);
  const fetchCertificate = async () => (await server.app.inject(`/certificates/${id}`)).json();
  await expect.poll(fetchCertificate).toMatchObject({ status: 'confirmed' });
  await page.reload();
  await expect(getText(page, (await fetchCertificate()).txRef)).toBeVisible();
});

test('Verify finds a certificate after its receipt is deleted', async ({ page }) => {
  await certifySampleFile(page);
  await getButton(page, 'Back').click();
  await getButton(page, `Delete ${SAMPLE_PDF.name}`).click();
  await getButton(page, 'Delete').click();
  await getText(page, 'Your receipts will be kept here.').waitFor();
  await submitSampleFile(page, 'Verify');
  await expect(getText(page, /^A certificate exists for this data/)).toBeVisible();
});

test('acceptance check 9: dormancy notice', async ({ page, server }) => {
  await page.goto('/services/dormancy');
  await signIn(page, server);
  await waitForPushToken(server);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Submit notice').click();
  await expect(getText(page, 'Submitted')).toBeVisible();
  const [notice] = (await server.requestAsOffice('GET', '/office/notices')).json().items;
  await expect(getText(page, notice.reference)).toBeVisible();

  await openTab(page, 'Home');
  await server.requestAsOffice('POST', `/office/notices/${notice.id}/decision`, {
    status: 'accepted',
  });
  await getButton(page, 'Open').click();
  await expect(page).toHaveURL(new RegExp(`/services/notices/${notice.id}`));
  await expect(getText(page, 'Accepted')).toBeVisible();
  await expect(getText(page, 'Dormant')).toBeVisible();
});

test('acceptance check 10: dormancy on a dormant firm', async ({ page, server }) => {
  await page.goto('/services/dormancy');
  await signIn(page, server);
  const dormantFirm = page.getByRole('radio', { name: 'Lantern Street Bakery' });
  await expect(dormantFirm).toBeDisabled();
  await expect(dormantFirm).toContainText('This firm is already dormant.');
});

test('a date outside the allowed range is refused beside its field', async ({ page, server }) => {
  await page.goto('/services/resumption');
  await signIn(page, server);
  await page.getByLabel('Effective date').fill('2020-01-01');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('Choose a date from');
});

test('without filing rights, the notice tile says why it is locked', async ({ page, server }) => {
  await page.goto('/mailbox');
  await signIn(page, server, MEMBER_WITHOUT_RIGHTS);
  await openTab(page, 'Services');
  await expect(getButton(page, /^Dormancy notice/)).toContainText('You need filing rights');
});

test('acceptance check 11: record sheet', async ({ page, server }) => {
  await page.goto('/services/record-sheet');
  await signIn(page, server);
  await Promise.all([page.waitForEvent('popup'), getButton(page, 'Generate').click()]);
  await page.reload();
  const { name, content } = await downloadFile(getButton(page, 'Save'));
  expect(name).toMatch(/^Record sheet .* Alder & Finch Joinery\.pdf$/);
  expect(content.toString('latin1')).toMatch(/^%PDF-/);
});
