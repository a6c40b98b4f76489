import type { ReactNode } from 'react';
import { IconDisc } from '@/components/ui/IconDisc';
import { radius } from '@/theme/tokens';
import { Photo } from './Photo';

interface Props {
  photoKey: string | null | undefined;
  size?: number;
}

/** An owner is pictured by their dog, or by a plain figure when they show none. */
export function Avatar({ photoKey, size = 44 }: Props): ReactNode {
  if (!photoKey) return <IconDisc icon="person" size={size} />;
  return (
    <Photo photoKey={photoKey} style={{ width: size, height: size, borderRadius: radius.round }} />
  );
}
