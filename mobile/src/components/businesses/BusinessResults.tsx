import type { BusinessCriteria, BusinessResultList } from '@chamberline/contract/businesses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/feedback/Callout';
import { StateMessage } from '@/components/feedback/StateMessage';
import { CardList } from '@/components/layout/CardList';
import { ResultCount, SearchFallback } from '@/components/search/SearchStates';
import { Button } from '@/components/ui';
import { SearchX } from '@/components/ui/icons';
import { useGrantedLocation } from '@/lib/hooks/use-location';
import type { Selection } from '@/lib/hooks/use-selection';
import type { PagedQuery } from '@/lib/query/paged-query';
import { updateBusinessCriteria } from '@/lib/stores/search-input';
import { BusinessRow } from './BusinessRow';
import { useActiveFilters } from './use-active-filters';

function NoBusinesses({ widerDistrict }: { widerDistrict: string | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={SearchX}
      title={t('businesses.emptyTitle')}
      text={t('businesses.emptyText')}
    >
      {useActiveFilters().map(({ name, label, onRemove }) => (
        <Button
          key={name}
          variant="outline"
          label={t('search.removeFilter', { name: label })}
          onPress={onRemove}
        />
      ))}
      {widerDistrict !== undefined && (
        <Button
          variant="outline"
          label={t('businesses.widen', { district: widerDistrict })}
          onPress={() => updateBusinessCriteria({ place: '', district: widerDistrict })}
        />
      )}
    </StateMessage>
  );
}

interface BusinessResultsProps {
  criteria: BusinessCriteria;
  query: PagedQuery<BusinessResultList>;
  selection: Selection;
}

export function BusinessResults({ criteria, query, selection }: BusinessResultsProps): ReactNode {
  const { t } = useTranslation();
  const location = useGrantedLocation();
  if (!query.data) return <SearchFallback query={query} />;
  const { items, total, corrections, placeDistricts } = query.data;
  const correctedText = [corrections.trade, corrections.place].filter(Boolean).join(', ');
  return (
    <CardList
      scrollResetKey={JSON.stringify(criteria)}
      query={query}
      items={items}
      header={
        <>
          {correctedText !== '' && (
            <Callout text={t('businesses.corrected', { text: correctedText })} />
          )}
          {total > 0 && <ResultCount text={t('businesses.firmCount', { count: total })} />}
        </>
      }
      empty={<NoBusinesses widerDistrict={criteria.trade ? placeDistricts[0] : undefined} />}
      renderCard={(business) => (
        <BusinessRow business={business} location={location} selection={selection} />
      )}
    />
  );
}
