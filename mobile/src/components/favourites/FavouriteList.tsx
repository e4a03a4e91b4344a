import { lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactAvatar } from '@/components/contacts/ContactAvatar';
import { ContactRow } from '@/components/contacts/ContactRow';
import { Skeleton } from '@/components/feedback/Skeleton';
import { StateMessage } from '@/components/feedback/StateMessage';
import { CardList } from '@/components/layout/CardList';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Badge, Button, IconButton, RowCard, Text, useRowAvatarSize } from '@/components/ui';
import { Search, Star, Trash2 } from '@/components/ui/icons';
import { removeFavouriteWithUndo } from '@/lib/actions/favourite-actions';
import { useOpenContactSearch } from '@/lib/hooks/use-open-contact-search';
import type { Selection } from '@/lib/hooks/use-selection';
import { type Favourite, favourites } from '@/lib/stores/favourites';
import type { SwipeToRemoveProps } from './SwipeToRemove';

// The gesture libraries are large, so a browser loads them on demand. If it is offline by then,
// the rows show without the swipe, and their star still removes them.
const SwipeToRemove = lazy(() =>
  import('./SwipeToRemove').catch(() => ({
    default: ({ children }: SwipeToRemoveProps) => children,
  })),
);

function FavouriteRow({
  favourite,
  selection,
}: {
  favourite: Favourite;
  selection: Selection;
}): ReactNode {
  const { t } = useTranslation();
  const avatarSize = useRowAvatarSize();
  const { contactId, snapshot } = favourite;
  const cardProps = {
    isSelected: contactId === selection.selectedId,
    onPress: () => selection.openRecord(contactId),
  };
  if (favourite.isListed) return <ContactRow contact={snapshot} showsPhone {...cardProps} />;

  const removeButton = (
    <IconButton
      icon={Trash2}
      tone="red"
      accessibleName={t('favourites.removeNamed', { name: snapshot.name })}
      onPress={() => removeFavouriteWithUndo(favourite)}
    />
  );
  return (
    <RowCard
      leading={<ContactAvatar contact={snapshot} size={avatarSize} />}
      actions={removeButton}
      {...cardProps}
    >
      <Text variant="rowTitle">{snapshot.name}</Text>
      <Badge tone="neutral" label={t('favourites.noLongerListed')} />
    </RowCard>
  );
}

export function FavouriteList({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation();
  const openContactSearch = useOpenContactSearch();
  return (
    <Suspense
      fallback={
        <ScrollBody>
          <Skeleton />
        </ScrollBody>
      }
    >
      <CardList
        items={favourites.useEntries()}
        keyExtractor={(favourite) => favourite.contactId}
        empty={
          <StateMessage
            icon={Star}
            title={t('favourites.emptyTitle')}
            text={t('favourites.emptyText')}
          >
            <Button
              icon={Search}
              label={t('contacts.findExpert')}
              onPress={() => openContactSearch({ shouldFocusField: true })}
            />
          </StateMessage>
        }
        renderCard={(favourite) => (
          <SwipeToRemove onRemove={() => removeFavouriteWithUndo(favourite)}>
            <FavouriteRow favourite={favourite} selection={selection} />
          </SwipeToRemove>
        )}
      />
    </Suspense>
  );
}
