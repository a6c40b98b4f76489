import type { ReactNode } from 'react';
import { SuspendedScreen } from '@/screens/account/SuspendedScreen';
import { SupportScreen } from '@/screens/support/SupportScreen';
import { PUSHED, Stack } from './stack';

export function SuspendedStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={PUSHED}>
      <Stack.Screen name="Suspended" component={SuspendedScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
    </Stack.Navigator>
  );
}
