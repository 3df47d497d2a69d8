import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { Link } from '../../../../components/ui/link';
import { Pill, type Tone } from '../../../../components/ui/pill';
import { Row, Rows } from '../../../../components/ui/rows';
import { commonWords } from '../../../../components/words';
import { nameIndicators } from '../../../../lib/desk/catalogue';
import type { Readiness, ReleaseReadiness } from '../../../../lib/publishing/readiness';
import type { Desk } from '../../../../lib/staff/visitor';
import { DateMark } from '../calendar/release-rows';
import { overviewWords } from './words';

const NAMES_SHOWN = 2;
const TONES: Record<Readiness, Tone> = {
  published: 'good',
  ready: 'planned',
  partial: 'waiting',
  drafted: 'waiting',
  missing: 'bad',
};

async function DueRelease({
  desk,
  release,
}: {
  desk: Desk;
  release: ReleaseReadiness;
}): Promise<ReactNode> {
  const { language, showTime } = desk;
  const words = overviewWords[language];
  const { scheduledAt, readiness, missingIndicatorIds } = release;
  const named = await nameIndicators(missingIndicatorIds.slice(0, NAMES_SHOWN));
  const names = named.map((indicator) => textOf(indicator, 'name', language)).join('; ');
  const detail = (
    <>
      {commonWords[language].indicatorCount(release.indicatorCount)}
      {names && ` · ${words.missing(names, missingIndicatorIds.length - named.length)}`}
      {release.drafts.map(({ id, title }) => (
        <Link key={id} href={`/admin/drafts/${id}`} className="link relative block w-fit py-1">
          {`${words.draft}: ${title}`}
        </Link>
      ))}
    </>
  );
  return (
    <Row
      href={`/admin/calendar/${release.id}`}
      leading={
        <DateMark large={showTime(scheduledAt, 'time')} small={showTime(scheduledAt, 'shortDay')} />
      }
      title={textOf(release, 'title', language)}
      detail={detail}
    >
      <Pill tone={TONES[readiness]}>{words.readiness[readiness]}</Pill>
    </Row>
  );
}

export function DueReleases({
  desk,
  releases,
}: {
  desk: Desk;
  releases: ReleaseReadiness[];
}): ReactNode {
  return (
    <Rows>
      {releases.map((release) => (
        <DueRelease key={release.id} desk={desk} release={release} />
      ))}
    </Rows>
  );
}
