import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetchAccountForToken } from '../api/account';
import { exchangeCode, fetchDiscovery } from '../api/oidc';
import { getAppServices } from '../app-services';
import { deleteExportedFiles } from '../device/file-export';
import { promptForSignIn } from '../device/sign-in-browser';
import { clearOutbox } from '../outbox/outbox-entries';
import { getMemberKey, MEMBER_QUERY_ROOT, queryClient } from '../query/query-client';
import { drafts } from '../stores/drafts';
import { clearSession, getSession, loadSession, saveSession } from '../stores/session';
import { registerForPush, renewPushRegistration } from './push-registration';
import { queueRevocation, sendPendingRevocations } from './revocations';

const INSTALL_MARKER_KEY = 'chamberline/installed';

function removeMemberQueries(): void {
  queryClient.removeQueries({ queryKey: [MEMBER_QUERY_ROOT] });
}

export async function restoreSession(): Promise<void> {
  // The iOS keychain survives an uninstall, and AsyncStorage does not.
  if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    await clearSession({ hasExpired: false });
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
  await loadSession();
  if (!getSession()) removeMemberQueries();
}

/** Runs at each start, reconnect and return to the foreground, which retries whatever failed. */
export async function synchroniseSession(): Promise<void> {
  const session = getSession();
  await Promise.allSettled([
    sendPendingRevocations(),
    session && renewPushRegistration(session.userId),
  ]);
}

/** Resolves without a session when the user closes the sign-in page. */
export async function signIn(language: string): Promise<void> {
  const discovery = await fetchDiscovery();
  const grant = await promptForSignIn(discovery.authorization_endpoint, language);
  if (!grant) return;

  const tokens = await exchangeCode(grant);
  const account = await fetchAccountForToken(tokens.accessToken);
  const userId = account.user.id;
  removeMemberQueries();
  queryClient.setQueryData(getMemberKey(userId, 'account'), account);
  await saveSession({ userId, ...tokens });
  // synchroniseSession retries a failed registration.
  registerForPush(userId).catch(() => {});
}

export async function signOut(): Promise<void> {
  const session = getSession();
  if (!session) return;
  await queueRevocation(session.refreshToken);
  await clearSession({ hasExpired: false });
  removeMemberQueries();
  drafts.clear();
  deleteExportedFiles();
  await clearOutbox(session.userId);
  // Both need the network. The revocation is retried, and it removes the server's push token too.
  void Promise.allSettled([getAppServices().push.unregister(), sendPendingRevocations()]);
}
