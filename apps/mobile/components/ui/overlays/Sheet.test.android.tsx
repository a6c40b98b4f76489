import '@/lib/i18n/setup';
import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pressBack } from '@/testing/back-button';
import { Text } from '../Text';
import { Overlays } from './Overlays';
import { Sheet } from './Sheet';

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Overlays>
      <Text>Nearby</Text>
      {isOpen && <Sheet title="Distance" onClose={() => setIsOpen(false)} />}
    </Overlays>
  );
}

const reachable = () => screen.queryAllByText(/Nearby|Distance/).map(({ props }) => props.children);

test('a screen reader reaches an open sheet, and nothing under it', async () => {
  await render(<ScreenWithSheet />);

  expect(reachable()).toEqual(['Distance']);
});

test('Back closes a sheet, and gives the screen back', async () => {
  await render(<ScreenWithSheet />);

  await pressBack();

  expect(reachable()).toEqual(['Nearby']);
});
