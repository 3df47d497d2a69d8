import { z } from 'zod';
import type { Data } from '../../lib/data';
import type { PushGateway, ReceiveHandler } from '../../lib/push-gateway';
import type { StoredSpec } from '../../lib/storage/stored-value';
import { defineBackgroundTask } from '../../platform/background';
import { notifier } from '../../platform/notifications';
import { randomId } from '../../platform/random-id';
import { deviceLanguage } from './device-language';
import { createInbox } from './inbox';
import { isInUse, REGISTRATION, sendRegistration } from './registration';
import { collectMissed, listenForAlerts } from './server-alerts';

const SECRET: StoredSpec<string> = {
  key: 'push-secret',
  version: 1,
  schema: z.string(),
  initial: '',
};

async function secretOf(data: Data): Promise<string> {
  const { store, update } = data.stored(SECRET);
  if (store.getState() === '') await update(() => randomId());
  return store.getState();
}

/** The system allows a few seconds, and runs the task again later. */
async function collectInBackground(data: Data): Promise<boolean> {
  const once = { attempts: 1 };
  const registered = await sendRegistration(data, deviceLanguage(data), once);
  const receive = createInbox(data, notifier.show, () => deviceLanguage(data));
  return (await collectMissed(data, receive, once)) !== null && registered;
}

/**
 * Alerts from the authority's own server, with a random secret as the push token.
 * It defines the background task, so the entry point must call it at module scope.
 */
export function createServerGateway(opening: Promise<Data>): PushGateway {
  const task = defineBackgroundTask('collect-alerts', () => opening.then(collectInBackground));
  // Made ahead of need, so that two tabs granted permission together do not each make one.
  void opening.then(secretOf);

  function listen(data: Data, handler: ReceiveHandler): () => void {
    const { store } = data.stored(REGISTRATION);
    const schedule = (): void => void task?.setScheduled(isInUse(store.getState()));
    const stopScheduling = store.subscribe(
      (now, before) => isInUse(now) !== isInUse(before) && schedule(),
    );
    const stopListening = listenForAlerts(data, handler);
    schedule();
    return () => {
      stopScheduling();
      stopListening();
    };
  }

  return {
    register: async () => ((await notifier.askPermission()) ? opening.then(secretOf) : null),
    onReceive: (handler) => {
      const listening = opening.then((data) => listen(data, handler));
      return () => void listening.then((stop) => stop());
    },
    onOpen: notifier.onTap,
  };
}
