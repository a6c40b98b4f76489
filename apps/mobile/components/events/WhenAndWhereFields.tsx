import { toInstant, toWallClock } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { FieldError, FieldHint } from '@/components/ui/forms/Field';
import { WallClockField } from '@/components/ui/forms/WallClockField';
import { Row } from '@/components/ui/Row';
import { useStack } from '@/hooks/app/use-stack';
import type { EventEditor } from '@/hooks/events/use-event-editor';
import { venueTitle } from '@/lib/events/event-facts';
import { foreignZoneName } from '@/lib/events/event-time';

export function WhenAndWhereFields({ editor }: { editor: EventEditor }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const { timeZone } = editor;
  const { control } = editor.form;
  const venue = useController({ control, name: 'venue' });
  const [now] = useState(() => new Date());
  const start = useWatch({ control, name: 'start' });
  const zone = foreignZoneName(toInstant(start, timeZone) ?? now, timeZone);

  return (
    <RowCard>
      <WallClockField
        control={control}
        name="start"
        label={t('events.editor.start')}
        minDate={toWallClock(now, timeZone).date}
        onMoved={editor.keepLength}
      />
      <WallClockField
        control={control}
        name="end"
        label={t('events.editor.end')}
        minDate={start.date}
        onMoved={editor.checkTimes}
      />
      <View>
        <Row
          title={t('events.editor.place')}
          value={venue.field.value ? venueTitle(venue.field.value) : t('common.choose')}
          onPress={() => stack.navigate('VenuePicker', { venue: venue.field.value })}
        />
        <FieldError message={venue.fieldState.error?.message} />
        {zone ? <FieldHint text={t('events.editor.venueTime', { zone })} /> : null}
      </View>
    </RowCard>
  );
}
