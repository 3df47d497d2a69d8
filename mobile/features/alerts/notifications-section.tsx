import { ALERT_KINDS, type AlertKind } from '@miradouro/domain/api/alerts';
import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { SwitchRow } from '../../components/choice-rows';
import { Icon, type IconName } from '../../components/icon';
import { Row } from '../../components/row';
import { Section } from '../../components/section';
import { useLanguage, useWords } from '../../lib/i18n/language';
import { useStored } from '../../lib/storage/use-stored';
import { useCatalog } from '../../lib/sync/hooks';
import { usePalette } from '../../lib/theme/palette';
import { FOLLOWED_THEMES, themesOn } from './followed-themes';
import { WANTED_KINDS } from './preferences';
import { useBlockedAlerts } from './use-blocked-alerts';
import { words } from './words';

const ICONS: Record<AlertKind, IconName> = {
  indicator: 'chart-line',
  publication: 'book-open-variant',
  figures: 'chart-bar',
};
const NAMED_THEMES = 3;

function FollowedThemesRow(): ReactNode {
  const language = useLanguage();
  const [followed] = useStored(FOLLOWED_THEMES);
  const say = words[language];
  const themeIds = themesOn('pushEnabled', followed);
  const themes = useCatalog()?.themes.filter(({ id }) => themeIds.includes(id)) ?? [];
  const names = themes
    .slice(0, NAMED_THEMES)
    .map((theme) => textOf(theme, 'name', language))
    .join(', ');
  const list =
    themes.length > NAMED_THEMES ? say.andMore(names, themes.length - NAMED_THEMES) : names;
  return (
    <Row
      icon="bell"
      title={say.followedThemes}
      detail={themeIds.length === 0 ? say.noThemes : list}
      href="/settings/followed"
    />
  );
}

export function NotificationsSection(): ReactNode {
  const say = useWords(words);
  const { accent } = usePalette();
  const [kinds, update] = useStored(WANTED_KINDS);
  const blocked = useBlockedAlerts();
  const setKind = (changed: AlertKind, on: boolean): void =>
    void update((old) =>
      ALERT_KINDS.filter((kind) => (kind === changed ? on : old.includes(kind))),
    );
  return (
    <Section title={say.notifications}>
      <Card flush>
        {ALERT_KINDS.map((kind) =>
          blocked ? (
            <Row
              key={kind}
              icon={ICONS[kind]}
              title={say.kinds[kind]}
              detail={say.enable}
              trailing={<Icon name="open-in-new" size={18} color={accent} />}
              onPress={blocked.openSettings}
            />
          ) : (
            <SwitchRow
              key={kind}
              icon={ICONS[kind]}
              title={say.kinds[kind]}
              detail={kind === 'figures' ? say.figuresDetail : undefined}
              checked={kinds.includes(kind)}
              onChange={(on) => setKind(kind, on)}
            />
          ),
        )}
        <FollowedThemesRow />
      </Card>
      {blocked?.help}
    </Section>
  );
}
