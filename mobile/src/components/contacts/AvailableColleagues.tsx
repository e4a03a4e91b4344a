import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui';
import { useAvailableColleagues } from '@/lib/hooks/use-contacts';
import { ContactRow } from './ContactRow';

const MAX_COLLEAGUE_COUNT = 3;

interface AvailableColleaguesProps {
  contactId: string;
  onOpenContact: (id: string) => void;
}

export function AvailableColleagues({
  contactId,
  onOpenContact,
}: AvailableColleaguesProps): ReactNode {
  const { t } = useTranslation();
  const colleagues = useAvailableColleagues(contactId).slice(0, MAX_COLLEAGUE_COUNT);
  if (colleagues.length === 0) return null;
  return (
    <Section title={t('contacts.availableColleagues')}>
      {colleagues.map((colleague) => (
        <ContactRow
          key={colleague.id}
          contact={colleague}
          onPress={() => onOpenContact(colleague.id)}
        />
      ))}
    </Section>
  );
}
