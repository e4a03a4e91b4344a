import type { Contact } from '@chamberline/contract/contacts';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui';

export function ContactAvatar({ contact, size }: { contact: Contact; size: number }): ReactNode {
  const { given, family } = contact.nameParts;
  return <Avatar name={`${given} ${family}`} photoUrl={contact.photoUrl} size={size} />;
}
