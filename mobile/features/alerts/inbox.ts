import type { Language } from '@miradouro/domain/language';
import { z } from 'zod';
import type { Data } from '../../lib/data';
import type { ReceiveHandler } from '../../lib/push-gateway';
import type { StoredSpec } from '../../lib/storage/stored-value';
import type { Notifier } from '../../platform/notifier';
import { composeAlerts } from './compose';
import { isFollowed, REGISTRATION } from './registration';
import { words } from './words';

/** The key and catalog version of each item that has alerted, oldest first. */
const ALERTED: StoredSpec<[string, number][]> = {
  key: 'alerted-items',
  version: 1,
  schema: z.array(z.tuple([z.string(), z.number()])),
  initial: [],
};

/** A catalog version is a time. An item this far behind the cursor cannot come again. */
const REMEMBERED_MS = 7 * 24 * 60 * 60 * 1000;

/** Shows the items that the user follows, each at most once. */
export function createInbox(
  data: Data,
  show: Notifier['show'],
  language: () => Language,
): ReceiveHandler {
  const alerted = data.stored(ALERTED);
  return async (items) => {
    const registration = data.stored(REGISTRATION).store.getState();
    const known = new Map(alerted.store.getState());
    const fresh = [];
    for (const item of items) {
      if (known.has(item.key) || !isFollowed(item, registration)) continue;
      known.set(item.key, Number(item.catalogVersion));
      fresh.push(item);
    }
    if (fresh.length === 0) return;

    // On the disk before it shows, so that neither a crash nor a full disk can repeat an alert.
    const recent = [...known].filter(
      ([, version]) => version > registration.cursor - REMEMBERED_MS,
    );
    if (!(await alerted.update(() => recent))) return;
    const themes = data.published.store.getState().catalog?.themes ?? [];
    for (const alert of composeAlerts(fresh, themes, language())) {
      await show(alert, words[language()].followedThemes).catch((error: unknown) =>
        console.warn('An alert could not be shown.', error),
      );
    }
  };
}
