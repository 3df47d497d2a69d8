import { useWords } from '../lib/i18n/language';
import { useRefresh } from '../lib/sync/hooks';
import { announce } from '../platform/announce';
import { showSnackbar } from './snackbar';
import { words } from './words';

/** A sync that the reader asked for, and so hears the result of. */
export function useAnnouncedRefresh(): () => Promise<void> {
  const say = useWords(words);
  const refresh = useRefresh();
  return async () => ((await refresh()) ? announce(say.refreshed) : showSnackbar(say.notRefreshed));
}
