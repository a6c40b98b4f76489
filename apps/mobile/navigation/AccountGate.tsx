import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { accountEndpoints, type Account } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { Overlays } from '@/components/ui/overlays/Overlays';
import { AccountContext } from '@/hooks/account/use-account';
import { useRead } from '@/hooks/server/use-read';
import { UnloadedAccountScreen } from '@/screens/account/UnloadedAccountScreen';
import { usePalette } from '@/theme/palette';
import { OnboardingStack } from './OnboardingStack';
import { OwnerStack } from './OwnerStack';
import { SuspendedStack } from './SuspendedStack';

const STACKS = { suspended: SuspendedStack, onboarding: OnboardingStack, owner: OwnerStack };

function standingOf({ suspensionReason, onboardingStep }: Account): keyof typeof STACKS {
  if (suspensionReason !== null) return 'suspended';
  return onboardingStep === 'done' ? 'owner' : 'onboarding';
}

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
        <UnloadedAccountScreen read={read} />
      </Overlays>
    );
  }

  const standing = standingOf(read.data);
  const AllowedStack = STACKS[standing];
  return (
    <AccountContext value={read.data}>
      <NavigationContainer key={standing} theme={{ ...DefaultTheme, colors }}>
        <Overlays>
          <AllowedStack />
        </Overlays>
      </NavigationContainer>
    </AccountContext>
  );
}
