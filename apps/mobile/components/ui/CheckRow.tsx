import type { ReactNode } from 'react';
import type { PressHandler } from '@/hooks/app/use-press';
import { Icon } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';

export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const name = checked ? 'checkmark-circle' : 'ellipse-outline';
  return <Icon name={name} color={checked ? 'brand' : 'muted'} size={28} />;
}

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  checked: boolean;
  onPress: PressHandler;
}

/** One of several that can be chosen together. */
export function CheckRow({ checked, onPress, ...row }: Props): ReactNode {
  return (
    <Tappable role="checkbox" aria-checked={checked} onPress={onPress}>
      <Row {...row} trailing={<CheckMark checked={checked} />} />
    </Tappable>
  );
}
