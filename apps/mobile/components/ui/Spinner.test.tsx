import '@/lib/i18n/setup';
import { render, screen } from '@testing-library/react-native';
import { Overlays } from './overlays/Overlays';
import { Spinner } from './Spinner';

test('the native spinner gets its color, though gluestack has no color tokens', async () => {
  await render(<Spinner color="onBrand" />, { wrapper: Overlays });

  expect(screen.getByLabelText(/^Loading/)).toHaveProp('color', '#ffffff');
});
