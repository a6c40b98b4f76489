import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { IconName } from '@/theme/icons';
import { usePalette, type ColorName } from '@/theme/palette';

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = 22 }: Props): ReactNode {
  return <Ionicons name={name} color={usePalette()[color]} size={size} aria-hidden />;
}
