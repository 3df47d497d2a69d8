import type { Release } from '@miradouro/domain/api/releases';
import { formatTime, spellDate } from '@miradouro/domain/dates';
import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { dotted } from '../../components/dotted';
import { IndicatorRow } from '../../components/indicator-row';
import { MarkerLegend } from '../../components/marker-legend';
import { Row } from '../../components/row';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { usePalette } from '../../lib/theme/palette';
import { themeLook } from '../../lib/theme/theme-look';
import { formatEarlierDate } from './schedule';
import { words } from './words';
import { ZoneNote } from './zone-note';

interface ReleaseSheetProps {
  /** Undefined when a link names a release that is no longer ahead. */
  release: Release | undefined;
  onClose: () => void;
}

export function ReleaseSheet({ release, onClose }: ReleaseSheetProps): ReactNode {
  const language = useLanguage();
  const palette = usePalette();
  const catalog = useCatalog();
  const say = words[language];
  if (!release) {
    return (
      <Sheet visible title={say.gone} onClose={onClose}>
        <Text tone="muted">{say.goneHint}</Text>
      </Sheet>
    );
  }

  const theme = catalog?.themeById.get(release.themeId);
  const indicators = release.indicatorIds.flatMap((id) => catalog?.indicatorById.get(id) ?? []);
  return (
    <Sheet visible title={textOf(release, 'title', language)} onClose={onClose}>
      <Card flush>
        <Row
          icon="calendar-clock"
          title={spellDate(release.scheduledAt, language)}
          detail={dotted(formatTime(release.scheduledAt), formatEarlierDate(release, language))}
          trailing={
            release.state === 'postponed' && <StatusPill tone="stale" label={say.postponed} />
          }
        />
        {theme && (
          <Row
            {...themeLook(theme, palette)}
            title={textOf(theme, 'name', language)}
            detail={say.theme}
            href={`/themes/${theme.id}`}
          />
        )}
      </Card>
      <ZoneNote />
      <Section title={say.willUpdate}>
        {indicators.length === 0 ? (
          <Text tone="muted">{say.noIndicators}</Text>
        ) : (
          <Card flush>
            {indicators.map((indicator) => (
              <IndicatorRow key={indicator.id} indicator={indicator} />
            ))}
          </Card>
        )}
        <MarkerLegend indicators={indicators} />
      </Section>
    </Sheet>
  );
}
