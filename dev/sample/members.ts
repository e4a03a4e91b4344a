import type { MemberRecord } from '@chamberline/contract/office/members';

export const SAMPLE_MEMBERS: MemberRecord[] = [
  {
    id: 'member-alex',
    email: 'alex.morgan@member.example',
    displayName: 'Alex Morgan',
    memberships: [
      { firmId: 'firm-alder', membershipNo: 'RV-104233', canFile: true },
      { firmId: 'firm-lantern', membershipNo: 'RV-098410', canFile: true },
    ],
  },
  {
    id: 'member-sam',
    email: 'sam.taylor@member.example',
    displayName: 'Sam Taylor',
    memberships: [{ firmId: 'firm-alder', membershipNo: 'RV-104233', canFile: false }],
  },
];
