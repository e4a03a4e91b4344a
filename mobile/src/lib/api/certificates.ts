import {
  type Certificate,
  certificateListSchema,
  certificateSchema,
  type NewCertificate,
} from '@chamberline/contract/certificates';
import { sendRequest } from './http-client';

export function postCertificate(data: NewCertificate): Promise<Certificate> {
  return sendRequest(certificateSchema, { method: 'POST', url: '/certificates', data });
}

export function fetchCertificate(id: string): Promise<Certificate> {
  return sendRequest(certificateSchema, { url: `/certificates/${encodeURIComponent(id)}` });
}

export async function findCertificate(sha256: string): Promise<Certificate | null> {
  const config = { url: '/certificates', params: { sha256 } };
  const { items } = await sendRequest(certificateListSchema, config);
  return items[0] ?? null;
}
