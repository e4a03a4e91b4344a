import { type BusinessResultList, getMissingCriteria } from '@chamberline/contract/businesses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/feedback/Callout';
import { CardList } from '@/components/layout/CardList';
import { ResultCount, SearchFallback, SearchOffline } from '@/components/search/SearchStates';
import { Column } from '@/components/ui';
import { useBusinessSearch } from '@/lib/hooks/use-businesses';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useGrantedLocation } from '@/lib/hooks/use-location';
import { useDebouncedSearchText } from '@/lib/hooks/use-search-text';
import type { Selection } from '@/lib/hooks/use-selection';
import { useSearchInput } from '@/lib/stores/search-input';
import { space } from '@/theme';
import { BusinessFields } from './BusinessFields';
import { BusinessRow } from './BusinessRow';
import { BusinessSearchStart } from './BusinessSearchStart';
import { FilterBar } from './FilterBar';
import { NoBusinesses } from './NoBusinesses';

function ResultSummary({
  results: { corrections, total },
}: {
  results: BusinessResultList;
}): ReactNode {
  const { t } = useTranslation();
  const text = [corrections.trade, corrections.place].filter(Boolean).join(', ');
  return (
    <>
      {text !== '' && <Callout text={t('businesses.corrected', { text })} />}
      {total > 0 && <ResultCount text={t('businesses.firmCount', { count: total })} />}
    </>
  );
}

/** The controls scroll with the results, because they would fill a small screen. */
export function BusinessSearch({ selection }: { selection: Selection }): ReactNode {
  const isOnline = useIsOnline();
  const location = useGrantedLocation();
  const input = useSearchInput((state) => state.businessCriteria);
  const criteria = {
    ...input,
    trade: useDebouncedSearchText(input.trade),
    place: useDebouncedSearchText(input.place),
  };
  const query = useBusinessSearch(criteria);
  const results = isOnline ? query.data : undefined;

  function renderEmptyState(): ReactNode {
    if (!isOnline) return <SearchOffline />;
    const missingFields = getMissingCriteria(criteria);
    if (missingFields.length > 0) return <BusinessSearchStart missingFields={missingFields} />;
    if (!results) return <SearchFallback query={query} />;
    return <NoBusinesses widerDistrict={criteria.trade ? results.placeDistricts[0] : undefined} />;
  }

  return (
    <CardList
      query={query}
      items={results?.items ?? []}
      header={
        <>
          <Column gap="xs" style={{ paddingTop: space.md }}>
            <BusinessFields searchTexts={criteria} />
            <FilterBar results={results} />
          </Column>
          {results && <ResultSummary results={results} />}
        </>
      }
      empty={renderEmptyState()}
      renderCard={(business) => (
        <BusinessRow business={business} location={location} selection={selection} />
      )}
    />
  );
}
