import { notifyPrefsSchema } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotifyPrefs } from '@/hooks/account/use-notify-prefs';

const KINDS = notifyPrefsSchema.keyof().options;

export function NotificationToggles(): ReactNode {
  const { t } = useTranslation();
  const { prefs, change } = useNotifyPrefs();
  return (
    <RowCard>
      {KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          title={t(`account.settings.notify.${kind}`)}
          value={prefs[kind]}
          onChange={(isOn) => change({ kind, isOn })}
        />
      ))}
    </RowCard>
  );
}
