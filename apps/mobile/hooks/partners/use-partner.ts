import { partnerEndpoints, type Partner } from '@wagabout/contract';
import { useRead, type Read } from '@/hooks/server/use-read';

export function usePartner(id: string): Read<Partner> {
  return useRead(partnerEndpoints.get, { params: { id } }, { keepOffline: true });
}
