import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { clearSession, getSession, saveSession, type Session } from '../stores/session';
import { addBearerToken, sendRequest } from './http-client';
import { refreshTokens } from './oidc';
import { getErrorStatus, hasErrorCode, RequestError } from './request-error';

const pendingRefreshes = new Map<Session, Promise<void>>();

function requireSession(userId: string): Session {
  const session = getSession();
  if (session?.userId !== userId) throw new RequestError('signed_out', 401);
  return session;
}

async function refreshSession(session: Session): Promise<void> {
  try {
    const tokens = await refreshTokens(session.refreshToken);
    if (getSession() === session) await saveSession({ ...session, ...tokens });
  } catch (error) {
    // Only a refused refresh token ends the session; an outage never does.
    if (!hasErrorCode(error, 'invalid_grant')) throw error;
    if (getSession() === session) await clearSession({ hasExpired: true });
  } finally {
    pendingRefreshes.delete(session);
  }
}

/** Parallel 401s share one refresh, and a 401 for a replaced token needs none. */
async function refreshSessionOnce(session: Session): Promise<void> {
  if (getSession() !== session) return;
  if (!pendingRefreshes.has(session)) pendingRefreshes.set(session, refreshSession(session));
  await pendingRefreshes.get(session);
}

/** Rejects with `signed_out` unless `userId` is signed in, so nothing is sent as another member. */
export async function sendMemberRequest<Reply>(
  userId: string,
  replySchema: z.ZodType<Reply>,
  config: AxiosRequestConfig,
): Promise<Reply> {
  const session = requireSession(userId);
  try {
    return await sendRequest(replySchema, addBearerToken(config, session.accessToken));
  } catch (error) {
    if (getErrorStatus(error) !== 401) throw error;
    await refreshSessionOnce(session);
    return sendRequest(replySchema, addBearerToken(config, requireSession(userId).accessToken));
  }
}
