import type { ReportFields } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PinPicker } from '@/components/map/PinPicker';
import { RowCard } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/forms/Field';
import { DateSheet } from '@/components/ui/overlays/DateSheet';
import { Row } from '@/components/ui/Row';
import { formatMoment } from '@/lib/format';

interface Props {
  control: Control<ReportFields>;
  type: ReportFields['type'];
}

export function LastSeenFields({ control, type }: Props): ReactNode {
  const { t } = useTranslation();
  const time = useController({ control, name: 'lastSeenAt' });
  const point = useController({ control, name: 'lastSeenPoint' });
  const [isPickingTime, setIsPickingTime] = useState(false);
  // The address only helps to set the pin, and is not posted.
  const [address, setAddress] = useState('');

  return (
    <>
      <RowCard>
        <View>
          <Row
            title={t('reports.editor.when')}
            value={formatMoment(time.field.value)}
            onPress={() => setIsPickingTime(true)}
          />
          <FieldError message={time.fieldState.error?.message} />
        </View>
      </RowCard>
      <PinPicker
        pin={type}
        address={address}
        point={point.field.value}
        error={point.fieldState.error?.message}
        onAddressChange={setAddress}
        onPointChange={point.field.onChange}
      />
      {isPickingTime && (
        <DateSheet
          title={t('reports.editor.lastSeen')}
          value={new Date(time.field.value)}
          withTime
          onPick={(picked) => time.field.onChange(picked.toISOString())}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
