import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button } from '@/components/ui/Button';
import { Overlays } from '@/components/ui/overlays/Overlays';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Bar } from '@/components/ui/TopBar';
import { useServices } from '@/hooks/app/use-services';
import { dropOfflineCopy } from '@/lib/cache/offline-copy';
import { portraits } from '@/theme/portraits';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const { storage } = useServices();

  async function startAgain(): Promise<void> {
    // A cached reply may be the cause, and would crash every start from now on.
    await dropOfflineCopy(storage);
    resetErrorBoundary();
  }

  return (
    <Overlays>
      <Screen>
        <Bar />
        <ScrollBody>
          <BlankSlate
            art={portraits.dachshund}
            title={t('common.crash.title')}
            detail={t('common.crash.detail')}
          >
            <Button label={t('common.crash.action')} onPress={startAgain} />
          </BlankSlate>
        </ScrollBody>
      </Screen>
    </Overlays>
  );
}
