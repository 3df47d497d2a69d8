import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { Pill } from '../../../../components/ui/pill';
import { Row, Rows } from '../../../../components/ui/rows';
import { commonWords } from '../../../../components/words';
import type { ListedRelease } from '../../../../lib/desk/catalogue';
import type { Desk } from '../../../../lib/staff/visitor';
import { calendarWords } from './words';

/** A large figure over a small word, at the start of a row. */
export function DateMark({ large, small }: { large: string; small: string }): ReactNode {
  return (
    <p className="w-[4.6em] shrink-0 text-center cramped:w-auto cramped:text-left text-xs text-muted">
      <span className="block text-lg leading-tight font-semibold text-text tabular-nums">
        {large}
      </span>{' '}
      {small}
    </p>
  );
}

function ReleaseRow({ desk, release }: { desk: Desk; release: ListedRelease }): ReactNode {
  const { language, showTime } = desk;
  const words = calendarWords[language];
  const { scheduledAt, previousScheduledAt, state } = release;
  const facts = [
    showTime(scheduledAt, 'time'),
    textOf(release, 'theme', language),
    commonWords[language].indicatorCount(release.indicatorCount),
    previousScheduledAt && words.was(showTime(previousScheduledAt)),
  ];
  return (
    <Row
      href={`/admin/calendar/${release.id}`}
      leading={
        <DateMark
          large={showTime(scheduledAt, 'dayOfMonth')}
          small={showTime(scheduledAt, 'month')}
        />
      }
      title={textOf(release, 'title', language)}
      detail={facts.filter(Boolean).join(' · ')}
    >
      {state !== 'scheduled' && (
        <Pill tone={state === 'published' ? 'good' : 'waiting'}>{words.states[state]}</Pill>
      )}
    </Row>
  );
}

export function ReleaseRows({
  desk,
  releases,
}: {
  desk: Desk;
  releases: ListedRelease[];
}): ReactNode {
  return (
    <Rows>
      {releases.map((release) => (
        <ReleaseRow key={release.id} desk={desk} release={release} />
      ))}
    </Rows>
  );
}
