import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SimulatedDevice } from '../../../dev/testing/simulated-device';
import { renderRoutes } from '../../testing/render';
import { IndicatorScreen } from './indicator-screen';

const open = (address, options = {}) =>
  renderRoutes(
    (_layout) => ({ _layout, 'indicator/[id]': IndicatorScreen }),
    `/indicator/${address}`,
    options,
  );
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

it('shows the latest value, its change, the summary and the metadata', async () => {
  await open('residents');
  expect(await screen.findByText(/^The value was 254,300 persons in 2025/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Resident population, 2025: 254,300 persons, up 0.2% on 2024'),
  ).toBeOnTheScreen();
  for (const text of [
    'Population › General',
    'Annual',
    'Stand-in data',
    '5 Jan 2026',
    'Not scheduled',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('keeps the range, view and base in the address', async () => {
  const { address } = await open('residents');
  await press('radio', /^All/);
  await press('button', 'View: Values');
  expect(screen.queryByText('Years overlaid')).toBeNull();
  await press('radio', /^Index/);
  await press('button', 'Base period: 2019');
  await press('button', '2023');
  await waitFor(() =>
    expect(address()).toContain('/indicator/residents?range=all&view=index&base=2023'),
  );
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '2025: 100.5 (2023 = 100)',
  });
});

it('opens the view that an address names, in Portuguese', async () => {
  await open('residents?view=year-change', { language: 'pt' });
  expect(
    await screen.findByRole('adjustable', { name: /Variação homóloga/ }),
  ).toHaveAccessibilityValue({ text: '2025: +0,2%' });
});

it('shows the catalog facts of an indicator that is not available offline', async () => {
  const device = new SimulatedDevice();
  await device.launch();
  await device.setNetwork({ connected: false });
  await open('residents', { device });
  for (const text of ['Not available offline', '254,300', 'Annual']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByRole('adjustable')).toBeNull();

  await act(() => device.setNetwork({ connected: true }));
  expect(await screen.findByRole('adjustable')).toBeOnTheScreen();
});

it('shows the latest value and a skeleton while the series is on its way', async () => {
  const device = new SimulatedDevice();
  device.server.inject('hang', { path: 'observations' });
  await open('residents', { device });
  expect(await screen.findByText('254,300')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('offers to try again after a refusal', async () => {
  const device = new SimulatedDevice();
  device.server.inject({ status: 400 }, { path: 'observations' });
  await open('residents', { device });
  await screen.findByText('The figures could not be loaded');
  device.server.recover();
  await press('button', 'Try again');
  expect(await screen.findByRole('adjustable')).toBeOnTheScreen();
});

it('says when there is no such indicator', async () => {
  await open('unicorns');
  expect(await screen.findByText('There is no such indicator')).toBeOnTheScreen();
});

it('says when and why an indicator was retired', async () => {
  const device = new SimulatedDevice();
  device.server.publish('births', { retired: true });
  await open('births', { device });
  for (const text of ['Live births', 'Retired on 5 Jan 2026', 'The survey ended.']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
