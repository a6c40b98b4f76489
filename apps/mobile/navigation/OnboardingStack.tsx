import type { ReactNode } from 'react';
import { useAccount } from '@/hooks/account/use-account';
import { AboutYouScreen } from '@/screens/account/AboutYouScreen';
import { FirstDogScreen } from '@/screens/account/FirstDogScreen';
import { PUSHED, Stack } from './stack';

/** The server keeps the step, so an owner who quits halfway resumes there, on any phone. */
export function OnboardingStack(): ReactNode {
  const { onboardingStep } = useAccount();
  return (
    <Stack.Navigator screenOptions={PUSHED}>
      {onboardingStep === 'profile' ? (
        <Stack.Screen name="AboutYou" component={AboutYouScreen} />
      ) : (
        <Stack.Screen name="FirstDog" component={FirstDogScreen} />
      )}
    </Stack.Navigator>
  );
}
