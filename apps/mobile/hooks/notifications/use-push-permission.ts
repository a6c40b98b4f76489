import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/hooks/app/use-services';
import type { Permission } from '@/services/permission';

interface PushPermission {
  /** Undefined until the system has answered. */
  permission: Permission | undefined;
  ask(): Promise<void>;
}

/** A query, so that it is read again when the owner comes back from Settings. */
export function usePushPermission(): PushPermission {
  const { push } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function ask(): Promise<void> {
    await push.register();
    await refetch();
  }

  return { permission, ask };
}
