import { onlineManager } from '@tanstack/react-query';

/** TanStack Query follows the browser's online and visibility events, but always starts online. */
export function watchConnectivity(): void {
  onlineManager.setOnline(navigator.onLine);
}
