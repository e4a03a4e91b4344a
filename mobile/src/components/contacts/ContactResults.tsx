import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '@/components/feedback/StateMessage';
import { CardList } from '@/components/layout/CardList';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ResultCount, SearchFallback } from '@/components/search/SearchStates';
import { ServiceDeskCard } from '@/components/search/ServiceDeskCard';
import { SearchX } from '@/components/ui/icons';
import { useContactSearch } from '@/lib/hooks/use-contacts';
import type { Selection } from '@/lib/hooks/use-selection';
import { ContactRow } from './ContactRow';

interface ContactResultsProps {
  searchText: string;
  department: string;
  selection: Selection;
  /** Called when the user opens or calls a result. */
  onUseResult: () => void;
}

export function ContactResults({
  searchText,
  department,
  selection,
  onUseResult,
}: ContactResultsProps): ReactNode {
  const { t } = useTranslation();
  const query = useContactSearch(searchText, department);
  if (!query.data) {
    return (
      <ScrollBody>
        <SearchFallback query={query} />
      </ScrollBody>
    );
  }
  const { items, total, approximate } = query.data;
  const countText = approximate
    ? t('contacts.closestMatches')
    : t('contacts.expertCount', { count: total });
  return (
    <CardList
      scrollResetKey={searchText || department}
      query={query}
      items={items}
      header={total > 0 && <ResultCount text={countText} />}
      empty={
        <StateMessage
          icon={SearchX}
          title={t('contacts.emptyTitle')}
          text={t('contacts.emptyText')}
        >
          <ServiceDeskCard />
        </StateMessage>
      }
      renderCard={(result) => (
        <ContactRow
          contact={result}
          match={result.match}
          isSelected={result.id === selection.selectedId}
          onCall={onUseResult}
          onPress={() => {
            onUseResult();
            selection.openRecord(result.id);
          }}
        />
      )}
    />
  );
}
