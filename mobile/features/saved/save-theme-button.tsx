import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Chip } from '../../components/chip';
import { useData } from '../../lib/data-context';
import { useWords } from '../../lib/i18n/language';
import { useCatalog, useOnline } from '../../lib/sync/hooks';
import { isOnDisk } from '../../lib/sync/saved-store';
import { useSaving } from './use-saving';
import { words } from './words';

export function SaveThemeButton({ themeId }: { themeId: string }): ReactNode {
  const say = useWords(words);
  const online = useOnline();
  const indicators = useCatalog()?.indicators ?? [];
  const saved = useStore(useData().saved.store);
  const saving = useSaving();
  const ids = indicators.filter((indicator) => indicator.themeId === themeId).map(({ id }) => id);
  if (ids.length === 0) return null;

  const entries = ids.flatMap((id) => saved.get(id) ?? []);
  const done = entries.filter(isOnDisk).length;
  const remove = (): void => saving.remove(ids, say.removedMany(ids.length));
  if (done === ids.length) {
    return <Chip selected icon="bookmark-check" label={say.themeSaved} onPress={remove} />;
  }
  if (entries.length === ids.length && !entries.some(({ failure }) => failure)) {
    const label = online ? say.savingSome(done, ids.length) : say.waiting;
    return <Chip icon="clock-outline" label={label} onPress={remove} />;
  }
  return <Chip icon="download" label={say.saveTheme} onPress={() => void saving.saveAll(ids)} />;
}
