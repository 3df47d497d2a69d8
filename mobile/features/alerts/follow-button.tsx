import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { Chip } from '../../components/chip';
import { useWords } from '../../lib/i18n/language';
import { useBlockedAlerts } from './use-blocked-alerts';
import { useFollowing } from './use-following';
import { words } from './words';

/** For a row of chips. */
export function FollowButton({ themeId }: { themeId: string }): ReactNode {
  const say = useWords(words);
  const { themeIds, setFollowed, prompt } = useFollowing();
  const blocked = useBlockedAlerts();
  const followed = themeIds.includes(themeId);
  return (
    <>
      <Chip
        icon={followed ? 'bell-ring' : 'bell-outline'}
        label={followed ? say.following : say.follow}
        spokenLabel={followed ? say.followingSpoken : say.follow}
        selected={followed}
        onPress={() => setFollowed(themeId, !followed)}
      />
      {followed && blocked && (
        <Button
          kind="accent"
          icon="bell-off-outline"
          label={say.enable}
          onPress={blocked.openSettings}
        />
      )}
      {prompt}
      {blocked?.help}
    </>
  );
}
