import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { Subscriber } from '../../../dev/testing/subscriber';

let user, server;
beforeEach(async () => {
  user = await Subscriber.create();
  server = user.device.server;
});

const records = () => [...server.records.devices.values()];

test('the server hears nothing of a device until it follows, and forgets it after', async () => {
  expect(server.calls.filter(({ path }) => path.includes('/devices'))).toEqual([]);
  await user.follow('tourism');
  expect(records()).toEqual([
    {
      pushToken: 'fake-push-token',
      language: 'en',
      themeIds: ['tourism'],
      kinds: ['indicator', 'publication'],
    },
  ]);
  await user.goOffline();
  await user.follow('tourism', false);
  await user.restart();
  await user.goOnline();
  expect(records()).toEqual([]);
});

test('a record is deleted even if the reply that made it was lost', async () => {
  server.inject('lost-reply', { path: '/devices', times: 1 });
  await user.follow('tourism');
  await user.follow('tourism', false);
  expect(records()).toHaveLength(1);
  await user.restart();
  expect(records()).toEqual([]);
});

test('only followed themes and wanted kinds alert, and nothing from before', async () => {
  await user.publish({ itemId: 'earlier' });
  await user.follow('tourism');
  await user.publish(
    { itemId: 'guests' },
    { itemId: 'deaths', themeId: 'population' },
    { itemId: 'nights', kind: 'figures' },
  );
  await user.want('indicator', 'figures');
  await user.follow('population');
  await user.restart();
  await user.publish({ itemId: 'beds', kind: 'figures' }, { itemId: 'book', kind: 'publication' });
  expect(user.shown).toEqual(['indicator:guests', 'figures:beds']);
});

test('choices made offline survive a restart, and bring nothing from before them', async () => {
  await user.follow('tourism');
  await user.goOffline();
  await user.publish(
    { itemId: 'missed' },
    { itemId: 'deaths', themeId: 'population' },
    { itemId: 'nights', kind: 'figures' },
  );
  await user.follow('population');
  await user.want('indicator', 'figures');
  await user.restart();
  await user.goOnline();
  await user.publish({ itemId: 'births', themeId: 'population' });
  expect(user.shown).toEqual(['indicator:missed', 'indicator:births']);
});

test('an item that overtakes the reply to a follow still alerts', async () => {
  await user.follow('population');
  server.inject({ delay: 5000 }, { path: '/devices', times: 1 });
  await user.follow('tourism');
  await user.publish({ itemId: 'guests' }, { itemId: 'deaths', themeId: 'population' });
  await user.device.clock.advance(5000);
  expect(user.shown).toEqual(['indicator:deaths', 'indicator:guests']);
});

test('a slow reply does not cover a time in which the theme was unfollowed', async () => {
  server.inject({ delay: 5000 }, { path: '/devices', times: 1 });
  await user.follow('tourism');
  await user.follow('tourism', false);
  await user.publish({ itemId: 'between' });
  await user.follow('tourism');
  await user.device.clock.advance(5000);
  await user.publish({ itemId: 'after' });
  expect(user.shown).toEqual(['indicator:after']);
});

test.each([429, 503])(
  'a live item does not carry the cursor past one missed in a %i',
  async (status) => {
    await user.follow('tourism');
    await user.goOffline();
    await user.publish({ itemId: 'missed' });
    server.inject({ status }, { path: '/alerts' });
    await user.goOnline();
    await user.publish({ itemId: 'live' });
    server.recover();
    await user.restart();
    expect(user.shown.sort()).toEqual(['indicator:live', 'indicator:missed']);
  },
);

test('a device that the server has lost registers again', async () => {
  await user.follow('tourism');
  server.records.devices.clear();
  await user.restart();
  expect(records()).toHaveLength(1);
});

test('a server that always refuses the token is not called in a loop', async () => {
  server.inject({ status: 401 }, { path: '/alerts', times: 50 });
  await user.follow('tourism');
  expect(server.calls.filter(({ method }) => method === 'PUT').length).toBeLessThan(4);
});

test('a full disk cannot make an alert show twice', async () => {
  await user.follow('tourism');
  user.device.diskIsFull = true;
  server.inject({ status: 429 }, { path: '/alerts', times: 1 });
  await user.restart();
  await user.publish({ itemId: 'guests' });
  user.device.diskIsFull = false;
  await user.restart();
  expect(user.shown).toEqual(['indicator:guests']);
});

test('whatever happens, a followed item alerts once and no other item does', async () => {
  const step = fc.constantFrom(
    'publish',
    'publish',
    'toggle',
    'offline',
    'online',
    'restart',
    'collect',
    'slow',
    'lost',
    'wait',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), async (steps) => {
      const user = await Subscriber.create();
      const { server, clock } = user.device;
      await user.follow('tourism');
      const [owed, allowed] = [[], []];
      let followsPopulation = false;
      const actions = {
        publish: (n) => {
          owed.push(`indicator:t${n}`);
          if (followsPopulation) allowed.push(`indicator:p${n}`);
          return user.publish({ itemId: `t${n}` }, { itemId: `p${n}`, themeId: 'population' });
        },
        toggle: () => user.follow('population', (followsPopulation = !followsPopulation)),
        offline: () => user.goOffline(),
        online: () => user.goOnline(),
        restart: () => user.restart(),
        collect: () => user.collect(),
        slow: () => server.inject({ delay: 3000 }, { path: '/devices', times: 1 }),
        lost: () => server.inject('lost-reply', { path: '/devices', times: 1 }),
        wait: () => clock.advance(2000),
      };
      for (const [n, name] of steps.entries()) await actions[name](n);
      server.recover();
      await user.goOnline();
      await actions.publish('last');
      if (followsPopulation) expect(user.shown).toContain('indicator:plast');

      expect(new Set(user.shown).size).toBe(user.shown.length);
      expect(user.shown.filter((id) => !allowed.includes(id)).sort()).toEqual(owed.sort());
    }),
    { numRuns: 200 },
  );
});
