import type { QueryKey } from '@tanstack/react-query';
import type { Endpoint, RequestOf } from '@wagabout/contract';

/** Every read is cached under its endpoint and request. With no request, it matches them all. */
export function keyOf<E extends Endpoint>(endpoint: E, request?: RequestOf<E>): QueryKey {
  return request ? [endpoint.path, request] : [endpoint.path];
}
