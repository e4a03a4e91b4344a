import { z } from 'zod';
import { DELIVERY_TIMEOUT_MS } from '../jobs/job-queue';
import type { Settings } from '../settings';
import type { Push, PushSender } from './push-sender';

const DEFAULT_PUSH_PATH = '/api/push';
const PLATFORM_CODES = { ios: 1, android: 2 };

// Gorush passes on APNs' reason or FCM's message as text. DeviceTokenNotForTopic and "SenderId
// mismatch" are absent on purpose: they mean a misconfigured gateway, and the token is fine.
const INVALID_TOKEN_ERROR =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|entity was not found|not a valid FCM/i;

const gorushReplySchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string() })),
});

function createNotification(push: Push, iosBundleId: string | undefined): object {
  return {
    tokens: [push.token],
    platform: PLATFORM_CODES[push.platform],
    title: push.title,
    message: push.body,
    priority: 'high',
    sound: 'default',
    // expo-notifications passes the value of `body` on as `request.content.data`.
    data: { body: push.target },
    // On Android, `topic` would broadcast to an FCM topic.
    ...(push.platform === 'ios' && { topic: iosBundleId }),
  };
}

/** fetch rejects a URL with credentials, so they move to a header. */
function parseGatewayUrl(gatewayUrl: string): { url: string; headers: Headers } {
  const { origin, pathname, search, username, password } = new URL(gatewayUrl);
  const headers = new Headers({ 'content-type': 'application/json' });
  if (username) {
    const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`));
    headers.set('authorization', `Basic ${credentials.toString('base64')}`);
  }
  return { url: `${origin}${pathname === '/' ? DEFAULT_PUSH_PATH : pathname}${search}`, headers };
}

/** Gorush answers 200 even when the delivery failed. */
function parseOutcome(replyBody: unknown, push: Push): 'delivered' | 'invalid_token' {
  const { counts, logs } = gorushReplySchema.parse(replyBody);
  if (counts === 0) throw new Error(`The push gateway has platform ${push.platform} disabled`);
  const failure = logs.find(({ type }) => type === 'failed-push');
  if (!failure) return 'delivered';
  if (INVALID_TOKEN_ERROR.test(failure.error)) return 'invalid_token';

  // The error is logged, and a network error quotes the APNs URL, which ends in the token.
  const reason = failure.error.replaceAll(push.token, '[token]');
  throw new Error(`Push delivery failed: ${reason}`);
}

export function createGorushSender(
  settings: Pick<Settings, 'PUSH_GATEWAY_URL' | 'PUSH_IOS_BUNDLE_ID'>,
  timeoutMs = DELIVERY_TIMEOUT_MS,
): PushSender | null {
  const { PUSH_GATEWAY_URL, PUSH_IOS_BUNDLE_ID } = settings;
  if (!PUSH_GATEWAY_URL) return null;
  const { url, headers } = parseGatewayUrl(PUSH_GATEWAY_URL);
  return {
    async sendPush(push) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify({ notifications: [createNotification(push, PUSH_IOS_BUNDLE_ID)] }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const replyText = await response.text();
      if (!response.ok) throw new Error(`The push gateway answered with status ${response.status}`);
      return parseOutcome(JSON.parse(replyText), push);
    },
  };
}
