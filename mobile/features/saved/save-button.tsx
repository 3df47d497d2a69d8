import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Chip } from '../../components/chip';
import { dotted } from '../../components/dotted';
import { useData } from '../../lib/data-context';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog, useOnline } from '../../lib/sync/hooks';
import { isOnDisk } from '../../lib/sync/saved-store';
import { useSaving } from './use-saving';
import { words } from './words';

/** Says "Saved" only once the figures are on the disk. */
export function SaveButton({ indicatorId: id }: { indicatorId: string }): ReactNode {
  const language = useLanguage();
  const online = useOnline();
  const indicator = useCatalog()?.indicatorById.get(id);
  const entry = useStore(useData().saved.store, (entries) => entries.get(id));
  const saving = useSaving();
  if (!indicator) return null;

  const say = words[language];
  const save = (): void => void saving.saveShown(id);
  const remove = (): void => saving.remove([id], say.removed(textOf(indicator, 'name', language)));
  if (!entry) {
    return (
      <Chip icon="bookmark-outline" label={say.save} spokenLabel={say.saveSpoken} onPress={save} />
    );
  }
  if (isOnDisk(entry)) {
    return <Chip selected icon="bookmark-check" label={say.saved} onPress={remove} />;
  }
  if (entry.failure) {
    const label = dotted(say.notSaved, say.retry);
    return <Chip icon="alert-circle-outline" label={label} onPress={save} />;
  }
  return <Chip icon="clock-outline" label={online ? say.saving : say.waiting} onPress={remove} />;
}
