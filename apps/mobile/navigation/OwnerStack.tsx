import type { ReactNode } from 'react';
import { DogEditorScreen } from '@/screens/dogs/DogEditorScreen';
import { MyDogsScreen } from '@/screens/dogs/MyDogsScreen';
import { HomeTabs } from './HomeTabs';
import { EDITOR, PUSHED, Stack } from './stack';

/** Every screen of an owner who has finished onboarding. */
export function OwnerStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={PUSHED}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="MyDogs" component={MyDogsScreen} />
      <Stack.Group screenOptions={EDITOR}>
        <Stack.Screen name="DogEditor" component={DogEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
