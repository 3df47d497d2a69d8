import type { ReactNode } from 'react';
import { CatalogGate } from '../../components/catalog-gate';
import { SwitchRow } from '../../components/choice-rows';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useWords } from '../../lib/i18n/language';
import { ThemeChoices } from '../calendar/theme-choices';
import { words as settingsWords } from '../settings/words';
import { NothingPublished } from '../themes/nothing-published';
import { useBlockedAlerts } from './use-blocked-alerts';
import { useFollowing } from './use-following';
import { words } from './words';

export function FollowedThemesScreen(): ReactNode {
  const say = useWords(words);
  const { themeIds, setFollowed, prompt } = useFollowing();
  const blocked = useBlockedAlerts();
  return (
    <Screen
      title={say.followedThemes}
      subtitle={say.followedHint}
      back="/settings"
      breadcrumb={useWords(settingsWords).settings}
    >
      {blocked && (
        <Notice
          icon="bell-off-outline"
          message={say.blocked}
          action={{ label: say.enable, onPress: blocked.openSettings }}
        />
      )}
      <CatalogGate>
        {({ themes }) =>
          themes.length === 0 ? (
            <NothingPublished />
          ) : (
            <ThemeChoices Choice={SwitchRow} chosen={themeIds} onChange={setFollowed} />
          )
        }
      </CatalogGate>
      <Text variant="small" tone="muted">
        {say.privacy}
      </Text>
      {prompt}
      {blocked?.help}
    </Screen>
  );
}
