import {
  getOfficeState,
  type OfficeState,
  type WeeklyHours,
} from '@chamberline/contract/office-hours';
import { useChamber } from './use-chamber';
import { useCurrentMinute } from './use-current-minute';

export function useOfficeState(weeklyHours: WeeklyHours | null): OfficeState | null {
  const timeZone = useChamber().data?.timeZone;
  const currentMinute = useCurrentMinute();
  return timeZone ? getOfficeState(weeklyHours, new Date(currentMinute), timeZone) : null;
}
