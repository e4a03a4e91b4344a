import { randomBytes, randomUUID } from 'node:crypto';

export const MEMBER_EMAIL = 'kim.berger@member.example';
export const TOPIC = 'Membership';
export const PUSH_TOKEN = { token: 'device-token-5f1c9a', platform: 'android' };
export const PDF_FILE = new File(['%PDF-1.7\n\x00\x80 minutes'], 'board-minutes.pdf');

export const CONTACT = {
  id: 'contact-0',
  name: 'Maria Huber',
  role: 'Adviser',
  department: 'International trade',
  topics: ['Export'],
  phone: '+44 20 7946 0001',
  email: 'maria.huber@chamber.example',
};

export function createFirm(index: number) {
  return { id: `firm-${index}`, name: `Joinery ${index}`, trades: ['Joiner'], town: 'Riverton' };
}

export function createMessageForm(body = 'Please call me.', attachment?: File) {
  const form = new FormData();
  const fields = { id: randomUUID(), subject: 'Export question', topic: TOPIC, body };
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  if (attachment) form.set('attachments', attachment);
  return form;
}

export function createNotice(firmIndex = 0) {
  return {
    id: randomUUID(),
    firmId: createFirm(firmIndex).id,
    kind: 'dormancy',
    effectiveDate: new Date().toISOString().slice(0, 10),
    reason: 'Parental leave',
  };
}

export function createCertificateRequest() {
  return { sha256: randomBytes(32).toString('hex'), label: 'Merger plan' };
}
