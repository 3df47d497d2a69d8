import fc from 'fast-check';
import { expect, it } from 'vitest';
import { figures, FIXTURE_SERIES } from '../../../dev/stand-in-api/fixtures';
import {
  ownRequests,
  requestTitled,
  savedFigures,
  savedState,
} from '../../../dev/testing/device-state';
import { SimulatedDevice } from '../../../dev/testing/simulated-device';

/** Each step acts on the world, and notes in `wanted` and `titles` what must come of it. */
const STEPS = {
  save: ({ data, wanted }, { id }) => {
    wanted.add(id);
    void data.downloads.save([id]);
  },
  remove: ({ data, wanted }, { id }) => {
    wanted.delete(id);
    void data.saved.remove([id]);
  },
  publish: ({ device }, { id, values }) =>
    device.server.publish(id, { observations: figures('2020', values) }),
  announce: ({ device }) => device.announce(),
  submit: async ({ data, titles }) => {
    titles.push(`Request ${titles.length}`);
    await data.requests.submit(requestTitled(titles.at(-1)));
  },
  syncNow: ({ data }) => void data.sync.syncNow(),
  disconnect: ({ device }) => device.setNetwork({ connected: false }),
  reconnect: ({ device }) => device.setNetwork({ connected: true }),
  loseReplies: ({ device }, { times }) => device.server.inject('lost-reply', { times }),
  delayReplies: ({ device }, { times }) => device.server.inject({ delay: 2500 }, { times }),
  captivePortal: ({ device }, { times }) => device.server.inject('captive-portal', { times }),
  wait: ({ device }, { times }) => device.clock.advance(times * 1000),
  restart: async (world) => {
    world.data = await world.device.relaunch();
  },
  killInMidSync: async (world, { times }) => {
    world.device.writesUntilKill = times - 1;
    void world.data.sync.syncNow();
    await world.device.clock.advance();
    world.data = await world.device.relaunch();
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  id: fc.constantFrom(...FIXTURE_SERIES.map(({ id }) => id)),
  values: fc.array(fc.option(fc.integer()), { minLength: 1, maxLength: 4 }),
  times: fc.integer({ min: 1, max: 6 }),
});

function expectSyncedToMatchCatalog({ data, wanted }) {
  for (const id of wanted) {
    if (savedState(data, id) !== 'synced') continue;
    const listed = data.published.store.getState().catalog.indicatorById.get(id);
    expect(data.saved.get(id).copy.series.lastUpdated).toBe(listed.lastUpdated);
  }
}

function expectToEqualServer(data, { device, wanted, titles }) {
  const { series, requests, version } = device.server.records;
  expect(data.published.store.getState().catalog.catalogVersion).toBe(String(version));
  expect(new Set(data.saved.store.getState().keys())).toEqual(wanted);
  for (const id of wanted) {
    expect(savedState(data, id)).toBe('synced');
    expect(savedFigures(data, id)).toEqual(series.get(id).observations);
  }
  expect(requests.map(({ title }) => title).sort()).toEqual(titles.toSorted());
  expect(ownRequests(data).map(({ state }) => state)).toEqual(titles.map(() => 'sent'));
  expect(new Set(ownRequests(data).map(({ reference }) => reference)).size).toBe(titles.length);
}

it('ends 1,000 random sequences with the server’s figures and each request stored once', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 5, maxLength: 40, size: 'max' }),
      async (steps) => {
        const device = new SimulatedDevice();
        const world = { device, data: await device.launch(), wanted: new Set(), titles: [] };
        for (const { name, ...choices } of steps) {
          await STEPS[name](world, choices);
          await device.clock.advance();
          expectSyncedToMatchCatalog(world);
        }

        // Nobody taps anything from here on: a network that returns must be enough.
        await device.setNetwork({ connected: false });
        device.server.recover();
        await device.setNetwork({ connected: true });
        await device.clock.advance(120_000);
        expectToEqualServer(world.data, world);

        await device.setNetwork({ connected: false });
        expectToEqualServer(await device.relaunch(), world);
      },
    ),
    { numRuns: 1000 },
  ));
