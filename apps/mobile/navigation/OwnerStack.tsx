import type { ReactNode } from 'react';
import { DogEditorScreen } from '@/screens/dogs/DogEditorScreen';
import { MyDogsScreen } from '@/screens/dogs/MyDogsScreen';
import { BlockedOwnersScreen } from '@/screens/safety/BlockedOwnersScreen';
import { FlagEditorScreen } from '@/screens/safety/FlagEditorScreen';
import { HomeTabs } from './HomeTabs';
import { EDITOR, PUSHED, Stack } from './stack';

/** Every screen of an owner who has finished onboarding. */
export function OwnerStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={PUSHED}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="MyDogs" component={MyDogsScreen} />
      <Stack.Screen name="BlockedOwners" component={BlockedOwnersScreen} />
      <Stack.Group screenOptions={EDITOR}>
        <Stack.Screen name="DogEditor" component={DogEditorScreen} />
        <Stack.Screen name="FlagEditor" component={FlagEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
