import { initialiseI18n } from '@/locales/i18n';
import { loadFonts } from '@/theme/fonts';
import { type AppServices, setAppServices } from './app-services';
import { watchConnectivity } from './device/connectivity';
import { restoreQueryCache } from './query/query-persistence';
import { restoreSession } from './session/session-lifecycle';
import { favourites } from './stores/favourites';
import { outbox } from './stores/outbox';
import { receipts } from './stores/receipts';
import { recentSearches } from './stores/recent-searches';
import { recordSheets } from './stores/record-sheets';

/** Loads all that the first screen needs from the device. It never waits for the network. */
export async function startApp(services: AppServices): Promise<void> {
  setAppServices(services);
  watchConnectivity();
  await initialiseI18n();
  await Promise.all([
    loadFonts(),
    restoreQueryCache().then(restoreSession),
    ...[favourites, recentSearches, receipts, recordSheets, outbox].map((store) =>
      store.loadEntries(),
    ),
  ]);
}
