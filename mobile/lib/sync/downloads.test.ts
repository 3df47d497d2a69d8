import { describe, expect, it } from 'vitest';
import { figures } from '../../../dev/stand-in-api/fixtures';
import { savedFigures, savedState } from '../../../dev/testing/device-state';
import { SimulatedDevice } from '../../../dev/testing/simulated-device';
import { indicatorAsOf } from './series-copy';

const SERIES = { path: '/observations' };
const ORIGINAL = figures('2025-Q1', [431, null, 468, 455]);
const EXTENDED = figures('2025-Q1', [431, null, 468, 455, 470]);

async function deviceWithBirths(time?) {
  const device = new SimulatedDevice(time);
  const data = await device.launch();
  await data.downloads.save(['births']);
  return { device, data, server: device.server };
}

async function relaunchOffline(device) {
  await device.setNetwork({ connected: false });
  return device.relaunch();
}

describe('a saved indicator', () => {
  it('stays pending while offline, across a restart, and arrives on reconnection', async () => {
    const device = new SimulatedDevice();
    await device.launch();
    await (await relaunchOffline(device)).downloads.save(['births']);
    const data = await device.relaunch();
    await device.clock.advance(300_000);
    expect(savedState(data, 'births')).toBe('pending');
    await device.setNetwork({ connected: true });
    expect(savedState(data, 'births')).toBe('synced');
    expect(savedFigures(await relaunchOffline(device), 'births')).toEqual(ORIGINAL);
  });

  it.each(['1999-01-01', '2099-01-01'])(
    'goes stale, fails after three attempts and recovers on Retry, with the clock at %s',
    async (time) => {
      const { device, data, server } = await deviceWithBirths(time);
      server.publish('births', { observations: EXTENDED });
      server.inject({ status: 500 }, { ...SERIES, times: 3 });
      await device.announce();
      await device.clock.advance(2999);
      expect(savedState(data, 'births')).toBe('stale');
      await device.clock.advance(1);
      expect(savedState(data, 'births')).toBe('failed');
      await device.clock.advance(600_000);
      expect(savedFigures(data, 'births')).toEqual(ORIGINAL);
      expect(data.connection.isOnline()).toBe(true);

      expect(await data.downloads.update(['births'])).toBe(true);
      expect(savedFigures(data, 'births')).toEqual(EXTENDED);
    },
  );

  it('takes only the time from a 304', async () => {
    const { device, data, server } = await deviceWithBirths();
    const before = data.saved.get('births').copy;
    await device.clock.advance(5000);
    expect(await data.sync.syncNow()).toBe(true);
    expect(server.calls.at(-1).headers['if-none-match']).toBe(before.etag);
    const lastSyncedAt = device.clock.now().toISOString();
    expect(data.saved.get('births').copy).toEqual({ ...before, lastSyncedAt });
  });

  it('is not called synced when a cache answers with the figures from before', async () => {
    const { data, server } = await deviceWithBirths();
    server.publish('births', { observations: figures('2025-Q1', [0.431]), unitEn: 'thousands' });
    server.inject('not-modified', SERIES);
    expect(await data.sync.refresh()).toBe(false);
    const listed = data.published.store.getState().catalog.indicatorById.get('births');
    const shown = indicatorAsOf(data.saved.get('births').copy, listed);
    expect(shown).toMatchObject({ latestValue: 455, unitEn: 'persons' });
  });

  it('is fetched again when a publication overtakes its download', async () => {
    const device = new SimulatedDevice();
    const data = await device.launch();
    device.server.inject({ delay: 5000 }, { ...SERIES, times: 1 });
    void data.downloads.save(['births']);
    await device.clock.advance();
    device.server.publish('births', { observations: EXTENDED });
    await device.announce();
    await device.clock.advance(5000);
    expect(savedFigures(data, 'births')).toEqual(EXTENDED);
  });

  it('says that it was retired, and loses its figures', async () => {
    const { device, server } = await deviceWithBirths();
    server.publish('births', { retired: true });
    await device.announce();
    const data = await relaunchOffline(device);
    expect([savedState(data, 'births'), savedFigures(data, 'births')]).toEqual(['retired', null]);
  });

  it('does not fail a sync when a restored server no longer has it', async () => {
    const { device, data, server } = await deviceWithBirths();
    server.records.series.delete('births');
    server.publish('residents', {});
    await device.announce();
    expect(await data.downloads.revalidate(['births'])).toBe(true);
    expect(savedFigures(data, 'births')).toEqual(ORIGINAL);
  });

  it.each(['{"version":1,"da', '{"version":2,"data":{}}', 'null'])(
    'is pending, then fetched again, when its entry reads %s',
    async (text) => {
      const { device } = await deviceWithBirths();
      device.disk.set('saved/births', text);
      const data = await relaunchOffline(device);
      expect(savedState(data, 'births')).toBe('pending');
      await device.setNetwork({ connected: true });
      expect(savedFigures(data, 'births')).toEqual(ORIGINAL);
    },
  );

  it('stays removed when its download ends afterwards', async () => {
    const { device, data, server } = await deviceWithBirths();
    server.inject({ delay: 1000 }, SERIES);
    void data.sync.syncNow();
    await device.clock.advance();
    expect(data.downloads.progress.getState()).toEqual({ done: 0, total: 1 });
    await data.saved.remove(['births']);
    await device.clock.advance(1000);
    expect(data.downloads.progress.getState()).toBeNull();
    expect(device.disk.has('saved/births')).toBe(false);
  });
});

