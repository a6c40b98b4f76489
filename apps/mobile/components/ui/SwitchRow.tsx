import { Switch } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { usePalette } from '@/theme/palette';
import { Row } from './Row';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ title, detail, value, onChange }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Row
      title={title}
      detail={detail}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: palette.brand, false: palette.muted }}
          thumbColor={palette.onScrim}
        />
      }
    />
  );
}
