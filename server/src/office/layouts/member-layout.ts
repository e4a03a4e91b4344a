import type { MemberRecord } from '@chamberline/contract/office/members';
import { memberStore } from '../../accounts/member-store';
import { isJsonObject, type JsonObject } from '../files/json-table';
import type { Draft, FieldValues, ParsedRow } from '../import/drafts';
import type { ProblemList } from '../import/problem-list';
import type { FileLayout } from './file-layout';

const PERSON_FIELDS = ['email', 'displayName'] as const;

type MemberRows = [ParsedRow, ...ParsedRow[]];

function groupRowsById(rows: ParsedRow[]): MemberRows[] {
  const groups = new Map<string | number, MemberRows>();
  for (const row of rows) {
    // Rows without an id stay apart, so that each gets its own error.
    const key = row.id || row.rowNumber;
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()];
}

/** A member's further rows may leave the person's fields empty, but not contradict them. */
function checkPersonFields([firstRow, ...furtherRows]: MemberRows, errors: ProblemList): void {
  for (const { rowNumber, values } of furtherRows) {
    for (const field of PERSON_FIELDS) {
      const expectedText = String(firstRow.values[field]).toLowerCase();
      if (values[field] && String(values[field]).toLowerCase() !== expectedText) {
        const message = `Differs from ${errors.nameRow(firstRow.rowNumber)}, which has the same id`;
        errors.add({ rowNumber, field, message });
      }
    }
  }
}

function createMemberDraft(rows: MemberRows, stored: MemberRecord | undefined): Draft {
  const [{ id, rowNumber, values }] = rows;
  const storedMemberships = stored?.memberships ?? [];
  const membershipRows = rows.filter(
    ({ values }) => values.firmId || values.membershipNo || values.canFile,
  );
  const keepsMemberships = membershipRows.length === 0 && !('firmId' in values);
  const memberships = keepsMemberships
    ? storedMemberships
    : membershipRows.map(({ values }) => ({
        ...storedMemberships.find(({ firmId }) => firmId === values.firmId),
        ...values,
      }));
  return {
    id,
    rowNumber,
    nestedRowNumbers: membershipRows.map((row) => row.rowNumber),
    values: { ...stored, ...values, id, memberships },
  };
}

/** Without firmId, "canFile: no" would revoke nothing and report no error. */
function checkFirmIdPresent({ rowNumber, values }: ParsedRow, errors: ProblemList): void {
  if (('canFile' in values || 'membershipNo' in values) && !('firmId' in values)) {
    errors.add({ rowNumber, field: 'firmId', message: 'Required with membershipNo or canFile' });
  }
}

/** A member with no membership has one row, with an empty firmId. */
function flattenMemberships(person: FieldValues, memberships: FieldValues[]): FieldValues[] {
  if (memberships.length === 0) return [{ ...person, firmId: '' }];
  return memberships.map((membership) => ({ ...membership, ...person }));
}

function flattenJsonRecord({ memberships, ...person }: JsonObject): unknown[] {
  if (memberships === undefined) return [person];
  if (Array.isArray(memberships) && memberships.every(isJsonObject)) {
    return flattenMemberships(person, memberships);
  }
  return [new SyntaxError('memberships must be an array of objects')];
}

export const memberLayout: FileLayout<MemberRecord> = {
  store: memberStore,
  keyFields: ['id'],
  // A member's rows need not be adjacent, and two members may swap addresses.
  batchSize: Infinity,
  flattenJsonRecord,
  createExportRows: ({ memberships, ...person }) => flattenMemberships(person, memberships),

  async createImportHooks({ errors }) {
    return {
      checkRow: (row) => checkFirmIdPresent(row, errors),
      createDrafts: (rows, storedById) =>
        groupRowsById(rows).map((memberRows) => {
          checkPersonFields(memberRows, errors);
          return createMemberDraft(memberRows, storedById.get(memberRows[0].id));
        }),
    };
  },
};
