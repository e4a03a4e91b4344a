import { errorReplySchema } from '@chamberline/contract/errors';
import { isAxiosError } from 'axios';
import { z } from 'zod';

const oauthErrorSchema = z.object({ error: z.string() });

export class RequestError extends Error {
  /** `code` is the server's error code, or `timeout`, `network` or `unexpected_reply`. */
  constructor(
    readonly code: string,
    readonly status: number | null = null,
  ) {
    super(`Request failed with code ${code} and status ${status}`);
  }
}

export function convertToRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) return new RequestError('unexpected_reply');
  if (!error.response) return new RequestError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  const { data, status } = error.response;
  const code =
    errorReplySchema.safeParse(data).data?.error.code ??
    oauthErrorSchema.safeParse(data).data?.error ??
    'unexpected_reply';
  return new RequestError(code, status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.code === code;
}

export function getErrorStatus(error: unknown): number | null {
  return error instanceof RequestError ? error.status : null;
}

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** The server rejected the request itself, so repeating it would not help. */
export function isPermanentError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== null && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
