import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newOwner } from '@wagabout/api/testing/owners';
import { ScrollView, Text } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { addPhoto, field, tap, tapThrough, type } from './support/gestures';
import { fillInDog } from './support/onboarding';
import { openAppAs } from './support/phone';

const SCREEN_HEIGHT = 500;
const LINE_HEIGHT = 20;
const { scrollTo } = ScrollView.prototype;

const form = () => screen.container.queryAll(({ props }) => 'bottomOffset' in props).at(-1);

/** Jest lays nothing out, so here each line of the form's text is two screens below the last. */
const lines = () =>
  form()
    .queryAll((element) => element.type === 'Text')
    .map(({ props }, index) => ({ words: props.children, y: (index + 1) * 2 * SCREEN_HEIGHT }));

Text.prototype.measureLayout = function (_content, report) {
  report(0, lines().find(({ words }) => words === this.props.children).y, 300, LINE_HEIGHT);
};

function wordsInView() {
  const top = scrollTo.mock.lastCall?.[0].y ?? 0;
  return lines().find(({ y }) => y >= top && y + LINE_HEIGHT <= top + SCREEN_HEIGHT)?.words;
}

const expectInView = (words) => waitFor(() => expect(wordsInView()).toMatch(words));

beforeEach(async () => {
  await openAppAs(await newOwner());
  await tapThrough('More', 'My dogs', 'Add a dog');
  await field('Name');
  await fireEvent(form(), 'layout', { nativeEvent: { layout: { height: SCREEN_HEIGHT } } });
  scrollTo.mockClear();
});

test('a failed save brings the first marked field into view', async () => {
  await tap('Save');

  await expectInView(/photo/);
});

test('the next failed save moves on to the next marked field', async () => {
  await tap('Save');
  await addPhoto();

  await tap('Save');

  await expectInView(/name/);
});

test('the first marked field is the highest, not the one marked longest', async () => {
  await fillInDog();
  await type('Bio', 'a'.repeat(301));
  await tap('Save');
  await expectInView(/300 characters/);
  await type('Name', '');

  await tap('Save');

  await expectInView(/name/);
});

test('a field that the server refuses comes into view', async () => {
  await fillInDog();
  await type('Breed', 'Shitty dog');

  await tap('Save');

  await expectInView(/kinder words/);
});

test('the form does not scroll while the keyboard is closing', async () => {
  const keyboard = Promise.withResolvers();
  KeyboardController.dismiss.mockClear().mockReturnValueOnce(keyboard.promise);
  await tap('Save');
  await waitFor(() => expect(KeyboardController.dismiss).toHaveBeenCalled());
  await new Promise(requestAnimationFrame);
  expect(scrollTo).not.toHaveBeenCalled();

  keyboard.resolve();

  await expectInView(/photo/);
});
