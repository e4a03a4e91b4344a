import { openURL } from 'expo-linking';

// canOpenURL is not consulted: Android answers false for schemes that it can open.
function tryOpenUrl(url: string): Promise<boolean> {
  // The iOS simulator resolves to false for tel:, and a browser resolves to undefined.
  return openURL(url).then(
    (isOpened: boolean) => isOpened !== false,
    () => false,
  );
}

/** Resolves to false when the device cannot call or the user cancels the system prompt. */
export function openDialler(dial: string): Promise<boolean> {
  return tryOpenUrl(`tel:${dial}`);
}

/** Resolves to false when the device has no mail app. */
export function openMailComposer(email: string): Promise<boolean> {
  return tryOpenUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);
}
