import { EVENT_CAPACITY, eventVisibilitySchema } from '@wagabout/contract';
import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { FieldError, FieldHint } from '@/components/ui/forms/Field';
import { IconDisc } from '@/components/ui/IconDisc';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { Segments } from '@/components/ui/Segments';
import { Tappable } from '@/components/ui/Tappable';
import type { EventEditor } from '@/hooks/events/use-event-editor';
import { space } from '@/theme/tokens';

interface Props {
  control: EventEditor['form']['control'];
}

function VisibilityField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'visibility' });
  return (
    <View>
      <View style={styles.segments}>
        <Segments
          options={eventVisibilitySchema.options}
          labelOf={(option) => t(`events.visibility.${option}`)}
          value={field.value}
          onChange={(option) => field.onChange(option)}
        />
      </View>
      <FieldHint text={t(`events.editor.visibility.${field.value}`)} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

function CapacityField({ control, detail }: Props & { detail?: string }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'capacity' });
  const { min, max } = EVENT_CAPACITY;
  const capacity = Math.round(Number(field.value)) || 0;
  const step = (by: number): void => field.onChange(String(clamp(capacity + by, min, max)));

  return (
    <View>
      <Row
        title={t('events.editor.capacity')}
        detail={detail}
        trailing={
          <View style={styles.stepper}>
            <Tappable
              aria-label={t('events.editor.fewer')}
              disabled={capacity <= min}
              onPress={() => step(-1)}
            >
              <IconDisc icon="remove" tone="brand" />
            </Tappable>
            <Input
              label={t('events.editor.capacity')}
              value={field.value}
              onChangeText={field.onChange}
              inputMode="numeric"
              returnKeyType="done"
              maxLength={String(max).length}
              maxFontSizeMultiplier={1.4}
              selectTextOnFocus
              style={styles.number}
            />
            <Tappable
              aria-label={t('events.editor.more')}
              disabled={capacity >= max}
              onPress={() => step(1)}
            >
              <IconDisc icon="add" tone="brand" />
            </Tappable>
          </View>
        }
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

/** Who may come, and how many. An official event is always public, and its staff take no seat. */
export function AudienceFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const official = useWatch({ control, name: 'official' });
  return (
    <RowCard>
      {!official && <VisibilityField control={control} />}
      <CapacityField
        control={control}
        detail={official ? undefined : t('events.editor.includingYou')}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  number: { width: 48, textAlign: 'center', fontWeight: '600' },
});
