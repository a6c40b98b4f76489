import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { accountEndpoints } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { Overlays } from '@/components/ui/overlays/Overlays';
import { Unloaded } from '@/components/ui/ReadStates';
import { Screen } from '@/components/ui/Screen';
import { Bar } from '@/components/ui/TopBar';
import { AccountContext } from '@/hooks/account/use-account';
import { useRead } from '@/hooks/server/use-read';
import { usePalette } from '@/theme/palette';
import { OwnerStack } from './OwnerStack';

/** Loads the account, then shows the screens that its state allows. */
export function AccountGate(): ReactNode {
  const read = useRead(accountEndpoints.get, {}, { keepOffline: true });
  const { brand, floor, card, text, hairline } = usePalette();
  const colors = {
    primary: brand,
    background: floor,
    card,
    text,
    border: hairline,
    notification: brand,
  };

  if (!read.data) {
    return (
      <Overlays>
        <Screen>
          <Bar />
          <Unloaded read={read} />
        </Screen>
      </Overlays>
    );
  }
  return (
    <AccountContext value={read.data}>
      <NavigationContainer theme={{ ...DefaultTheme, colors }}>
        <Overlays>
          <OwnerStack />
        </Overlays>
      </NavigationContainer>
    </AccountContext>
  );
}
