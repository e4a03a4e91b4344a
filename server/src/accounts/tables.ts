import type { Generated, JSONColumnType } from 'kysely';
import type { AdapterPayload, JWK } from 'oidc-provider';
import type { Language } from './language';

export interface AccountTables {
  /** A removed member's row stays for their threads and notices, and is never used again. */
  members: {
    id: Generated<string>;
    /** The id that staff assign. The API shows it as `userId`, and OIDC as the subject. */
    recordId: string;
    email: string;
    displayName: string;
    pushEnabled: Generated<boolean>;
    createdAt: Generated<Date>;
    removedAt: Date | null;
  };
  memberships: { memberId: string; firmId: string; membershipNo: string; canFile: boolean };
  signInCodes: {
    id: Generated<string>;
    interactionId: string;
    email: string;
    /** Null for an unknown address. */
    memberId: string | null;
    /** Null until the worker has generated the code. */
    codeHash: string | null;
    attemptCount: Generated<number>;
    createdAt: Generated<Date>;
  };
  /** One sign-in on one device. Deleting it deletes its OIDC tokens and push tokens. */
  grants: { id: Generated<string>; memberId: string; language: Language; expiresAt: Date };
  oidcRecords: {
    model: string;
    idHash: string;
    payload: JSONColumnType<AdapterPayload>;
    grantId: string | null;
    rotationCount: number;
    consumedAt: Date | null;
    expiresAt: Date;
  };
  signingKeys: { isSingleton: Generated<boolean>; privateJwk: JSONColumnType<JWK> };
}
