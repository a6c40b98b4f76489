import { ServicesContext, type Services } from '@/services/services';
import { useProvided } from './use-provided';

export function useServices(): Services {
  return useProvided(ServicesContext);
}
