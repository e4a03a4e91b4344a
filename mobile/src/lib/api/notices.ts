import type { ListPage } from '@chamberline/contract/lists';
import {
  type NewNotice,
  type Notice,
  noticeListSchema,
  noticeSchema,
} from '@chamberline/contract/notices';
import { sendMemberRequest } from './member-client';

export function postNotice(userId: string, data: NewNotice): Promise<Notice> {
  return sendMemberRequest(userId, noticeSchema, { method: 'POST', url: '/notices', data });
}

export function fetchNotices(userId: string, page: number): Promise<ListPage<Notice>> {
  return sendMemberRequest(userId, noticeListSchema, { url: '/notices', params: { page } });
}

export function fetchNotice(userId: string, id: string): Promise<Notice> {
  return sendMemberRequest(userId, noticeSchema, { url: `/notices/${encodeURIComponent(id)}` });
}
