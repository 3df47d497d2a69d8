import { fireEvent, screen } from '@testing-library/react-native';
import { figures } from '../../../dev/stand-in-api/fixtures';
import { SimulatedDevice } from '../../../dev/testing/simulated-device';
import { renderRoutes } from '../../testing/render';
import { CompareScreen } from './compare-screen';

const INDEXED =
  '2025: Resident population, 100.2 (2024 = 100); Overnight stays, 125.0 (2024 = 100)';

/** Nights are annual here, like residents. With `saved`, the device then loses its network. */
async function open(ids, saved = null) {
  const device = new SimulatedDevice();
  device.server.publish('nights', { observations: figures('2024', [800, 1000]) });
  if (saved) {
    await (await device.launch()).downloads.save(saved);
    await device.clock.advance();
    await device.setNetwork({ connected: false });
  }
  return renderRoutes((_layout) => ({ _layout, compare: CompareScreen }), `/compare?ids=${ids}`, {
    device,
  });
}
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

it('adds an indicator that was searched for, and keeps it in the address', async () => {
  const { address } = await open('residents');
  await press('Add an indicator');
  fireEvent.changeText(screen.getByLabelText('Search indicators'), 'overnight');
  await press(/Overnight stays/);
  expect(await screen.findByRole('adjustable')).toHaveAccessibilityValue({ text: INDEXED });
  expect(decodeURIComponent(address())).toBe('/compare?ids=residents,nights');
});

it('says why another periodicity cannot be compared, until it is removed', async () => {
  await open('residents,births,nights');
  expect(await screen.findByText(/is annual and “Live births” is quarterly/)).toBeOnTheScreen();
  await press('Remove Live births');
  expect(await screen.findByRole('adjustable')).toBeOnTheScreen();
});

it('compares saved indicators offline', async () => {
  await open('residents,nights', ['residents', 'nights']);
  expect(await screen.findByRole('adjustable')).toHaveAccessibilityValue({ text: INDEXED });
});

it('names what is not available offline', async () => {
  await open('residents,nights', ['residents']);
  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});
