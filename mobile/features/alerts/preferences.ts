import { ALERT_KINDS, type AlertKind } from '@miradouro/domain/api/alerts';
import { z } from 'zod';
import type { Data } from '../../lib/data';
import type { PushGateway } from '../../lib/push-gateway';
import type { StoredSpec } from '../../lib/storage/stored-value';

export const WANTED_KINDS: StoredSpec<AlertKind[]> = {
  key: 'alert-kinds',
  version: 1,
  schema: z.array(z.enum(ALERT_KINDS)),
  initial: ['indicator', 'publication'],
};

const accessSchema = z.object({
  permission: z.enum(['unasked', 'granted', 'denied']),
  /** Outlives the permission, since only its bearer can change or delete the server's record. */
  pushToken: z.string().nullable(),
});

export const PUSH_ACCESS: StoredSpec<z.infer<typeof accessSchema>> = {
  key: 'push-access',
  version: 1,
  schema: accessSchema,
  initial: { permission: 'unasked', pushToken: null },
};

/** Registers with the gateway, keeps its answer, and tells whether alerts are allowed. */
export async function requestAccess(data: Data, gateway: PushGateway): Promise<boolean> {
  const token = await gateway.register();
  await data.stored(PUSH_ACCESS).update(({ pushToken }) => ({
    permission: token === null ? 'denied' : 'granted',
    pushToken: token ?? pushToken,
  }));
  return token !== null;
}

/** Takes in a change made in the system's settings. It never brings up a dialog. */
export async function notePermission(
  data: Data,
  gateway: PushGateway,
  allowed: boolean,
): Promise<void> {
  const { store, update } = data.stored(PUSH_ACCESS);
  const { permission } = store.getState();
  if (allowed && permission === 'denied') await requestAccess(data, gateway);
  if (!allowed && permission === 'granted')
    await update((old) => ({ ...old, permission: 'denied' }));
}
