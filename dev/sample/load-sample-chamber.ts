import { memberStore } from '@chamberline/server/accounts/member-store';
import { businessStore } from '@chamberline/server/businesses/business-store';
import { contactStore } from '@chamberline/server/contacts/contact-store';
import { eventStore } from '@chamberline/server/content/event-store';
import { newsStore } from '@chamberline/server/content/news-store';
import type { ServerContext } from '@chamberline/server/context';
import { SAMPLE_BUSINESSES } from './businesses';
import { SAMPLE_CONTACTS } from './contacts';
import { SAMPLE_EVENTS } from './events';
import { SAMPLE_MEMBERS } from './members';
import { SAMPLE_NEWS } from './news';

/** Loads only into a database without members, so that a developer's edits survive a restart. */
export async function loadSampleChamber({ database, settings }: ServerContext): Promise<void> {
  if ((await memberStore.listIds(database)).length > 0) return;
  await database.transaction().execute(async (transaction) => {
    await contactStore.upsertRecords(transaction, SAMPLE_CONTACTS, settings);
    await businessStore.upsertRecords(transaction, SAMPLE_BUSINESSES, settings);
    await memberStore.upsertRecords(transaction, SAMPLE_MEMBERS, settings);
    await eventStore.upsertRecords(transaction, SAMPLE_EVENTS, settings);
    await newsStore.upsertRecords(transaction, SAMPLE_NEWS, settings);
  });
}
