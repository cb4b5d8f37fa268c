import axios, { type AxiosRequestConfig } from 'axios';
import * as z from 'zod/mini';

import { ServiceError } from './serviceError';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ClientOptions {
  /** The provider's origin, without the path of an endpoint. */
  baseUrl: string;
  userAgent?: string;
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  /** Returns the body if the status is 200 and the body matches `schema`; otherwise throws. */
  parseBody<Body>(schema: z.ZodMiniType<Body>): Body;
  /** Tests the body whatever the status is. */
  matchesBody(schema: z.ZodMiniType): boolean;
}

/** Resolves for every HTTP status, and rejects when no complete response arrives. */
export type SendRequest = (
  request: AxiosRequestConfig & { signal: AbortSignal | undefined },
) => Promise<HttpResponse>;

export function createHttpClient(
  providerName: string,
  { baseUrl, userAgent = 'Pinyon', timeoutMs = REQUEST_TIMEOUT_MS }: ClientOptions,
): SendRequest {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    headers: { 'User-Agent': userAgent },
    validateStatus: null,
  });

  return async (request) => {
    const { status, data } = await client.request<unknown>(request).catch((error: unknown) => {
      const code = axios.isAxiosError(error) ? error.code : undefined;
      throw new ServiceError(`${providerName} request failed with code ${code ?? 'unknown'}`);
    });
    return {
      status,
      matchesBody: (schema) => z.safeParse(schema, data).success,
      parseBody(schema) {
        if (status !== 200) throw new ServiceError(`${providerName} responded with HTTP ${status}`);
        const result = z.safeParse(schema, data);
        if (result.success) return result.data;
        const path = ['body', ...(result.error.issues[0]?.path ?? [])].join('.');
        throw new ServiceError(`${providerName} response is invalid at ${path}`);
      },
    };
  };
}
