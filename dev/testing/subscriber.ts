import { ALERT_KINDS, type AlertKind } from '@miradouro/domain/api/alerts';
import type { Language } from '@miradouro/domain/language';
import { FOLLOWED_THEMES, switchTheme } from '@miradouro/mobile/features/alerts/followed-themes';
import { createInbox } from '@miradouro/mobile/features/alerts/inbox';
import { PUSH_ACCESS, WANTED_KINDS } from '@miradouro/mobile/features/alerts/preferences';
import { keepRegistered } from '@miradouro/mobile/features/alerts/registration';
import { collectMissed, listenForAlerts } from '@miradouro/mobile/features/alerts/server-alerts';
import type { Data } from '@miradouro/mobile/lib/data';
import type { ReceiveHandler } from '@miradouro/mobile/lib/push-gateway';
import { FAKE_PUSH_TOKEN } from '../fake-push-gateway';
import type { StandIn } from '../stand-in-api/stand-in';
import { SimulatedDevice } from './simulated-device';

const LONGEST_BACKOFF_MS = 60_000;
const english = (): Language => 'en';

/** A simulated device that has allowed notifications, and notes those that it shows. */
export class Subscriber {
  readonly shown: string[] = [];
  readonly device: SimulatedDevice;
  private data: Data;

  private constructor(device: SimulatedDevice, data: Data) {
    this.device = device;
    this.data = data;
  }

  static async create(): Promise<Subscriber> {
    const device = new SimulatedDevice();
    const data = await device.open();
    await data
      .stored(PUSH_ACCESS)
      .update(() => ({ permission: 'granted', pushToken: FAKE_PUSH_TOKEN }));
    const subscriber = new Subscriber(device, data);
    await subscriber.restart();
    return subscriber;
  }

  async restart(): Promise<void> {
    this.data = await this.device.relaunch();
    keepRegistered(this.data, english);
    listenForAlerts(this.data, this.inbox());
    await this.device.announce();
  }

  async follow(themeId: string, on = true): Promise<void> {
    void this.data.stored(FOLLOWED_THEMES).update(switchTheme(themeId, 'pushEnabled', on));
    await this.device.clock.advance();
  }

  async want(...kinds: AlertKind[]): Promise<void> {
    void this.data
      .stored(WANTED_KINDS)
      .update(() => ALERT_KINDS.filter((kind) => kinds.includes(kind)));
    await this.device.clock.advance();
  }

  publish(...items: Parameters<StandIn['announce']>): Promise<void> {
    return this.device.announce(this.device.server.announce(...items));
  }

  async goOffline(): Promise<void> {
    await this.device.setNetwork({ connected: false });
    await this.device.dropStream();
  }

  async goOnline(): Promise<void> {
    await this.device.setNetwork({ connected: true });
    await this.device.clock.advance(LONGEST_BACKOFF_MS);
    await this.device.announce();
  }

  /** Starts what the background task does, and does not wait for it. */
  collect(): void {
    void collectMissed(this.data, this.inbox(), { attempts: 1 });
  }

  private inbox(): ReceiveHandler {
    return createInbox(this.data, async ({ id }) => void this.shown.push(id), english);
  }
}
