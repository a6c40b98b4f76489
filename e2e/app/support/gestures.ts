import { fireEvent, screen, waitFor } from '@testing-library/react-native';

function everythingShown() {
  const words = screen
    .queryAllByText(/./)
    .map((text) => text.children.filter((child) => typeof child === 'string').join(''));
  const labels = screen
    .queryAllByLabelText(/./)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  return [...new Set([...words, ...labels])].join(' | ');
}

/** The last match, which is the one on top. */
function find(name, matching) {
  return waitFor(
    () => {
      const element = matching().at(-1);
      if (!element) throw new Error('Not shown yet');
      return element;
    },
    { onTimeout: () => new Error(`Never saw ${name}. The screen shows: ${everythingShown()}`) },
  );
}

const named = (name) => [...screen.queryAllByText(name), ...screen.queryAllByLabelText(name)];

/** Waits for these words, or for a control with this label. */
export const shown = (name) => find(name, () => named(name));

export const isShown = (name) => named(name).length > 0;

export const expectGone = (name) => waitFor(() => expect(isShown(name)).toBe(false));

export const tap = async (name) => fireEvent.press(await shown(name));

export const field = (label) =>
  find(label, () => screen.queryAllByLabelText(label).filter(({ type }) => type === 'TextInput'));

export const type = async (label, text) => fireEvent.changeText(await field(label), text);

export const setSwitch = async (label, value) =>
  fireEvent(await shown(label), 'valueChange', value);

/** Taps each in turn. */
export async function tapThrough(...names) {
  for (const name of names) await tap(name);
}

export async function addPhoto() {
  await tapThrough('Add photo', 'Choose from library');
  await shown(/^Photo \d/);
  await expectGone(/^Uploading/);
}
