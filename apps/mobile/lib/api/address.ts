import type { Endpoint } from '@wagabout/contract';

export interface AnyRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** The endpoint's path with its params filled in and its query added. */
export function pathOf(endpoint: Endpoint, { params, query }: AnyRequest): string {
  let path = endpoint.path;
  for (const [name, value] of Object.entries(params ?? {})) {
    path = path.replace(`:${name}`, encodeURIComponent(String(value)));
  }
  const search = new URLSearchParams(
    Object.entries(query ?? {})
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, String(value)]),
  ).toString();
  return search ? `${path}?${search}` : path;
}
