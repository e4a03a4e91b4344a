import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessDetail } from '@/components/businesses/BusinessDetail';
import { BusinessSearch } from '@/components/businesses/BusinessSearch';
import { ContactDetail } from '@/components/contacts/ContactDetail';
import { ContactSearch } from '@/components/contacts/ContactSearch';
import { columnStyles } from '@/components/layout/column-styles';
import { TabHeader } from '@/components/layout/Headers';
import { SplitView } from '@/components/layout/SplitView';
import { Column, SegmentedControl } from '@/components/ui';
import { Building2, UserRound } from '@/components/ui/icons';
import { useSelection } from '@/lib/hooks/use-selection';
import { getBusinessPath, getContactPath } from '@/lib/paths';
import { type SearchMode, useSearchInput } from '@/lib/stores/search-input';

const SEARCH_MODES: SearchMode[] = ['contacts', 'businesses'];

export function SearchPanes(): ReactNode {
  const { t } = useTranslation();
  const mode = useSearchInput((input) => input.mode);
  const contactSelection = useSelection(getContactPath);
  const businessSelection = useSelection(getBusinessPath);
  const { selectedId: contactId, openRecord: openContact } = contactSelection;
  const { selectedId: businessId } = businessSelection;

  const { icon, search, detail } = {
    contacts: {
      icon: UserRound,
      search: <ContactSearch selection={contactSelection} />,
      detail: contactId && (
        <ContactDetail key={contactId} id={contactId} onOpenContact={openContact} />
      ),
    },
    businesses: {
      icon: Building2,
      search: <BusinessSearch selection={businessSelection} />,
      detail: businessId && <BusinessDetail key={businessId} id={businessId} />,
    },
  }[mode];

  return (
    <SplitView detail={detail} emptyDetail={{ icon, title: t(`${mode}.selectOne`) }}>
      <TabHeader title={t('tabs.search')} />
      <Column style={columnStyles.column}>
        <SegmentedControl
          segments={SEARCH_MODES.map((value) => ({ value, label: t(`search.${value}`) }))}
          value={mode}
          onChange={(value) => useSearchInput.setState({ mode: value })}
        />
      </Column>
      {search}
    </SplitView>
  );
}
