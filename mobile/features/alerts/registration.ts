import type { AlertKind, Announcement } from '@miradouro/domain/api/alerts';
import type { Language } from '@miradouro/domain/language';
import { z } from 'zod';
import type { CallOptions } from '../../lib/api/client';
import type { Data } from '../../lib/data';
import { SETTINGS } from '../../lib/settings/settings';
import type { StoredSpec } from '../../lib/storage/stored-value';
import { coalesce } from '../../lib/sync/coalesce';
import { FOLLOWED_THEMES, themesOn } from './followed-themes';
import { PUSH_ACCESS, WANTED_KINDS } from './preferences';

const NO_RECORD = 'none';
export const LOST_RECORD = 'lost';

const registrationSchema = z.object({
  /** What the server holds for this device, as JSON. Null while that is in doubt. */
  record: z.string().nullable(),
  /** For each topic (a kind of item in a theme), the catalog version after which it alerts. */
  since: z.record(z.string(), z.number()),
  /** Every item up to this catalog version has been received. */
  cursor: z.number(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const REGISTRATION: StoredSpec<Registration> = {
  key: 'alert-registration',
  version: 1,
  schema: registrationSchema,
  initial: { record: NO_RECORD, since: {}, cursor: 0 },
};

const topicOf = (themeId: string, kind: AlertKind): string => `${themeId}:${kind}`;

/** Whether the server has, or may have, a record of this device. */
export function isInUse({ record }: Registration): boolean {
  return record !== NO_RECORD;
}

export function hasTopics({ since }: Registration): boolean {
  return Object.keys(since).length > 0;
}

export function isFollowed(item: Announcement, { since }: Registration): boolean {
  return Number(item.catalogVersion) > (since[topicOf(item.themeId, item.kind)] ?? Infinity);
}

function choicesOf(data: Data): { themeIds: string[]; kinds: AlertKind[] } {
  return {
    themeIds: themesOn('pushEnabled', data.stored(FOLLOWED_THEMES).store.getState()),
    kinds: data.stored(WANTED_KINDS).store.getState(),
  };
}

function wantedTopics(data: Data): string[] {
  const { themeIds, kinds } = choicesOf(data);
  return themeIds.flatMap((themeId) => kinds.map((kind) => topicOf(themeId, kind)));
}

function watchAll(
  stores: { subscribe: (listener: () => void) => () => void }[],
  listener: () => void,
): () => void {
  const subscriptions = stores.map((store) => store.subscribe(listener));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** An unfollow counts at once, with or without a network. */
function dropUnwantedTopics(data: Data): void {
  const { store, update } = data.stored(REGISTRATION);
  const wanted = wantedTopics(data);
  const topics = Object.entries(store.getState().since);
  const kept = topics.filter(([topic]) => wanted.includes(topic));
  if (kept.length === topics.length) return;
  void update((old) => ({ ...old, record: null, since: Object.fromEntries(kept) }));
}

/** Brings the server's record in line with the user's choices. Tells whether it now is. */
export async function sendRegistration(
  data: Data,
  language: Language,
  options?: CallOptions,
): Promise<boolean> {
  const { store, update } = data.stored(REGISTRATION);
  const { pushToken } = data.stored(PUSH_ACCESS).store.getState();
  const device = { pushToken, language, ...choicesOf(data) };
  const record = device.themeIds.length > 0 ? JSON.stringify(device) : NO_RECORD;
  if (pushToken === null || record === store.getState().record) return true;

  // A topic that is dropped and chosen again during the call must not start from this reply.
  const asked = wantedTopics(data);
  let unbroken = asked;
  const stopWatching = watchAll(
    [data.stored(FOLLOWED_THEMES).store, data.stored(WANTED_KINDS).store],
    () => {
      unbroken = wantedTopics(data).filter((topic) => unbroken.includes(topic));
    },
  );
  // The call may take effect even if its reply never comes.
  await update((old) => ({ ...old, record: null }));
  const version = await data.api.putDevice(device, pushToken, options).then(Number, () => null);
  stopWatching();
  if (version === null) return false;

  await update((old) => ({
    record: unbroken.length === asked.length ? record : null,
    since: Object.fromEntries(unbroken.map((topic) => [topic, old.since[topic] ?? version])),
    // Items of a new topic that overtook the reply were passed over, so the cursor goes back.
    cursor: hasTopics(old) ? Math.min(old.cursor, version) : version,
  }));
  return true;
}

/** The stored choices are the queue: whatever differs from the server's record is still to send. */
export function keepRegistered(data: Data, language: () => Language): () => void {
  const send = coalesce(() => sendRegistration(data, language()));
  function review(): void {
    dropUnwantedTopics(data);
    void send();
  }
  review();

  // Only once, or a server that never accepts the token would be called without pause.
  const stopAwaitingLoss = data.stored(REGISTRATION).store.subscribe(({ record }) => {
    if (record !== LOST_RECORD) return;
    stopAwaitingLoss();
    void send();
  });
  const choices = [
    data.stored(FOLLOWED_THEMES).store,
    data.stored(WANTED_KINDS).store,
    data.stored(PUSH_ACCESS).store,
    data.stored(SETTINGS).store,
  ];
  // The connection reports at each sync, which gives a refused call another chance.
  const stopWatching = watchAll([...choices, data.connection.store], review);
  return () => {
    stopAwaitingLoss();
    stopWatching();
  };
}
