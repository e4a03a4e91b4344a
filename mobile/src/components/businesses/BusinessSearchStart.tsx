import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTradeSymbol } from '@/components/directory/subject-symbols';
import { Callout } from '@/components/feedback/Callout';
import { QueryView } from '@/components/feedback/QueryView';
import { PillGroup, Section, Text, Tile, TileGrid } from '@/components/ui';
import type { BusinessTextField } from '@/lib/api/businesses';
import { useSuggestions } from '@/lib/hooks/use-businesses';
import { updateBusinessCriteria } from '@/lib/stores/search-input';
import { SuggestionPills } from './SuggestionPills';

const TRADE_TILE_COUNT = 12;

function CommonTrades(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useSuggestions('trade', '')}>
      {({ items }) => (
        <Section title={t('businesses.commonTrades')}>
          {items.length === 0 && <Text color="muted">{t('businesses.emptyDirectory')}</Text>}
          <TileGrid>
            {items.slice(0, TRADE_TILE_COUNT).map(({ name, count }) => (
              <Tile
                key={name}
                {...getTradeSymbol(name)}
                title={name}
                caption={t('businesses.firmCount', { count })}
                onPress={() => updateBusinessCriteria({ trade: name })}
              />
            ))}
          </TileGrid>
        </Section>
      )}
    </QueryView>
  );
}

/** Says what the search still needs, and offers values for it. */
export function BusinessSearchStart({
  missingFields,
}: {
  missingFields: BusinessTextField[];
}): ReactNode {
  const { t } = useTranslation();
  if (missingFields.includes('trade')) {
    return (
      <>
        {!missingFields.includes('place') && <Callout text={t('businesses.addTrade')} />}
        <CommonTrades />
      </>
    );
  }
  return (
    <>
      <Callout text={t('businesses.addPlace')} />
      <Section title={t('businesses.commonPlaces')}>
        <PillGroup>
          <SuggestionPills field="place" text="" />
        </PillGroup>
      </Section>
    </>
  );
}
