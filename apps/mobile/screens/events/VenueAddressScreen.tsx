import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PinPicker } from '@/components/map/PinPicker';
import { RowCard } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { TextField } from '@/components/ui/forms/TextField';
import { useVenueAddressEditor } from '@/hooks/events/use-venue-address-editor';
import type { ScreenProps } from '@/lib/routes';

export function VenueAddressScreen({ route }: ScreenProps<'VenueAddress'>): ReactNode {
  const { t } = useTranslation();
  const editor = useVenueAddressEditor(route.params.venue);
  const { control } = editor.form;
  const address = useController({ control, name: 'address' });
  const point = useController({ control, name: 'point' });

  return (
    <EditorScreen title={t('events.venue.address')} editor={editor}>
      <PinPicker
        pin="event"
        address={address.field.value}
        point={point.field.value}
        onAddressChange={address.field.onChange}
        onPointChange={point.field.onChange}
        error={(address.fieldState.error ?? point.fieldState.error)?.message}
      />
      <RowCard>
        <TextField
          control={control}
          name="venueName"
          label={t('events.venue.name')}
          placeholder={t('events.venue.namePlaceholder')}
        />
      </RowCard>
    </EditorScreen>
  );
}
