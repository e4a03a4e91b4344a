import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedDataBanner } from '@/components/feedback/Callout';
import { QueryView } from '@/components/feedback/QueryView';
import { StateMessage } from '@/components/feedback/StateMessage';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ServiceDeskCard } from '@/components/search/ServiceDeskCard';
import { Button } from '@/components/ui';
import { SearchX } from '@/components/ui/icons';
import { removeFavouriteWithUndo } from '@/lib/actions/favourite-actions';
import { hasErrorCode } from '@/lib/api/request-error';
import { useContact } from '@/lib/hooks/use-contacts';
import { useFavourite } from '@/lib/stores/favourites';
import { ContactProfile } from './ContactProfile';

interface ContactDetailProps {
  id: string;
  onOpenContact: (id: string) => void;
}

export function ContactDetail({ id, onOpenContact }: ContactDetailProps): ReactNode {
  const { t } = useTranslation();
  const query = useContact(id);
  const favourite = useFavourite(id);

  if (hasErrorCode(query.error, 'not_found') || favourite?.isListed === false) {
    return (
      <ScrollBody>
        <StateMessage
          icon={SearchX}
          title={t('favourites.noLongerListed')}
          text={t('contacts.unlistedText')}
        >
          <ServiceDeskCard />
          {favourite && (
            <Button
              variant="outline"
              label={t('favourites.remove')}
              onPress={() => removeFavouriteWithUndo(favourite)}
            />
          )}
        </StateMessage>
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <QueryView query={{ ...query, data: query.data ?? favourite?.snapshot }}>
        {(contact) => (
          <>
            <CachedDataBanner hasRefreshFailed={query.isError} />
            <ContactProfile contact={contact} onOpenContact={onOpenContact} />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}
