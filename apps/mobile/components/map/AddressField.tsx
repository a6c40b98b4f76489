import type { Point } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { PinKind } from '@/theme/pins';
import { PinPicker } from './PinPicker';

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  pin: PinKind;
  near?: Point;
}

/** A `PinPicker` tied to a form's `address` and `point`. */
export function AddressField<Values extends { address?: string; point: Point | null }, Parsed>({
  control,
  ...picker
}: Props<Values, Parsed>): ReactNode {
  const address = useController({ control, name: 'address' as Path<Values> });
  const point = useController({ control, name: 'point' as Path<Values> });

  return (
    <PinPicker
      {...picker}
      address={(address.field.value as Values['address']) ?? ''}
      point={point.field.value as Values['point']}
      onAddressChange={address.field.onChange}
      onPointChange={point.field.onChange}
      error={(address.fieldState.error ?? point.fieldState.error)?.message}
    />
  );
}
