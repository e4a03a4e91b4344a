import { z } from 'zod';
import { create } from 'zustand';
import { deleteSecret, readSecret, writeSecret } from '../device/secret-storage';
import { parseValue, serialiseValue } from './stored-value';

const SESSION_KEY = 'chamberline.session';
const SESSION_FORMAT = {
  version: 1,
  schema: z.object({ userId: z.string(), accessToken: z.string(), refreshToken: z.string() }),
};
export type Session = z.infer<typeof SESSION_FORMAT.schema>;

interface SessionState {
  session: Session | null;
  /** True from a refused refresh until the next sign-in. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function useUserId(): string | null {
  return useSessionStore((state) => state.session?.userId ?? null);
}

export async function loadSession(): Promise<void> {
  const session = parseValue(SESSION_FORMAT, await readSecret(SESSION_KEY));
  useSessionStore.setState({ session, hasExpired: false });
}

export async function saveSession(session: Session): Promise<void> {
  // Stored before it is used: the first use of a refresh token retires its predecessor.
  await writeSecret(SESSION_KEY, serialiseValue(SESSION_FORMAT, session));
  useSessionStore.setState({ session, hasExpired: false });
}

export async function clearSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
  await deleteSecret(SESSION_KEY);
  useSessionStore.setState({ session: null, hasExpired });
}
