import type { Contact, ContactMatch } from '@chamberline/contract/contacts';
import type { ReactNode } from 'react';
import { CallButton } from '@/components/directory/CallButton';
import { IconButton, IconLine, RowCard, Text, useRowAvatarSize } from '@/components/ui';
import { Phone, Search } from '@/components/ui/icons';
import { ContactAvatar } from './ContactAvatar';
import { HighlightedText } from './HighlightedText';
import { OfficeStateLine } from './OfficeStateLine';
import { useFavouriteToggle } from './use-favourite-toggle';

interface ContactRowProps {
  contact: Contact;
  onPress: () => void;
  onCall?: () => void;
  match?: ContactMatch | null;
  isSelected?: boolean;
  showsPhone?: boolean;
}

export function ContactRow({
  contact,
  onCall,
  match,
  showsPhone,
  ...cardProps
}: ContactRowProps): ReactNode {
  const favouriteToggle = useFavouriteToggle(contact);
  const avatar = <ContactAvatar contact={contact} size={useRowAvatarSize()} />;
  const actions = (
    <>
      <CallButton callee={contact} onCall={onCall} />
      <IconButton {...favouriteToggle} />
    </>
  );

  function renderField(field: 'name' | 'role' | 'department'): ReactNode {
    return match?.field === field ? <HighlightedText match={match} /> : contact[field];
  }

  return (
    <RowCard leading={avatar} actions={actions} {...cardProps}>
      <Text variant="rowTitle">{renderField('name')}</Text>
      {contact.role !== '' && <Text>{renderField('role')}</Text>}
      {contact.department !== '' && (
        <Text variant="caption" color="muted">
          {renderField('department')}
        </Text>
      )}
      {(match?.field === 'topic' || match?.field === 'keyword') && (
        <IconLine icon={Search}>
          <HighlightedText match={match} />
        </IconLine>
      )}
      {showsPhone && contact.phone !== '' && <IconLine icon={Phone}>{contact.phone}</IconLine>}
      <OfficeStateLine weeklyHours={contact.weeklyHours} />
    </RowCard>
  );
}
