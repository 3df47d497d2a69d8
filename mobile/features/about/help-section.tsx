import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../components/card';
import { SwitchRow } from '../../components/choice-rows';
import { Row } from '../../components/row';
import { Section } from '../../components/section';
import { useData } from '../../lib/data-context';
import { useWords } from '../../lib/i18n/language';
import { useChangeSettings, useSettings } from '../../lib/settings/use-settings';
import { words as requestWords } from '../requests/words';
import { words } from './words';

export function HelpSection(): ReactNode {
  const say = useWords(words);
  const { request, myRequests } = useWords(requestWords);
  const { shareUsage } = useSettings();
  const changeSettings = useChangeSettings();
  const requests = useStore(useData().requests.store);
  const unsent = [...requests.values()].filter(({ state }) => state !== 'sent').length;
  return (
    <>
      <Section title={say.privacy}>
        <Card flush>
          <SwitchRow
            icon="shield-check"
            title={say.shareUsage}
            detail={say.shareUsageDetail}
            checked={shareUsage}
            onChange={(checked) => changeSettings({ shareUsage: checked })}
          />
        </Card>
      </Section>
      <Section title={say.help}>
        <Card flush>
          <Row icon="message-plus" title={request} href="/settings/request" />
          <Row
            icon="inbox"
            title={myRequests}
            value={unsent > 0 ? say.unsent(unsent) : undefined}
            href="/settings/requests"
          />
          <Row icon="information" title={say.about} href="/settings/about" />
        </Card>
      </Section>
    </>
  );
}
