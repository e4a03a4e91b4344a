import type { BusinessResult, Coordinates } from '@chamberline/contract/businesses';
import { computeDistanceKm } from '@chamberline/contract/distance';
import type { ReactNode } from 'react';
import { CallButton } from '@/components/directory/CallButton';
import { getTradeSymbol } from '@/components/directory/subject-symbols';
import { IconDisc, IconLine, RowCard, Text, useRowAvatarSize } from '@/components/ui';
import { MapPin } from '@/components/ui/icons';
import { formatDistance } from '@/lib/format/quantities';
import type { Selection } from '@/lib/hooks/use-selection';

function getDistanceKm(
  { distanceKm, lat, lng }: BusinessResult,
  location: Coordinates | null,
): number | null {
  if (distanceKm !== null || !location || lat === null || lng === null) return distanceKm;
  return computeDistanceKm(location, { lat, lng });
}

interface BusinessRowProps {
  business: BusinessResult;
  location: Coordinates | null;
  selection: Selection;
}

export function BusinessRow({ business, location, selection }: BusinessRowProps): ReactNode {
  const { id, name, trades, town } = business;
  const distanceKm = getDistanceKm(business, location);
  return (
    <RowCard
      leading={<IconDisc {...getTradeSymbol(trades[0])} size={useRowAvatarSize()} />}
      actions={<CallButton callee={business} />}
      isSelected={id === selection.selectedId}
      onPress={() => selection.openRecord(id)}
    >
      <Text variant="rowTitle">{name}</Text>
      {trades.length > 0 && <Text numberOfLines={2}>{trades.join(', ')}</Text>}
      <IconLine icon={MapPin}>
        {distanceKm === null ? town : `${town} · ${formatDistance(distanceKm)}`}
      </IconLine>
    </RowCard>
  );
}
