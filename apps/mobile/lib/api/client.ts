import { onlineManager } from '@tanstack/react-query';
import { IDEMPOTENCY_HEADER, errorBodySchema, photoEndpoints } from '@wagabout/contract';
import type { Endpoint, PhotoSize, RequestOf, ResponseOf } from '@wagabout/contract';
import { attempt } from 'es-toolkit/util/attempt';
import type { Services } from '@/services/services';
import { pathOf, type AnyRequest } from './address';
import { ApiError, connectionError, noReplyError } from './api-error';

const CALL_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

interface CallOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
}

export interface ApiClient {
  call<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options?: CallOptions,
  ): Promise<ResponseOf<E>>;
  download<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
  ): Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves to the photo's key. */
  uploadPhoto(uri: string, onProgress: (fraction: number) => void): Promise<string>;
  photoSource(key: string, size: PhotoSize): { uri: string; headers: Record<string, string> };
}

interface Credentials {
  token: string;
  onRejected(): void;
  onSuspended?(): void;
}

/** Runs a transfer with a time limit. Losing the connection becomes an error fit to show. */
async function overNetwork<Result>(
  timeoutMs: number,
  transfer: (signal: AbortSignal) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw connectionError('offline');

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  cancelSignal?.addEventListener('abort', () => controller.abort());
  try {
    return await transfer(controller.signal);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw noReplyError();
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(
  { serverUrl, photos }: Pick<Services, 'serverUrl' | 'photos'>,
  credentials?: Credentials,
): ApiClient {
  const headers: Record<string, string> = credentials
    ? { Authorization: `Bearer ${credentials.token}` }
    : {};

  function fail(status: number, text: string): never {
    if (status === 401) credentials?.onRejected();
    // A proxy or a Wi-Fi portal answers with a page of its own.
    const [, body] = attempt(() => errorBodySchema.parse(JSON.parse(text)));
    if (body?.code === 'suspended') credentials?.onSuspended?.();
    throw body ? new ApiError(status, body) : connectionError('unreachable');
  }

  async function send(
    endpoint: Endpoint,
    request: AnyRequest,
    { signal, idempotencyKey }: CallOptions,
  ): Promise<Response> {
    const response = await fetch(serverUrl + pathOf(endpoint, request), {
      method: endpoint.method,
      headers: {
        ...headers,
        ...(endpoint.body && { 'Content-Type': 'application/json' }),
        ...(idempotencyKey && { [IDEMPOTENCY_HEADER]: idempotencyKey }),
      },
      body: endpoint.body && JSON.stringify(request.body),
      signal,
    });
    return response.ok ? response : fail(response.status, await response.text());
  }

  return {
    call: (endpoint, request, { signal: cancelSignal, idempotencyKey } = {}) =>
      overNetwork(
        CALL_TIMEOUT_MS,
        async (signal) => {
          const response = await send(endpoint, request, { signal, idempotencyKey });
          return endpoint.response && JSON.parse(await response.text());
        },
        cancelSignal,
      ),

    download: (endpoint, request) =>
      overNetwork(CALL_TIMEOUT_MS, async (signal) => {
        const response = await send(endpoint, request, { signal });
        return new Uint8Array(await response.arrayBuffer());
      }),

    uploadPhoto: (uri, onProgress) =>
      overNetwork(UPLOAD_TIMEOUT_MS, async (signal) => {
        const url = serverUrl + photoEndpoints.upload.path;
        const { status, body } = await photos.upload({ uri, url, headers, signal, onProgress });
        if (status !== photoEndpoints.upload.status) fail(status, body);
        return photoEndpoints.upload.response.parse(JSON.parse(body)).key;
      }),

    photoSource: (key, size) => ({
      uri: serverUrl + pathOf(photoEndpoints.get, { params: { key }, query: { size } }),
      headers,
    }),
  };
}
