import { screen, userEvent } from '@testing-library/react-native';
import { SimulatedDevice } from '../../../dev/testing/simulated-device';
import { openApp } from '../../testing/open-app';

test('goes from a theme to a subtheme to its indicators', async () => {
  await openApp('/themes');
  await userEvent.press(await screen.findByRole('link', { name: 'Population, 2 indicators' }));
  expect(screen.getByText('Theme · 2 indicators')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('link', { name: /General/ }));
  expect(screen.getByText('Subtheme · 2 indicators')).toBeOnTheScreen();
});

test('an unknown theme is not found', async () => {
  await openApp('/themes/astrology');
  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});

test('a first launch with no network says what to do', async () => {
  const device = new SimulatedDevice();
  await device.setNetwork({ connected: false });
  await openApp('/themes', { device });
  expect(await screen.findAllByText(/^Connect to the internet once/)).not.toHaveLength(0);
});
