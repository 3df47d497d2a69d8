import { screen, userEvent } from '@testing-library/react-native';
import { openApp } from '../../testing/open-app';

test('goes from a theme to a subtheme to its indicators', async () => {
  await openApp('/themes');
  await userEvent.press(await screen.findByRole('link', { name: /^Population, / }));
  expect(screen.getByText(/^Theme · /)).toBeOnTheScreen();
});
