import type { ReportFields } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PinPicker } from '@/components/map/PinPicker';
import { RowCard } from '@/components/ui/Card';
import { WallClockField } from '@/components/ui/forms/WallClockField';
import { toPhoneClock } from '@/lib/phone-clock';
import type { ReportForm } from '@/lib/reports/report-form';

interface Props {
  control: Control<ReportForm, unknown, ReportFields>;
  type: ReportFields['type'];
}

export function LastSeenFields({ control, type }: Props): ReactNode {
  const { t } = useTranslation();
  const { field: point, fieldState } = useController({ control, name: 'lastSeenPoint' });
  // The address only helps to set the pin, and is not posted.
  const [address, setAddress] = useState('');

  return (
    <>
      <RowCard>
        <WallClockField
          control={control}
          name="lastSeenAt"
          label={t('reports.editor.when')}
          maxDate={toPhoneClock(new Date()).date}
        />
      </RowCard>
      <PinPicker
        pin={type}
        address={address}
        point={point.value}
        error={fieldState.error?.message}
        onAddressChange={setAddress}
        onPointChange={point.onChange}
      />
    </>
  );
}
