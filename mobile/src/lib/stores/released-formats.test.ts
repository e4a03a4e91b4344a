import AsyncStorage from '@react-native-async-storage/async-storage';
import { favourites } from './favourites';
import { outbox } from './outbox';
import { receipts } from './receipts';
import { recentSearches } from './recent-searches';
import { recordSheets } from './record-sheets';

const TIME = '2027-01-08T10:00:00.000Z';

// What release 1.0.0 wrote to devices. These values never change: a new format adds a migration.
const VERSION_1_ENTRIES = [
  [
    'favourites',
    favourites,
    {
      contactId: 'a',
      addedAt: TIME,
      isListed: true,
      snapshot: {
        id: 'a',
        name: 'Ann Lee',
        nameParts: { prefix: '', given: 'Ann', family: 'Lee', suffix: '' },
        role: 'Adviser',
        department: 'Law',
        topics: ['Leases'],
        keywords: ['rent'],
        phone: '020 7946 0100',
        dial: '+442079460100',
        email: 'ann@chamber.example',
        officeHours: 'Mon 8-12',
        weeklyHours: [{ weekday: 1, opensAt: '08:00', closesAt: '12:00' }],
        photoUrl: null,
        updatedAt: TIME,
      },
    },
  ],
  ['recent-searches', recentSearches, { id: 'a', text: 'A', searchedAt: TIME }],
  [
    'receipts',
    receipts,
    {
      id: 'a',
      label: 'Offer',
      sha256: 'ab',
      certifiedAt: TIME,
      txRef: '0x1',
      status: 'confirmed',
      proof: { chainId: 1, blockNumber: 2, merkleRoot: '0x3', merklePath: ['0x4'] },
    },
  ],
  [
    'record-sheets',
    recordSheets,
    { id: 'a', userId: 'u', firmId: 'f', firmName: 'Firm', generatedAt: TIME, localPath: 'a.pdf' },
  ],
  [
    'outbox',
    outbox,
    {
      id: 'a',
      userId: 'u',
      threadId: 'a',
      newThread: { subject: 'Fee', topic: 'Membership' },
      body: 'Hello',
      attachments: [{ name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 1, localPath: 'b' }],
      sequenceNumber: 1,
      queuedAt: TIME,
      sendState: 'queued',
      failedAttemptCount: 0,
      isRejected: false,
    },
  ],
];

test.each(VERSION_1_ENTRIES)('version 1 of %s loads whole', async (name, collection, value) => {
  await AsyncStorage.setItem(`chamberline/${name}/a`, JSON.stringify({ version: 1, value }));
  await collection.loadEntries();
  expect(collection.getEntries()).toEqual([value]);
});

test.each(['{broken', '{"version":1,"value":{}}', '{"version":99,"value":{}}'])(
  'the unreadable entry %s stays on the device and costs no other entry',
  async (unreadableText) => {
    const search = { id: 'vat', text: 'VAT', searchedAt: TIME };
    await recentSearches.saveEntry(search);
    await AsyncStorage.setItem('chamberline/recent-searches/other', unreadableText);
    await recentSearches.loadEntries();
    expect(recentSearches.getEntries()).toEqual([search]);
    expect(await AsyncStorage.getItem('chamberline/recent-searches/other')).toBe(unreadableText);
  },
);
