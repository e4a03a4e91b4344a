import fc from 'fast-check';
import { findSendableEntry } from './outbox-rules';

const entriesArbitrary = fc.array(
  fc.record({
    userId: fc.constantFrom('alex', 'sam'),
    threadId: fc.constantFrom('a', 'b', 'c'),
    sendState: fc.constantFrom('queued', 'failed'),
  }),
);

test("the next entry is the member's oldest queued message that is first in its thread", () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      const ownEntries = entries.filter(({ userId }) => userId === 'alex');
      const isFirstInThread = (entry) =>
        ownEntries.find(({ threadId }) => threadId === entry.threadId) === entry;
      const expectedEntry = ownEntries
        .filter(isFirstInThread)
        .find(({ sendState }) => sendState === 'queued');
      expect(findSendableEntry(entries, 'alex')).toBe(expectedEntry);
    }),
  );
});
