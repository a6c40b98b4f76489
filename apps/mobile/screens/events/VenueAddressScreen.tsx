import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressField } from '@/components/map/AddressField';
import { RowCard } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { TextField } from '@/components/ui/forms/TextField';
import { useVenueAddressEditor } from '@/hooks/events/use-venue-address-editor';
import type { ScreenProps } from '@/lib/routes';

export function VenueAddressScreen({ route }: ScreenProps<'VenueAddress'>): ReactNode {
  const { t } = useTranslation();
  const editor = useVenueAddressEditor(route.params.venue);
  const { control } = editor.form;

  return (
    <EditorScreen title={t('events.venue.address')} editor={editor}>
      <AddressField control={control} pin="event" />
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
