import type { MemberRecord } from '@chamberline/contract/office/members';

export const SAMPLE_MEMBERS: MemberRecord[] = [];
