import { useFrame } from '@/hooks/server/use-frame';
import { useRefresh } from '@/hooks/server/use-write';
import { DOG_PROFILE_READS } from './dog-reads';

/** Marks a dog's cards as soon as it wags. */
export function useWagUpdates(): void {
  const refresh = useRefresh();
  useFrame('wag.mutual', () => refresh(DOG_PROFILE_READS));
  useFrame('notification.new', ({ kind }) => {
    if (kind === 'wag') refresh(DOG_PROFILE_READS);
  });
}
