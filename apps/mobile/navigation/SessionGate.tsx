import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { Overlays } from '@/components/ui/overlays/Overlays';
import { useRevokeOldToken } from '@/hooks/account/use-revoke-old-token';
import { useDeviceSignals } from '@/hooks/app/use-device-signals';
import { useSessionState } from '@/hooks/app/use-session';
import { useIncomingLinks } from '@/hooks/notifications/use-incoming-links';
import { offlineCopyIn } from '@/lib/cache/offline-copy';
import { SessionContext, type Session } from '@/lib/session';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { AccountGate } from './AccountGate';

function SignedIn({ session }: { session: Session }): ReactNode {
  const [offlineCopy] = useState(() => offlineCopyIn(session.storage));
  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider client={session.queryClient} persistOptions={offlineCopy}>
        <AccountGate />
      </PersistQueryClientProvider>
    </SessionContext>
  );
}

/** Shows Sign-in until there is a session. */
export function SessionGate(): ReactNode {
  const { session, restore } = useSessionState();
  useDeviceSignals();
  useIncomingLinks();
  useRevokeOldToken();
  useEffect(() => void restore(), [restore]);

  if (session === undefined) return null;
  if (session) return <SignedIn session={session} />;
  return (
    <Overlays>
      <SignInScreen />
    </Overlays>
  );
}
