import type { Coordinates } from '@chamberline/contract/businesses';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { getLocationIfGranted, requestLocation } from '../device/location';
import { updateBusinessCriteria } from '../stores/search-input';
import { showToast } from '../toasts';

/** For distances computed on the device; this location is not sent anywhere. */
export function useGrantedLocation(): Coordinates | null {
  const query = useQuery({ queryKey: ['location'], queryFn: getLocationIfGranted, retry: false });
  return query.data ?? null;
}

export function useNearMe(): UseMutationResult<Coordinates | null, Error, void> {
  return useMutation({
    mutationFn: requestLocation,
    onSuccess: (near) =>
      near ? updateBusinessCriteria({ near }) : showToast(t('filters.locationDenied')),
    onError: () => showToast(t('filters.locationFailed')),
  });
}
