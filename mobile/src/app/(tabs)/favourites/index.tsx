import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactDetail } from '@/components/contacts/ContactDetail';
import { FavouriteList } from '@/components/favourites/FavouriteList';
import { TabHeader } from '@/components/layout/Headers';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { UserRound } from '@/components/ui/icons';
import { useSelection } from '@/lib/hooks/use-selection';
import { getFavouritePath } from '@/lib/paths';

export default function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const selection = useSelection(getFavouritePath);
  const { selectedId, openRecord } = selection;
  return (
    <Screen>
      <SplitView
        detail={
          selectedId && (
            <ContactDetail key={selectedId} id={selectedId} onOpenContact={openRecord} />
          )
        }
        emptyDetail={{ icon: UserRound, title: t('contacts.selectOne') }}
      >
        <TabHeader title={t('tabs.favourites')} />
        <FavouriteList selection={selection} />
      </SplitView>
    </Screen>
  );
}
