import { describe, expect, it } from 'vitest';
import { catalogOf } from '../../../dev/stand-in-api/fixtures';
import { json } from '../../../dev/stand-in-api/routes';
import { ownRequests, requestTitled } from '../../../dev/testing/device-state';
import { SimulatedDevice } from '../../../dev/testing/simulated-device';
import { SETTINGS } from '../settings/settings';

async function launched() {
  const device = new SimulatedDevice();
  const data = await device.launch();
  const { server } = device;
  const isCurrent = () =>
    data.published.store.getState().catalog.catalogVersion === String(server.records.version);
  const set = (changes) => data.stored(SETTINGS).update((old) => ({ ...old, ...changes }));
  return { device, data, server, isCurrent, set };
}

describe('sync', () => {
  it('makes one conditional call at a launch when nothing changed', async () => {
    const { device, data, server } = await launched();
    await data.downloads.save(['births', 'nights']);
    server.calls.length = 0;
    const { published } = await device.relaunch();
    const since = String(server.records.version);
    expect(server.calls).toMatchObject([{ path: '/catalog', query: { since } }]);
    expect(published.store.getState().calendar.releases).toHaveLength(2);
  });

  it('runs on return to the foreground', async () => {
    const { device, server, isCurrent } = await launched();
    await device.setForeground(false);
    server.publish('births', {});
    await device.setForeground(true);
    expect(isCurrent()).toBe(true);
  });

  it('asks for at least the version that it heard of, and never goes back', async () => {
    const { device, data, server, isCurrent } = await launched();
    server.publish('births', {});
    server.calls.length = 0;
    await device.announce();
    expect(server.calls[0].query.v).toBe(String(server.records.version));
    server.inject({ reply: json(catalogOf('5', [])) }, { path: '/catalog' });
    await data.sync.refresh();
    expect(isCurrent()).toBe(true);
  });

  it.each(['captive-portal', { status: 502 }])(
    'counts %o as offline, keeps its data, and comes back by itself',
    async (fault) => {
      const { device, data, server, isCurrent } = await launched();
      const stored = new Map(device.disk);
      server.publish('births', {});
      server.inject(fault);
      expect(await data.sync.refresh()).toBe(false);
      await device.clock.advance(600_000);
      expect(data.connection.isOnline()).toBe(false);
      expect(device.disk).toEqual(stored);
      expect(server.calls.length).toBeLessThan(20);
      server.recover();
      await device.clock.advance(60_000);
      expect([data.connection.isOnline(), isCurrent()]).toEqual([true, true]);
    },
  );

  it('works from memory on a full disk, and stores the catalog once there is room', async () => {
    const device = new SimulatedDevice();
    device.diskIsFull = true;
    const data = await device.launch();
    expect(data.published.store.getState().catalog.indicators).toHaveLength(3);
    expect(data.disk.health.getState().failing).toBe(true);
    device.diskIsFull = false;
    await data.sync.refresh();
    expect(device.disk.has('catalog/head')).toBe(true);
  });

  it('clears offline data, but not settings, the device ID or unsent requests', async () => {
    const { device, data, set } = await launched();
    await data.downloads.save(['births']);
    await set({ language: 'en' });
    await device.setNetwork({ connected: false });
    const { localId } = await data.requests.submit(requestTitled('Bananas'));
    await data.clearOfflineData();
    const kept = [`request/${localId}`, 'value/device-id', 'value/settings', 'value/sync-log'];
    expect([...device.disk.keys()].sort()).toEqual(kept);
  });
});

describe('Wi-Fi only', () => {
  it('holds back automatic sync on mobile data, even one that was waiting', async () => {
    const { device, data, server, isCurrent, set } = await launched();
    await set({ wifiOnly: true });
    await device.setNetwork({ connected: false });
    server.publish('births', {});
    await device.setNetwork({ connected: true, cellular: true });
    await device.announce();
    await device.clock.advance(600_000);
    expect([data.connection.isOnline(), isCurrent()]).toEqual([true, false]);
    await device.setNetwork({ cellular: false });
    expect(isCurrent()).toBe(true);
  });

  it('lets out what the user asks for', async () => {
    const { device, data, server, isCurrent, set } = await launched();
    await set({ wifiOnly: true });
    await device.setNetwork({ cellular: true });
    server.inject({ status: 502 }, { times: 1 });
    expect(await data.sync.syncNow()).toBe(false);
    server.publish('births', {});
    expect([await data.sync.syncNow(), isCurrent()]).toEqual([true, true]);

    server.publish('nights', { unitEn: 'stays' });
    expect((await data.fetchSeries('nights', null)).measure.unitEn).toBe('stays');
    await data.requests.submit(requestTitled('Bananas'));
    await device.clock.advance();
    expect(ownRequests(data)[0].state).toBe('sent');
  });
});

describe('usage counts', () => {
  const usageCalls = ({ calls }) => calls.filter(({ path }) => path === '/usage');

  it('go in one batch, the only call with no device ID', async () => {
    const { device, data, server } = await launched();
    for (const action of ['open', 'open', 'export']) data.usage.record('births', action);
    await device.clock.advance(600_000);
    expect(usageCalls(server).map(({ body }) => JSON.parse(body).counts)).toEqual([
      [
        { indicatorId: 'births', action: 'open', count: 2 },
        { indicatorId: 'births', action: 'export', count: 1 },
      ],
    ]);
    expect(server.calls.filter(({ headers }) => !headers['x-device-id'])).toEqual(
      usageCalls(server),
    );
  });

  it('stop when switched off, those already counted included', async () => {
    const { device, data, server, set } = await launched();
    data.usage.record('births', 'open');
    await set({ shareUsage: false });
    data.usage.record('births', 'open');
    await device.clock.advance(600_000);
    expect(usageCalls(server)).toEqual([]);
  });
});
