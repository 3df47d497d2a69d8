import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { commonWords } from '../../../../../components/words';
import type { ReleaseRecord } from '../../../../../lib/publishing/structure';
import { decisionWords } from './decision-words';
import type { Review } from './review';

const LINES_SHOWN = 5;

/** The releases that a draft has new figures for. */
export function ReleaseLines({ desk, preview }: Pick<Review, 'desk' | 'preview'>): ReactNode {
  const { language, showTime } = desk;
  const unlisted = preview.releasesAhead.length - LINES_SHOWN;
  const lacking = ({ awaitedIds }: ReleaseRecord, drafted: string[]): number =>
    awaitedIds.filter(
      (id) => !drafted.includes(id) && !preview.structure.after.indicators.get(id)?.retiredAt,
    ).length;
  return (
    <>
      {preview.releasesAhead.slice(0, LINES_SHOWN).map(({ release, indicatorIds }) => (
        <span key={release.id} className="block">
          <span className="font-semibold text-text">{textOf(release, 'title', language)}</span>
          {` · ${showTime(release.scheduledAt)} · ${commonWords[language].indicatorCount(indicatorIds.length)}`}
          {lacking(release, indicatorIds) > 0 && (
            <span className="font-semibold text-accent">{` · ${decisionWords[language].lacks(lacking(release, indicatorIds))}`}</span>
          )}
        </span>
      ))}
      {unlisted > 0 && (
        <span className="block">{decisionWords[language].laterReleases(unlisted)}</span>
      )}
    </>
  );
}
