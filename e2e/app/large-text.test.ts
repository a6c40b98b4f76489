import { newOwner } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { Dimensions, StyleSheet } from 'react-native';
import { isShown, shown, tap, tapThrough } from './support/gestures';
import { openMapAs } from './support/map';
import { openAppAs } from './support/phone';

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } });

const around = (element) => (element.parent ? [element.parent, ...around(element.parent)] : []);

/** Whether the two have to share one line, however wide their words grow. */
function shareALine(one, other) {
  const both = around(one).find((view) => around(other).includes(view));
  const style = StyleSheet.flatten(both.props.style);
  return style?.flexDirection === 'row' && style.flexWrap !== 'wrap';
}

async function open(...path) {
  await openAppAs(await newOwner());
  await tapThrough(...path);
}

test('a field goes under its label', async () => {
  await open('More', 'My dogs', 'Add a dog');

  expect(shareALine(await shown('Sex'), await shown('Female'))).toBe(false);
});

test('a row’s value goes under its title', async () => {
  await open('More');

  expect(shareALine(await shown('My dogs'), await shown('Biscuit'))).toBe(false);
});

test('a banner’s action goes under its message', async () => {
  await openMapAs(await newOwner());

  expect(shareALine(await shown('No places here yet.'), await shown('Show nearest'))).toBe(false);
});

test('segments run on to a second line', async () => {
  await open('More', 'Support');

  expect(shareALine(await shown('Feedback'), await shown('Suggestion'))).toBe(false);
});

test('a long question scrolls, and its answers stay put', async () => {
  const scrolls = (element) => around(element).some(({ type }) => type === 'RCTScrollView');
  await open('More', 'Settings', 'Delete account');

  expect(scrolls(await shown(/^Your dogs, photos/))).toBe(true);
  expect(scrolls(await shown('Cancel'))).toBe(false);
});

test('a place’s card on the map gives the policy’s room to its buttons', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner, { policy: 'Leashes on.' });
  await openMapAs(owner);

  await tap(`${place.name} · Park`);

  await shown('Directions');
  expect(isShown('Leashes on.')).toBe(false);
});
