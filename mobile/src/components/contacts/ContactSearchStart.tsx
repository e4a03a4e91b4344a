import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/feedback/QueryView';
import { LoadMoreButton } from '@/components/layout/CardList';
import { ServiceDeskCard } from '@/components/search/ServiceDeskCard';
import { Pill, PillGroup, Section, TileGrid } from '@/components/ui';
import { History } from '@/components/ui/icons';
import { useDepartments } from '@/lib/hooks/use-contacts';
import { clearRecentSearches, recentSearches } from '@/lib/stores/recent-searches';
import { setContactText } from '@/lib/stores/search-input';
import { DepartmentTile } from './DepartmentTile';

function RecentSearches(): ReactNode {
  const { t } = useTranslation();
  const searches = recentSearches.useEntries();
  if (searches.length === 0) return null;
  const clearAction = {
    label: t('search.clear'),
    accessibleName: t('search.clearRecent'),
    onPress: clearRecentSearches,
  };
  return (
    <Section title={t('search.recent')} action={clearAction}>
      <PillGroup>
        {searches.map(({ id, text }) => (
          <Pill key={id} icon={History} label={text} onPress={() => setContactText(text)} />
        ))}
      </PillGroup>
    </Section>
  );
}

export function ContactSearchStart(): ReactNode {
  const { t } = useTranslation();
  const departments = useDepartments();
  return (
    <>
      <RecentSearches />
      <QueryView query={departments}>
        {({ items }) =>
          items.length > 0 && (
            <Section title={t('contacts.departments')}>
              <TileGrid>
                {items.map((department) => (
                  <DepartmentTile key={department.name} department={department} />
                ))}
              </TileGrid>
              <LoadMoreButton query={departments} />
            </Section>
          )
        }
      </QueryView>
      <ServiceDeskCard />
    </>
  );
}
