import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { Card } from '../../../../../components/ui/card';
import { Link } from '../../../../../components/ui/link';
import { decisionWords } from './decision-words';
import type { Review } from './review';

export function EmbargoCard({ desk, preview }: Review): ReactNode {
  const { language, showTime, timeZone } = desk;
  const { state, dueAt, releaseId } = preview.draft;
  if (state !== 'scheduled' || !dueAt) return null;
  const words = decisionWords[language];
  const release = preview.structure.before.releases.get(releaseId ?? '');
  return (
    <Card padded>
      <div>
        <h2 className="eyebrow">{words.embargoedUntil}</h2>
        <p className="my-1 flex flex-wrap items-baseline gap-x-3">
          <span className="text-4xl font-light tabular-nums sm:text-6xl">
            {showTime(dueAt, 'time')}
          </span>{' '}
          <span className="min-w-0">{`${showTime(dueAt, 'fullDay')} · ${timeZone}`}</span>
        </p>
        <p className="text-sm text-muted">
          {words.locked}
          {release && (
            <>
              {` ${words.tiedTo} `}
              <Link href={`/admin/calendar/${release.id}`} className="link">
                {textOf(release, 'title', language)}
              </Link>
              .
            </>
          )}
        </p>
      </div>
    </Card>
  );
}
