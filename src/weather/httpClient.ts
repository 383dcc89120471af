import axios, { type AxiosResponse } from 'axios';
import { ZodError } from 'zod';

import { ProviderError } from '../core/weatherSources';
import { SECOND_MS } from '../domain/time';

export interface ConnectionOptions {
  baseUrl?: string;
  timeoutMs?: number;
}

interface HttpClientOptions extends ConnectionOptions {
  baseUrl: string;
  /** Redacted from every error message. */
  secret?: string;
}

type QueryParams = Record<string, string | number | undefined>;

interface HttpClient {
  /** One GET attempt. Every failure, one thrown by `parseBody` included, is a ProviderError. */
  fetchResource<T>(
    path: string,
    parseBody: (text: string) => T | Promise<T>,
    params?: QueryParams,
  ): Promise<T>;
}

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
const NON_RETRYABLE_STATUSES = [400, 401, 403];
/** A gateway's error body can be a whole HTML page. */
const MAX_MESSAGE_LENGTH = 300;

/** The cause of `error` on one line; for a ZodError, the path and message of its first entry. */
export function describeError(error: unknown): string {
  const zodIssue = error instanceof ZodError ? error.issues[0] : undefined;
  if (zodIssue) return [zodIssue.path.join('.'), zodIssue.message].filter(Boolean).join(': ');
  return (error instanceof Error ? error.message : String(error)).replace(/\s+/g, ' ');
}

function parseRetryAfterMs(response: AxiosResponse): number | undefined {
  const header = String(response.headers['retry-after']);
  return /^\d+$/.test(header) ? Number(header) * SECOND_MS : undefined;
}

export function createHttpClient({
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  secret,
}: HttpClientOptions): HttpClient {
  const client = axios.create({ baseURL: baseUrl, timeout: timeoutMs, responseType: 'text' });

  function describeFailure(error: unknown, response: AxiosResponse | undefined): string {
    if (axios.isCancel(error)) return `timeout of ${timeoutMs}ms exceeded`;
    if (response && response.status !== 200) return `HTTP ${response.status} ${response.data}`;
    return describeError(error);
  }

  /** `error` is not attached as `cause`: an AxiosError holds the request URL, and so `secret`. */
  function createProviderError(path: string, error: unknown): ProviderError {
    const response = axios.isAxiosError(error) ? error.response : undefined;
    const message = `GET ${path} failed: ${describeFailure(error, response)}`;
    const redactedMessage = secret ? message.replaceAll(secret, '[redacted]') : message;
    return new ProviderError(redactedMessage.slice(0, MAX_MESSAGE_LENGTH), {
      isRetryable: !response || !NON_RETRYABLE_STATUSES.includes(response.status),
      retryAfterMs: response && parseRetryAfterMs(response),
    });
  }

  return {
    async fetchResource(path, parseBody, params) {
      try {
        // On iOS `timeout` limits only idle time, so the signal bounds the whole request.
        const signal = AbortSignal.timeout(timeoutMs);
        const response = await client.get<string>(path, { params, signal });
        return await parseBody(response.data);
      } catch (error) {
        throw createProviderError(path, error);
      }
    },
  };
}
