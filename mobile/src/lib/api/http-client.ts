import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { getAppServices } from '../app-services';
import { convertToRequestError } from './request-error';

const REQUEST_TIMEOUT_MS = 15_000;
const MIN_TRANSFER_BYTES_PER_MS = 50;

export const emptyReplySchema = z.unknown().transform((): void => undefined);
export const bytesReplySchema = z.custom<ArrayBuffer>().transform((data) => new Uint8Array(data));

/** Adds the time that `sizeBytes` need on a slow mobile link to the usual timeout. */
export function getTransferTimeout(sizeBytes: number): number {
  return REQUEST_TIMEOUT_MS + Math.round(sizeBytes / MIN_TRANSFER_BYTES_PER_MS);
}

/** Rejects with a RequestError, also when the reply does not match `replySchema`. */
export async function sendRequest<Reply>(
  replySchema: z.ZodType<Reply>,
  config: AxiosRequestConfig,
): Promise<Reply> {
  try {
    const response = await axios.request({
      baseURL: getAppServices().apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      ...config,
    });
    return replySchema.parse(response.data);
  } catch (error) {
    throw convertToRequestError(error);
  }
}

export function addBearerToken(config: AxiosRequestConfig, token: string): AxiosRequestConfig {
  return { ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } };
}
