import type { Contact } from '@chamberline/contract/contacts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommunicationActions } from '@/components/directory/CommunicationActions';
import { EmailRow, PhoneRow } from '@/components/directory/CommunicationRows';
import { RoundAction } from '@/components/directory/RoundAction';
import { DetailHeader, ListRow, Pill, PillGroup, RowGroup, Section } from '@/components/ui';
import { Clock, Landmark } from '@/components/ui/icons';
import { createExpertCard } from '@/lib/format/contact-card';
import { useChamber } from '@/lib/hooks/use-chamber';
import { useOfficeState } from '@/lib/hooks/use-office-state';
import { useOpenContactSearch } from '@/lib/hooks/use-open-contact-search';
import { AvailableColleagues } from './AvailableColleagues';
import { ContactAvatar } from './ContactAvatar';
import { OfficeStateLine } from './OfficeStateLine';
import { useFavouriteToggle } from './use-favourite-toggle';

function Topics({ topics }: { topics: string[] }): ReactNode {
  const { t } = useTranslation();
  const openContactSearch = useOpenContactSearch();
  if (topics.length === 0) return null;
  return (
    <Section title={t('contacts.topics')}>
      <PillGroup>
        {[...new Set(topics)].map((topic) => (
          <Pill
            key={topic}
            label={topic}
            aria-label={t('contacts.searchTopic', { topic })}
            onPress={() => openContactSearch({ contactText: topic })}
          />
        ))}
      </PillGroup>
    </Section>
  );
}

interface ContactProfileProps {
  contact: Contact;
  onOpenContact: (id: string) => void;
}

export function ContactProfile({ contact, onOpenContact }: ContactProfileProps): ReactNode {
  const { t } = useTranslation();
  const chamberName = useChamber().data?.name ?? '';
  const favouriteToggle = useFavouriteToggle(contact);
  const isAway = useOfficeState(contact.weeklyHours)?.isOpen === false;
  const { phone, dial, email, department, officeHours } = contact;
  return (
    <>
      <DetailHeader
        avatar={<ContactAvatar contact={contact} size={80} />}
        name={contact.name}
        subtitle={contact.role}
      >
        <OfficeStateLine weeklyHours={contact.weeklyHours} />
      </DetailHeader>
      <CommunicationActions number={contact} card={createExpertCard(contact, chamberName)}>
        <RoundAction label={t('favourites.toggle')} {...favouriteToggle} />
      </CommunicationActions>
      <RowGroup>
        {phone !== '' && <PhoneRow phone={phone} dial={dial} />}
        {email !== '' && <EmailRow email={email} />}
        {officeHours !== '' && (
          <ListRow icon={Clock} label={t('officeHours.title')} text={officeHours} />
        )}
        {department !== '' && (
          <ListRow icon={Landmark} label={t('contacts.department')} text={department} />
        )}
      </RowGroup>
      {isAway && <AvailableColleagues contactId={contact.id} onOpenContact={onOpenContact} />}
      <Topics topics={contact.topics} />
    </>
  );
}
