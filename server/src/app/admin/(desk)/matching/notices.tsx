import type { ReactNode } from 'react';
import { Notice } from '../../../../components/ui/notice';
import { useViewer } from '../../../../components/viewer';
import { describeProblem, type Problem } from '../../../../lib/problems';
import { matchingWords } from './words';

const SHOWN_AT_ONCE = 3;

export function Notices({ notices }: { notices: Problem[] }): ReactNode {
  const { language } = useViewer();
  const lines = notices.map((notice, index) => (
    <p key={index}>{describeProblem(notice, language)}</p>
  ));
  if (lines.length === 0) return null;
  return (
    <Notice>
      {lines.slice(0, SHOWN_AT_ONCE)}
      {lines.length > SHOWN_AT_ONCE && (
        <details className="space-y-1">
          <summary className="cursor-pointer py-3 font-semibold">
            {matchingWords[language].moreNotices(lines.length - SHOWN_AT_ONCE)}
          </summary>
          {lines.slice(SHOWN_AT_ONCE)}
        </details>
      )}
    </Notice>
  );
}
