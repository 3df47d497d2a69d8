import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Row } from '../../components/row';
import { StatusPill } from '../../components/status-pill';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { usePalette } from '../../lib/theme/palette';
import { themeLook } from '../../lib/theme/theme-look';
import { formatSchedule } from './schedule';
import { useUpcoming } from './use-upcoming';
import { words } from './words';
import { ZoneNote } from './zone-note';

const SHOWN = 3;

export function ComingUp(): ReactNode {
  const language = useLanguage();
  const palette = usePalette();
  const catalog = useCatalog();
  const releases = useUpcoming()?.slice(0, SHOWN) ?? [];
  if (releases.length === 0) return null;

  const say = words[language];
  return (
    <>
      <Card
        flush
        icon="calendar-clock"
        title={say.comingUp}
        trailing={<Button kind="text" label={say.calendar} href="/calendar" />}
      >
        {releases.map((release) => (
          <Row
            key={release.id}
            {...themeLook(catalog?.themeById.get(release.themeId), palette)}
            title={textOf(release, 'title', language)}
            detail={formatSchedule(release, language)}
            href={`/calendar?release=${release.id}`}
            trailing={
              release.state === 'postponed' && <StatusPill tone="stale" label={say.postponed} />
            }
          />
        ))}
      </Card>
      <ZoneNote />
    </>
  );
}
