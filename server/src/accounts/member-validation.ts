import type { MemberRecord } from '@chamberline/contract/office/members';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../database/connection';
import { ValidationError } from '../http/api-error';

type FieldErrors = Record<string, string>;

async function findEmailErrors(
  transaction: DatabaseTransaction,
  records: MemberRecord[],
): Promise<FieldErrors> {
  const storedOwners = await transaction
    .selectFrom('members')
    .select(['email', 'recordId'])
    .where('email', '=', sql<string>`any(${records.map(({ email }) => email)})`)
    .where('removedAt', 'is', null)
    .execute();
  // A member in the batch gives up the stored address, so another member may take it.
  const batchIds = new Set(records.map(({ id }) => id));
  const ownerIds = new Map(
    storedOwners
      .filter(({ recordId }) => !batchIds.has(recordId))
      .map(({ email, recordId }) => [email, recordId]),
  );

  const errors: FieldErrors = {};
  for (const [index, { id, email }] of records.entries()) {
    const ownerId = ownerIds.get(email);
    if (ownerId === undefined) ownerIds.set(email, id);
    else errors[`${index}.email`] = `Already the address of member "${ownerId}"`;
  }
  return errors;
}

async function findFirmErrors(
  transaction: DatabaseTransaction,
  records: MemberRecord[],
): Promise<FieldErrors> {
  const firmIds = records.flatMap(({ memberships }) => memberships.map(({ firmId }) => firmId));
  const firms = await transaction
    .selectFrom('businesses')
    .select('id')
    .where('id', '=', sql<string>`any(${firmIds})`)
    .orderBy('id')
    .forKeyShare()
    .execute();
  const knownFirmIds = new Set(firms.map(({ id }) => id));

  const errors: FieldErrors = {};
  for (const [recordIndex, { memberships }] of records.entries()) {
    const seenFirmIds = new Set<string>();
    for (const [membershipIndex, { firmId }] of memberships.entries()) {
      const path = `${recordIndex}.memberships.${membershipIndex}.firmId`;
      if (!knownFirmIds.has(firmId)) errors[path] = `Unknown firm "${firmId}"`;
      else if (seenFirmIds.has(firmId)) errors[path] = `Duplicate firm "${firmId}"`;
      seenFirmIds.add(firmId);
    }
  }
  return errors;
}

/** Throws one ValidationError for all duplicate addresses and unknown or repeated firms. */
export async function assertValidMembers(
  transaction: DatabaseTransaction,
  records: MemberRecord[],
): Promise<void> {
  const errors = {
    ...(await findEmailErrors(transaction, records)),
    ...(await findFirmErrors(transaction, records)),
  };
  if (Object.keys(errors).length > 0) throw new ValidationError(errors);
}
