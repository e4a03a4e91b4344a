import { accountSchema } from '@chamberline/contract/accounts';
import * as businesses from '@chamberline/contract/businesses';
import { certificateListSchema, certificateSchema } from '@chamberline/contract/certificates';
import { chamberSchema } from '@chamberline/contract/chamber';
import * as contacts from '@chamberline/contract/contacts';
import * as content from '@chamberline/contract/content';
import { paginateItems } from '@chamberline/contract/lists';
import * as mailbox from '@chamberline/contract/mailbox';
import { noticeListSchema, noticeSchema } from '@chamberline/contract/notices';
import { z } from 'zod';
import * as records from './records';

export function createList(...items: object[]) {
  return paginateItems(items, 1);
}

export function createContactResults(...items: object[]) {
  return { ...createList(...items.map((item) => ({ match: null, ...item }))), approximate: false };
}

const BUSINESS_RESULTS = {
  ...createList({ ...records.BUSINESS, distanceKm: null }),
  facets: { district: [], legalForm: [] },
  corrections: { trade: null, place: null },
  placeDistricts: [],
};
const PDF_BYTES = new TextEncoder().encode('%PDF-1.4').buffer;

type FixedReply = [schema: z.ZodType, body?: unknown];

export const API_ROUTES: Record<string, FixedReply> = {
  'GET /chamber': [chamberSchema, records.CHAMBER],
  'GET /contacts': [contacts.contactResultListSchema, createContactResults(records.CONTACT)],
  'GET /contacts/{id}': [contacts.contactSchema, records.CONTACT],
  'GET /contacts/{id}/colleagues': [contacts.contactListSchema, createList()],
  'GET /departments': [contacts.departmentListSchema, createList({ name: 'Law', count: 1 })],
  'GET /businesses': [businesses.businessResultListSchema, BUSINESS_RESULTS],
  'GET /businesses/{id}': [businesses.businessSchema, records.BUSINESS],
  'GET /trades': [businesses.suggestionListSchema, createList({ name: 'Joiner', count: 1 })],
  'GET /places': [businesses.suggestionListSchema, createList({ name: 'Riverton', count: 1 })],
  'GET /events': [content.eventListSchema, createList(records.EVENT)],
  'GET /events/{id}': [content.eventSchema, records.EVENT],
  'GET /news': [content.newsListSchema, createList(records.NEWS_ITEM)],
  'GET /news/{id}': [content.newsItemSchema, records.NEWS_ITEM],
  'GET /certificates': [certificateListSchema, createList()],
  'POST /certificates': [certificateSchema, records.CERTIFICATE],
  'GET /certificates/{id}': [certificateSchema, records.CERTIFICATE],
  'GET /me': [accountSchema, records.ACCOUNT],
  'PATCH /me': [accountSchema, records.ACCOUNT],
  'PUT /push-tokens': [z.undefined()],
  'GET /threads': [mailbox.threadListSchema, { ...createList(records.THREAD), unreadTotal: 0 }],
  'POST /threads': [mailbox.threadSchema, records.THREAD],
  'GET /threads/{id}': [mailbox.threadSchema, records.THREAD],
  'GET /threads/{id}/messages': [mailbox.messageListSchema, createList(records.MESSAGE)],
  'POST /threads/{id}/messages': [mailbox.messageSchema, records.MESSAGE],
  'POST /threads/{id}/read': [z.undefined()],
  'GET /attachments/{id}': [z.unknown(), PDF_BYTES],
  'POST /record-sheets': [z.unknown(), PDF_BYTES],
  'GET /notices': [noticeListSchema, createList()],
  'POST /notices': [noticeSchema, records.NOTICE],
  'GET /notices/{id}': [noticeSchema, records.NOTICE],
};

export const API_URL = 'https://api.chamber.example';

/** OpenID Connect defines these replies, not the contract. */
export const SIGN_IN_ROUTES: Record<string, FixedReply> = {
  'GET /.well-known/openid-configuration': [
    z.unknown(),
    {
      authorization_endpoint: `${API_URL}/oauth/authorize`,
      token_endpoint: `${API_URL}/oauth/token`,
      revocation_endpoint: `${API_URL}/oauth/revoke`,
    },
  ],
  'POST /oauth/token': [z.unknown(), { access_token: 'access-2', refresh_token: 'refresh-2' }],
  'POST /oauth/revoke': [z.undefined()],
};
