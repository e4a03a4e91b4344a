import { type Href, router } from 'expo-router';

/** A screen opened by a deep link may have nothing below it. */
export function goBack(fallbackPath: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}
