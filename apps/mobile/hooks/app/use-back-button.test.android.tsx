import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { pressBack } from '@/testing/back-button';
import { useBackButton } from './use-back-button';

const Stack = createNativeStackNavigator();

/** Shows a stack of screens, of which the map has something that Back could close. */
async function showScreens(names, { isOpen }) {
  const navigation = createNavigationContainerRef();
  const close = jest.fn();
  function AnyScreen({ route }) {
    useBackButton(isOpen && route.name === 'Map', close);
    return null;
  }
  await render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        {names.map((name) => (
          <Stack.Screen key={name} name={name} component={AnyScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(() => navigation.navigate(names.at(-1)));
  return { close, topScreen: () => navigation.getCurrentRoute().name };
}

test('Back closes what is open, and stays on the screen', async () => {
  const { close, topScreen } = await showScreens(['Nearby', 'Map'], { isOpen: true });

  await pressBack();

  expect(close).toHaveBeenCalled();
  expect(topScreen()).toBe('Map');
});

test('Back leaves the screen when nothing is open', async () => {
  const { topScreen } = await showScreens(['Nearby', 'Map'], { isOpen: false });

  await pressBack();

  expect(topScreen()).toBe('Nearby');
});

test('a covered screen lets Back through', async () => {
  const { topScreen } = await showScreens(['Map', 'Place'], { isOpen: true });

  await pressBack();

  expect(topScreen()).toBe('Map');
});
