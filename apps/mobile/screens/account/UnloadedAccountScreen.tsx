import type { Account } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Unloaded } from '@/components/ui/ReadStates';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { Bar } from '@/components/ui/TopBar';
import { useSignOut } from '@/hooks/account/use-sign-out';
import type { Read } from '@/hooks/server/use-read';

export function UnloadedAccountScreen({ read }: { read: Read<Account> }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen>
      <Bar />
      <ScrollBody>
        <Unloaded read={read} />
        {read.error && <TextButton label={t('account.signOut.action')} onPress={signOut} />}
      </ScrollBody>
    </Screen>
  );
}
