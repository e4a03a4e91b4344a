const UPDATED_AT = '2027-01-04T09:00:00Z';

export const CHAMBER = {
  name: 'Riverton Chamber of Commerce',
  phone: '+44 20 7946 0000',
  dial: '+442079460000',
  email: 'service@chamber.example',
  timeZone: 'Europe/Vienna',
  mailboxTopics: ['General enquiry', 'Membership'],
  services: { certification: true, push: true },
};

export const CONTACT = {
  id: 'anna',
  name: 'Dr. Anna Müller',
  nameParts: { prefix: 'Dr.', given: 'Anna', family: 'Müller', suffix: '' },
  role: 'Export Adviser',
  department: 'International Trade',
  topics: ['Export documents'],
  keywords: ['customs'],
  phone: '+44 20 7946 0100 ext. 12',
  dial: '+442079460100,12',
  email: 'anna@chamber.example',
  officeHours: 'Mon 08:00-16:30',
  weeklyHours: [{ weekday: 1, opensAt: '08:00', closesAt: '16:30' }],
  photoUrl: null,
  updatedAt: UPDATED_AT,
};

export const BUSINESS = {
  id: 'alder',
  name: 'Alder Joinery',
  trades: ['Joiner'],
  street: '1 Mill Lane',
  postcode: '4010',
  town: 'Riverton',
  district: 'Riverton City',
  legalForm: 'Limited company',
  phone: '+44 20 7946 0200',
  dial: '+442079460200',
  email: 'hello@alder.example',
  website: 'www.alder.example',
  lat: 48.3,
  lng: 14.3,
  updatedAt: UPDATED_AT,
};

export const EVENT = {
  id: 'export-day',
  title: 'Export Day',
  startsAt: '2027-06-01T07:00:00Z',
  endsAt: '2027-06-01T10:00:00Z',
  venue: 'Chamber House',
  description: 'Markets, customs and finance.',
  registrationUrl: 'https://chamber.example/register',
};

export const NEWS_ITEM = {
  id: 'new-thresholds',
  title: 'New VAT thresholds',
  publishedAt: UPDATED_AT,
  body: '<p>The threshold <strong>rises</strong>.</p>',
  url: 'https://chamber.example/news',
};

const MEMBERSHIP = { userId: 'alex', membershipNo: 'RV-1', canFile: true };

export const ACCOUNT = {
  user: {
    id: 'alex',
    email: 'alex@member.example',
    displayName: 'Alex Morgan',
    pushEnabled: true,
    createdAt: UPDATED_AT,
  },
  memberships: [
    { ...MEMBERSHIP, firmId: 'alder', firmName: 'Alder Joinery', firmStatus: 'active' },
    { ...MEMBERSHIP, firmId: 'lantern', firmName: 'Lantern Bakery', firmStatus: 'dormant' },
  ],
};

export const THREAD = {
  id: '11111111-1111-4111-8111-111111111111',
  userId: 'alex',
  subject: 'Your membership fee',
  topic: 'Membership',
  lastMessageAt: UPDATED_AT,
  snippet: 'The statement',
  unreadCount: 0,
  state: 'open',
};

export const MESSAGE = {
  id: THREAD.id,
  threadId: THREAD.id,
  sender: 'chamber',
  body: 'The statement is ready.',
  attachments: [],
  sentAt: UPDATED_AT,
  readAt: UPDATED_AT,
  sendState: 'sent',
};

export const CERTIFICATE = {
  id: '22222222-2222-4222-8222-222222222222',
  label: '',
  sha256: 'a'.repeat(64),
  certifiedAt: UPDATED_AT,
  txRef: null,
  status: 'pending',
  proof: null,
};

export const NOTICE = {
  id: '33333333-3333-4333-8333-333333333333',
  userId: 'alex',
  firmId: 'alder',
  firmName: 'Alder Joinery',
  kind: 'dormancy',
  effectiveDate: '2027-03-01',
  reason: null,
  status: 'submitted',
  reference: 'N-2027-000001',
  note: null,
  submittedAt: UPDATED_AT,
};
