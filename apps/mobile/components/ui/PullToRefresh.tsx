import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePress, type PressHandler } from '@/hooks/app/use-press';

interface Props extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: PressHandler;
}

/** On Android a ScrollView hands itself to its refresh control as a child, so the rest pass on. */
export function PullToRefresh({ onRefresh, ...rest }: Props): ReactNode {
  const pull = usePress(onRefresh);
  return <RefreshControl {...rest} refreshing={pull.isBusy} onRefresh={pull.press} />;
}
