import { useFrame } from '@/hooks/server/use-frame';
import { useRefresh } from '@/hooks/server/use-write';
import { WAG_READS } from '@/lib/cache/outdated-reads';

/** Marks a dog's cards as soon as it wags. */
export function useLiveWags(): void {
  const refresh = useRefresh();
  useFrame('wag.mutual', () => refresh(WAG_READS));
  useFrame('notification.new', ({ kind }) => {
    if (kind === 'wag') refresh(WAG_READS);
  });
}
