import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { useWords } from '../../lib/i18n/language';
import { useSettings } from '../../lib/settings/use-settings';
import { HelpSection } from '../about/help-section';
import { NotificationsSection } from '../alerts/notifications-section';
import { OfflineSection } from '../offline/offline-section';
import { words } from './words';

export function SettingsScreen(): ReactNode {
  const say = useWords(words);
  const { language, appearance } = useSettings();
  return (
    <Screen title={say.settings}>
      <Section title={say.general}>
        <Card flush>
          <Row
            icon="translate"
            title={say.language}
            value={say.languages[language]}
            href="/settings/language"
          />
          <Row
            icon="theme-light-dark"
            title={say.appearance}
            value={say.appearances[appearance]}
            href="/settings/appearance"
          />
        </Card>
      </Section>
      <NotificationsSection />
      <OfflineSection />
      <HelpSection />
    </Screen>
  );
}
