import { SAMPLE_EVENTS } from '@chamberline/dev/sample/events';
import { SAMPLE_NEWS } from '@chamberline/dev/sample/news';
import type { en } from '../../../mobile/src/locales/en';
import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test-server';
import {
  chooseFile,
  getButton,
  getText,
  openTab,
  SAMPLE_PDF,
  signIn,
  startChamberThread,
} from './actions';

interface Scenario {
  page: Page;
  server: TestServer;
  texts: typeof en;
  inspectScreen: (screenName: string, target?: Page) => Promise<void>;
}

async function visitHome({ page, texts, inspectScreen }: Scenario) {
  const event = SAMPLE_EVENTS[1];
  const [newsItem] = SAMPLE_NEWS;
  const screens = [
    ['home', '/', newsItem.title],
    ['events', '/events', event.title],
    ['event', `/events/${event.id}`, texts.events.addToCalendar],
    ['news', '/news', newsItem.title],
    ['article', `/news/${newsItem.id}`, texts.news.readArticle],
    ['removed', '/news/removed', texts.errors.goneTitle],
    ['not-found', '/no/such/page', texts.notFound.title],
  ];
  for (const [screenName, path, expectedText] of screens) {
    await page.goto(path);
    await getText(page, expectedText).waitFor();
    await inspectScreen(screenName);
  }
}

async function visitContacts({ page, server, texts, inspectScreen }: Scenario) {
  const field = page.getByRole('searchbox');
  await page.goto('/favourites');
  await getText(page, texts.favourites.emptyTitle).waitFor();
  await inspectScreen('favourites-empty');
  await openTab(page, texts.tabs.search);
  await getText(page, 'International Trade').waitFor();
  await inspectScreen('start');
  await field.fill('xqzzv');
  await getText(page, texts.contacts.emptyTitle).waitFor();
  await inspectScreen('no-result');
  await field.fill('export');
  for (const name of ['Helen Whitaker', 'Priya Raman']) {
    await getButton(page, texts.favourites.addNamed.replace('{{name}}', name)).click();
  }
  await inspectScreen('results');
  await getButton(page, /^Helen Whitaker Head/).click();
  await getText(page, texts.contacts.topics).waitFor();
  await inspectScreen('detail');
  await server.requestAsOffice('DELETE', '/office/contacts/priya-raman');
  await page.goto('/contacts/priya-raman');
  await getText(page, texts.favourites.noLongerListed).waitFor();
  await inspectScreen('unlisted');
  await openTab(page, texts.tabs.favourites);
  await getText(page, '+44 20 7946 0101').waitFor();
  await inspectScreen('favourites');

  await page.goto('/search');
  await page.route('**/contacts?q=tax*', () => {});
  await page.route('**/contacts?q=vat*', (route) => route.abort());
  await getText(page, 'International Trade').waitFor();
  await inspectScreen('recent');
  await field.fill('tax');
  await page.getByRole('progressbar').waitFor();
  await inspectScreen('loading');
  await field.fill('vat');
  await getText(page, texts.errors.loadTitle).waitFor();
  await inspectScreen('error');
  await page.context().setOffline(true);
  await getText(page, texts.search.offlineTitle).waitFor();
  await inspectScreen('offline');
}

async function visitBusinesses({ page, texts, inspectScreen }: Scenario) {
  const place = page.getByRole('searchbox', { name: texts.businesses.place });
  await page.goto('/search');
  await page.getByRole('tab', { name: texts.search.businesses }).click();
  await getText(page, texts.businesses.commonTrades).waitFor();
  await inspectScreen('start');
  await page.getByRole('searchbox', { name: texts.businesses.trade }).fill('join');
  await getButton(page, 'Riverton').waitFor();
  await inspectScreen('suggestions');
  await place.fill('Rivreton');
  await getText(page, 'Abbott Joinery').waitFor();
  await inspectScreen('corrected');
  await getButton(page, texts.filters.title).click();
  await page.getByRole('switch', { name: texts.filters.hasWebsite }).click();
  await inspectScreen('filters');
  await getButton(page, texts.common.close).click();
  await place.fill('Nowhere');
  await getText(page, texts.businesses.emptyTitle).waitFor();
  await inspectScreen('no-result');
  await place.fill('Riverton');
  await getText(page, 'Abbott Woodwork').waitFor();
  await inspectScreen('results');
  await getText(page, 'Abbott Woodwork').click();
  await getText(page, texts.businesses.address).waitFor();
  await inspectScreen('detail');
}

