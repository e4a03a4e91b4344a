import { randomUUID } from 'node:crypto';
import { createTestSignInClient } from './sign-in';
import type { TestServer } from './test-server';

export function createMemberRecord(overrides: object = {}) {
  const id = `member-${randomUUID()}`;
  const email = `${id}@member.example`;
  return { id, email, displayName: 'Kim Berger', memberships: [], ...overrides };
}

export async function addMember(server: TestServer, overrides?: object) {
  const record = createMemberRecord(overrides);
  await server.putRecords('members', [record]);
  return record;
}

export async function addSignedInMember(server: TestServer, overrides?: object) {
  const record = await addMember(server, overrides);
  return { ...record, ...(await createTestSignInClient(server).signIn(record.email)) };
}

export async function addFirm(server: TestServer, overrides: object = {}) {
  const id = `firm-${randomUUID()}`;
  await server.putRecords('businesses', [
    { id, name: 'Berger Joinery', town: 'Graz', ...overrides },
  ]);
  return id;
}