describe('several indicators', () => {
  const IDS = ['residents', 'births', 'nights'];

  async function saveAll(fault?) {
    const device = new SimulatedDevice();
    const data = await device.launch();
    if (fault) device.server.inject(fault, { ...SERIES, times: 1 });
    const saving = data.downloads.save(IDS);
    await device.clock.advance();
    const calls = () => device.server.calls.filter(({ path }) => path.endsWith(SERIES.path));
    return { device, data, saving, calls };
  }

  it('arrive in one call, each with the ETag of its own address', async () => {
    const { data, saving, calls } = await saveAll();
    expect([await saving, calls().length]).toEqual([true, 1]);
    expect(savedFigures(data, 'births')).toEqual(ORIGINAL);
    const { etag } = data.saved.get('births').copy;
    expect(await data.api.series({ id: 'births', v: '0', etag })).toBeNull();
  });

  it('come fifty to a call, and Sync now rechecks them in turns', async () => {
    const device = new SimulatedDevice();
    const { series } = device.server.records;
    const ids = Array.from({ length: 120 }, (_, index) => `births-${index}`);
    for (const id of ids) series.set(id, { ...series.get('births'), id });
    const takeCalls = () =>
      device.server.calls.splice(0).flatMap(({ path }) => (path.endsWith(SERIES.path) ? path : []));
    const data = await device.launch();
    expect(await data.downloads.save(ids)).toBe(true);
    expect(takeCalls()).toHaveLength(3);
    for (let turn = 0; turn < 5; turn++) {
      await device.clock.advance(1000);
      expect(await data.sync.syncNow()).toBe(true);
    }
    expect(takeCalls().sort()).toEqual(ids.map((id) => `/indicators/${id}/observations`).sort());
  });

  it('are fetched one by one when that call fails', async () => {
    const { saving, calls } = await saveAll({ status: 500 });
    expect([await saving, calls().length]).toEqual([true, 4]);
  });

  it('follow a publication and a removal that overtake that call', async () => {
    const { device, data, saving } = await saveAll({ delay: 5000 });
    device.server.publish('births', { observations: EXTENDED });
    await device.announce();
    await data.saved.remove(['nights']);
    await device.clock.advance(5000);
    expect(await saving).toBe(true);
    expect(savedFigures(data, 'births')).toEqual(EXTENDED);
    expect(device.disk.has('saved/nights')).toBe(false);
  });
});

describe('on a full disk', () => {
  it('nothing new is called saved, and the earlier copy stays', async () => {
    const { device, data, server } = await deviceWithBirths();
    device.diskIsFull = true;
    server.publish('births', { observations: EXTENDED });
    await device.announce();
    expect(await data.downloads.save(['nights'])).toBe(false);
    expect([savedState(data, 'births'), savedState(data, 'nights')]).toEqual(['failed', 'failed']);
    expect(savedFigures(data, 'births')).toEqual(EXTENDED);
    expect(savedFigures(await relaunchOffline(device), 'births')).toEqual(ORIGINAL);
  });

  it('a value that became confidential still leaves the disk', async () => {
    const { device, server } = await deviceWithBirths();
    device.diskIsFull = true;
    const hidden = { period: '2025-Q1', value: null, status: 'confidential' };
    server.publish('births', { observations: [hidden, ...EXTENDED.slice(1)] });
    await device.announce();
    expect(savedFigures(await relaunchOffline(device), 'births')).toBeNull();
  });
});
