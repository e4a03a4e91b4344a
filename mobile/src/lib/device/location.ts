import type { Coordinates } from '@chamberline/contract/businesses';
import * as Location from 'expo-location';

/** Three decimals are about 100 m; the exact position never leaves this module. */
function roundCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: Number(coords.latitude.toFixed(3)), lng: Number(coords.longitude.toFixed(3)) };
}

/** Prompts for permission. Resolves to null when it is denied. */
export async function requestLocation(): Promise<Coordinates | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  return granted ? roundCoordinates(await Location.getCurrentPositionAsync()) : null;
}

/** Never prompts. */
export async function getLocationIfGranted(): Promise<Coordinates | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return null;
  return roundCoordinates(
    await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }),
  );
}
