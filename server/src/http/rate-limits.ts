import type { RateLimitOptions } from '@fastify/rate-limit';
import type { Settings } from '../settings';

const WINDOW_MS = 60_000;
const STRICT_LIMIT_DIVISOR = 20;

export function getDefaultRateLimit(settings: Settings): RateLimitOptions {
  return { max: settings.RATE_LIMIT_PER_MINUTE, timeWindow: WINDOW_MS };
}

/** For open routes that send mail or cost ledger fees. */
export function getStrictRateLimit(settings: Settings): RateLimitOptions {
  const max = Math.ceil(settings.RATE_LIMIT_PER_MINUTE / STRICT_LIMIT_DIVISOR);
  return { max, timeWindow: WINDOW_MS };
}