async function visitAccount({ page, server, texts, inspectScreen }: Scenario) {
  await page.goto('/sign-in');
  await getText(page, texts.signIn.text).waitFor();
  await inspectScreen('sign-in');
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, texts.signIn.title).click(),
  ]);
  await popup.setViewportSize(page.viewportSize());
  await popup.locator('input[name=email]').fill('unknown@member.example');
  await inspectScreen('hosted-email', popup);
  await popup.keyboard.press('Enter');
  await popup.locator('input[name=code]').waitFor();
  await inspectScreen('hosted-code', popup);
  await popup.close();

  await page.goto('/profile');
  await getText(page, texts.profile.guestTitle).waitFor();
  await inspectScreen('guest');
  await signIn(page, server);
  await inspectScreen('member');
}

async function visitMailbox({ page, server, texts, inspectScreen }: Scenario) {
  await page.goto('/mailbox');
  await getText(page, texts.mailbox.signInTitle).waitFor();
  await inspectScreen('guest');
  await signIn(page, server);
  await getText(page, texts.mailbox.emptyTitle).waitFor();
  await inspectScreen('empty');
  await getButton(page, texts.compose.title).click();
  await getButton(page, texts.compose.send).click();
  await getText(page, texts.compose.topicRequired).waitFor();
  await inspectScreen('compose-invalid');
  await page.getByRole('textbox', { name: texts.compose.subject }).fill('Exporting to Switzerland');
  await page.getByRole('radio', { name: 'International trade' }).click();
  await page
    .getByRole('textbox', { name: texts.compose.body })
    .fill('Which papers do we need for a kitchen?');
  await chooseFile(getButton(page, texts.compose.addFile), SAMPLE_PDF);
  await getText(page, SAMPLE_PDF.name).waitFor();
  await inspectScreen('compose');
  await getButton(page, texts.compose.send).click();
  await getText(page, new RegExp(`^${texts.sendState.sent} `)).waitFor();
  const threadUrl = `/office/threads/${page.url().split('/').at(-1)}`;
  const body = 'You need an export declaration and a proof of origin.';
  await server.requestAsOffice('POST', `${threadUrl}/messages`, { body });
  await getText(page, body).waitFor();
  await inspectScreen('thread');
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: texts.mailbox.reply }).fill('Thank you!');
  await getButton(page, texts.compose.send).click();
  await inspectScreen('queued');
  await server.requestAsOffice('PATCH', threadUrl, { state: 'closed' });
  await page.context().setOffline(false);
  await getButton(page, texts.mailbox.retry).waitFor();
  await inspectScreen('failed');
  await getButton(page, texts.common.delete).click();
  await inspectScreen('confirm');
  await server.context.database.updateTable('members').set({ pushEnabled: false }).execute();
  await startChamberThread(server, 'Your membership fee', 'The statement for this year is ready.');
  await page.goto('/mailbox');
  await getText(page, 'Your membership fee').waitFor();
  await inspectScreen('threads');
  await getText(page, 'Your membership fee').click();
  await page.getByRole('textbox', { name: texts.mailbox.reply }).waitFor();
  await inspectScreen('selected');
}

async function visitServices({ page, server, texts, inspectScreen }: Scenario) {
  async function openService(title: string) {
    await openTab(page, texts.tabs.services);
    await getButton(page, new RegExp(`^${title.replaceAll('\u00AD', '\u00AD?')}`))
      .first()
      .click();
  }

  await page.goto('/services');
  await getText(page, texts.certify.caption).waitFor();
  await inspectScreen('guest');
  await openService(texts.certify.title);
  await chooseFile(getButton(page, texts.certify.chooseFile), SAMPLE_PDF);
  await getText(page, SAMPLE_PDF.name).waitFor();
  await getButton(page, texts.certify.verify).click();
  await getText(page, texts.certify.notFound).waitFor();
  await inspectScreen('certify');
  await getButton(page, texts.certify.submit).click();
  await getText(page, texts.certify.id).waitFor();
  await inspectScreen('receipt');

  await openService(texts.recordSheets.title);
  await inspectScreen('locked');
  await signIn(page, server);
  await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, texts.recordSheets.generate).click(),
  ]);
  await page.bringToFront();
  await page.reload();
  await getButton(page, texts.recordSheets.share).waitFor();
  await inspectScreen('record-sheet');

  await openService(texts.dormancy.title);
  await getText(page, texts.notices.dateHint).waitFor();
  await inspectScreen('notice-form');
  await getButton(page, texts.notices.continue).click();
  await inspectScreen('notice-summary');
  await getButton(page, texts.notices.submit).click();
  await getText(page, texts.notices.reference).waitFor();
  await inspectScreen('notice');
  await openTab(page, texts.tabs.services);
  await getText(page, texts.notices.history).waitFor();
  await inspectScreen('member');
}

/** Each scenario visits every screen and state of one area. */
export const SCREEN_SCENARIOS = {
  home: visitHome,
  contacts: visitContacts,
  businesses: visitBusinesses,
  account: visitAccount,
  mailbox: visitMailbox,
  services: visitServices,
};
