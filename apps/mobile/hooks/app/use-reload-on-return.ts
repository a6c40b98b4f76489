import { useIsFocused } from '@react-navigation/native';
import type { Endpoint } from '@wagabout/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useRefresh } from '@/hooks/server/use-write';

/** A tab stays mounted, so by itself it would never show what other owners did meanwhile. */
export function useReloadOnReturn(reads: Endpoint[]): void {
  const refresh = useRefresh();
  const isFocused = useIsFocused();
  const hasLeft = useRef(false);
  const reload = useEffectEvent(() => refresh(reads));

  useEffect(() => {
    if (!isFocused) hasLeft.current = true;
    else if (hasLeft.current) reload();
  }, [isFocused]);
}
