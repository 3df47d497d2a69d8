import type { PushGateway, ReceiveHandler } from '@miradouro/mobile/lib/push-gateway';
import type { Notifier } from '@miradouro/mobile/platform/notifier';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushGateway extends PushGateway {
  /** Pushes items to the app. */
  emit: ReceiveHandler;
}

/** Pushes only what it is told to. The permission and the taps are still the system's. */
export function createFakePushGateway(notifier: Notifier): FakePushGateway {
  const handlers = new Set<ReceiveHandler>();
  return {
    register: async () => ((await notifier.askPermission()) ? FAKE_PUSH_TOKEN : null),
    onReceive: (handler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    onOpen: notifier.onTap,
    emit: async (items) => {
      for (const handler of handlers) await handler(items);
    },
  };
}
