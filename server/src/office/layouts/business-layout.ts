import type { BusinessRecord } from '@chamberline/contract/office/businesses';
import type { NotNull } from 'kysely';
import { businessStore } from '../../businesses/business-store';
import type { Database } from '../../database/connection';
import { createDraft, type Draft, type ParsedRow } from '../import/drafts';
import type { FileLayout } from './file-layout';
import { createListedCheck } from './listed-check';
import { createPhoneWarning } from './phone-warning';
import { createPostcodeCheck } from './postcode-check';

/** Parsing a number is the costliest step for a row, and the store has done it already. */
function listUncertainPhones(database: Database): Promise<{ id: string; phone: string }[]> {
  return database
    .selectFrom('businesses')
    .select(['id', 'phone'])
    .where('phone', 'is not', null)
    .where('dial', 'is', null)
    .$narrowType<{ phone: NotNull }>()
    .execute();
}

/** The store keeps status and listed itself. A copy could undo a notice accepted meanwhile. */
function createBusinessDraft(row: ParsedRow, stored: BusinessRecord | undefined): Draft {
  return createDraft(row, stored && { ...stored, status: undefined, listed: undefined });
}

export const businessLayout: FileLayout<BusinessRecord> = {
  store: businessStore,
  keyFields: ['id'],
  batchSize: 2000,

  async createImportHooks(context) {
    const postcodeCheck = createPostcodeCheck(context);
    const listedCheck = createListedCheck(context);
    return {
      checkRow: listedCheck.checkRow,
      createDrafts: (rows, storedById) =>
        rows.map((row) => createBusinessDraft(row, storedById.get(row.id))),
      checkRecord: postcodeCheck.checkRecord,
      checkFile() {
        postcodeCheck.checkFile();
        listedCheck.checkFile();
      },
      async checkWrittenRecords(transaction, rowNumbersById) {
        for (const { id, phone } of await listUncertainPhones(transaction)) {
          const rowNumber = rowNumbersById.get(id);
          if (rowNumber !== undefined) context.warnings.add(createPhoneWarning(phone, rowNumber));
        }
      },
    };
  },
};
