import { act, renderHook, waitFor } from '@testing-library/react-native';
import { setTimeout as nextTimer } from 'node:timers/promises';
import { figures } from '../../../dev/stand-in-api/fixtures';
import { SimulatedDevice } from '../../../dev/testing/simulated-device';
import { DataScope } from '../data-scope';
import { useSeries } from './use-series';

async function show(initialProps: string) {
  const device = new SimulatedDevice();
  const data = await device.open();
  const wrapper = ({ children }) => <DataScope data={data}>{children}</DataScope>;
  const { result, rerender } = renderHook(useSeries, { wrapper, initialProps });
  const reaches = (state) => waitFor(() => expect(result.current).toMatchObject(state));
  return { device, result, reaches, open: rerender };
}

it('keeps an open series when the network goes, but not one that was closed', async () => {
  const { device, reaches, open } = await show('births');
  await reaches({ status: 'ready' });
  await act(() => device.setNetwork({ connected: false }));
  await reaches({ status: 'ready' });
  open('nights');
  await act(() => nextTimer());
  open('births');
  await reaches({ status: 'offline' });
  await act(() => device.setNetwork({ connected: true }));
  await reaches({ status: 'ready' });
});

it('follows a publication, and never shows its headline over the earlier figures', async () => {
  const { device, reaches } = await show('births');
  await reaches({ status: 'ready' });
  device.server.publish('births', { observations: figures('2025-Q4', [455, 470]) });
  device.server.inject({ delay: 1000 }, { path: '/observations' });
  await act(() => device.announce());
  await reaches({ stale: true, indicator: { latestValue: 455 } });
  await act(() => device.clock.advance(1000));
  await reaches({ stale: false, indicator: { latestValue: 470 } });

  device.server.publish('births', { retired: true });
  await act(() => device.announce());
  await reaches({ status: 'retired' });
});

it('tells a missing indicator from a failing one, which can be retried', async () => {
  const { device, result, reaches, open } = await show('no-such-code');
  await reaches({ status: 'missing' });
  device.server.inject({ status: 500 }, { path: '/observations', times: 3 });
  open('births');
  await act(() => device.clock.advance(3000));
  await reaches({ status: 'error' });
  act(() => result.current.retry());
  await reaches({ status: 'ready' });
});
