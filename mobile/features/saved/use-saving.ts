import { useQueryClient } from '@tanstack/react-query';
import { showSnackbar } from '../../components/snackbar';
import { useData } from '../../lib/data-context';
import { useWords } from '../../lib/i18n/language';
import type { SeriesCopy } from '../../lib/sync/series-copy';
import { seriesKey } from '../../lib/sync/series-queries';
import { announce } from '../../platform/announce';
import { tick } from '../../platform/haptics';
import { words as offlineWords } from '../offline/words';
import { words } from './words';

/** What the user does to saved indicators, each with a word on how it went. */
interface Saving {
  saveAll: (ids: string[]) => Promise<void>;
  /** Saves the figures on screen, which needs no network. */
  saveShown: (id: string) => Promise<void>;
  retry: (id: string) => Promise<void>;
  syncNow: () => Promise<void>;
  /** Offers Undo beside the message. */
  remove: (ids: string[], message: string) => void;
}

export function useSaving(): Saving {
  const say = useWords(words);
  const { storageFailing } = useWords(offlineWords);
  const { saved, downloads, connection, sync } = useData();
  const queries = useQueryClient();

  function explainFailure(): void {
    const entries = [...saved.store.getState().values()];
    if (entries.some(({ failure }) => failure === 'storage')) showSnackbar(storageFailing);
    else showSnackbar(connection.isOnline() ? say.notSynced : say.syncsLater);
  }

  return {
    saveAll: async (ids) =>
      (await downloads.save(ids)) ? showSnackbar(say.savedMany(ids.length)) : explainFailure(),
    saveShown: async (id) => {
      tick();
      const copy = queries.getQueryData<SeriesCopy>(seriesKey(id)) ?? null;
      return (await downloads.keep([{ id, copy }])) ? announce(say.saved) : explainFailure();
    },
    retry: async (id) =>
      (await downloads.update([id])) ? announce(say.states.synced) : explainFailure(),
    syncNow: async () => ((await sync.syncNow()) ? showSnackbar(say.upToDate) : explainFailure()),
    remove: (ids, message) => {
      const entries = ids.flatMap((id) => saved.get(id) ?? []);
      void saved.remove(ids);
      showSnackbar(message, { label: say.undo, onPress: () => void downloads.keep(entries) });
    },
  };
}
