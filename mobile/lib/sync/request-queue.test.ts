import { describe, expect, it } from 'vitest';
import { json } from '../../../dev/stand-in-api/routes';
import { ownRequests, requestTitled } from '../../../dev/testing/device-state';
import { SimulatedDevice } from '../../../dev/testing/simulated-device';

const DAY = 24 * 60 * 60 * 1000;
const BANANAS = requestTitled('Banana exports');

async function launched() {
  const device = new SimulatedDevice();
  return { device, server: device.server, data: await device.launch() };
}

describe('a request', () => {
  it('is stored once when its reply is lost', async () => {
    const { device, server, data } = await launched();
    server.inject('lost-reply', { path: '/requests', times: 2 });
    await data.requests.submit(BANANAS);
    await device.clock.advance(3000);
    expect(ownRequests(data)).toMatchObject([{ state: 'sent', reference: 'R-2026-0001' }]);
    expect(server.records.requests).toMatchObject([BANANAS]);
  });

  it('is not sent when it cannot be put on the disk', async () => {
    const { device, server, data } = await launched();
    device.diskIsFull = true;
    expect(await data.requests.submit(BANANAS)).toEqual({ problem: 'storage' });
    await device.clock.advance();
    expect([ownRequests(data), server.records.requests]).toEqual([[], []]);
  });

  it('fails on a refusal, keeps its text, and is replaced by its edited form', async () => {
    const { device, server, data } = await launched();
    server.inject({ status: 429 }, { path: '/requests', times: 1 });
    const { localId } = await data.requests.submit(BANANAS);
    await device.clock.advance(600_000);
    expect(ownRequests(data)).toMatchObject([{ state: 'failed', request: BANANAS }]);
    const edited = { ...BANANAS, description: 'By month' };
    await data.requests.submit(edited, localId);
    await device.clock.advance();
    expect(ownRequests(data)).toMatchObject([{ state: 'sent', request: edited }]);
  });

  it('blocks its title for 24 hours, whatever the case and spacing', async () => {
    const { device, data } = await launched();
    const again = () => data.requests.submit(requestTitled('BANANA   exports'));
    const [, doubleTap] = await Promise.all([data.requests.submit(BANANAS), again()]);
    expect(doubleTap).toEqual({ problem: 'duplicate' });
    await device.clock.advance(DAY - 1);
    expect(await again()).toEqual({ problem: 'duplicate' });
    await device.clock.advance(1);
    expect(await again()).toHaveProperty('localId');
  });

  it('is not lost when two tabs queue one each', async () => {
    const { device, server, data } = await launched();
    const otherTab = await device.launch();
    await device.setNetwork({ connected: false });
    await Promise.all([
      data.requests.submit(BANANAS),
      otherTab.requests.submit(requestTitled('Wine exports')),
    ]);
    expect(ownRequests(data)).toHaveLength(2);
    await device.relaunch();
    await device.setNetwork({ connected: true });
    expect(server.records.requests).toHaveLength(2);
  });

  it("keeps the authority's status and reply for reading offline", async () => {
    const { device, server, data } = await launched();
    const { localId } = await data.requests.submit(BANANAS);
    await device.clock.advance();
    const progress = {
      localId,
      reference: 'R-2026-0001',
      status: 'planned',
      reply: 'From March.',
      updatedAt: '2027-01-08T09:00:00.000Z',
    };
    server.inject({ reply: json({ requests: [progress] }) }, { path: '/requests' });
    await data.requests.sync();
    await device.setNetwork({ connected: false });
    expect(ownRequests(await device.relaunch())).toMatchObject([{ progress }]);
  });
});
