import { textOf } from '@miradouro/domain/language';
import { useState, type ReactNode } from 'react';
import { showSnackbar } from '../../components/snackbar';
import { useData } from '../../lib/data-context';
import { useLanguage } from '../../lib/i18n/language';
import { useServices } from '../../lib/services';
import { useStored } from '../../lib/storage/use-stored';
import { useCatalog } from '../../lib/sync/hooks';
import { FOLLOWED_THEMES, switchTheme, themesOn } from './followed-themes';
import { PermissionPrompt } from './permission-prompt';
import { PUSH_ACCESS, requestAccess } from './preferences';
import { words } from './words';

interface Following {
  themeIds: string[];
  setFollowed: (themeId: string, followed: boolean) => void;
  /** The explanation that comes before the first follow. Render it anywhere. */
  prompt: ReactNode;
}

export function useFollowing(): Following {
  const data = useData();
  const { pushGateway } = useServices();
  const language = useLanguage();
  const catalog = useCatalog();
  const [followed, update] = useStored(FOLLOWED_THEMES);
  const [{ permission }] = useStored(PUSH_ACCESS);
  const [firstThemeId, setFirstThemeId] = useState<string | null>(null);
  const say = words[language];
  const themeIds = themesOn('pushEnabled', followed);

  function nameOf(themeId: string): string {
    const theme = catalog?.themeById.get(themeId);
    return theme ? textOf(theme, 'name', language) : themeId;
  }

  async function follow(themeId: string): Promise<void> {
    setFirstThemeId(null);
    void update(switchTheme(themeId, 'pushEnabled', true));
    const allowed = await requestAccess(data, pushGateway);
    const confirmation = data.connection.isOnline() ? say.followed : say.followedOffline;
    showSnackbar((allowed ? confirmation : say.followedBlocked)(nameOf(themeId)));
  }

  function unfollow(themeId: string): void {
    // A theme that was removed has no switch, and would keep the server's record for ever.
    const removed = themeIds.filter((id) => catalog?.themeById.has(id) === false);
    for (const id of [themeId, ...removed]) void update(switchTheme(id, 'pushEnabled', false));
    showSnackbar(say.unfollowed(nameOf(themeId)));
  }

  return {
    themeIds,
    setFollowed: (themeId, on) => {
      if (!on) unfollow(themeId);
      else if (permission === 'unasked') setFirstThemeId(themeId);
      else void follow(themeId);
    },
    prompt: firstThemeId !== null && (
      <PermissionPrompt
        themeName={nameOf(firstThemeId)}
        onContinue={() => void follow(firstThemeId)}
        onCancel={() => setFirstThemeId(null)}
      />
    ),
  };
}
