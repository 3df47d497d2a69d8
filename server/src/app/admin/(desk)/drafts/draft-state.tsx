import {
  CircleCheck,
  FilePenLine,
  LockKeyhole,
  TriangleAlert,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Pill, type Tone } from '../../../../components/ui/pill';
import type { Draft, DraftState } from '../../../../lib/publishing/draft-list';
import { conflictCount } from '../../../../lib/publishing/summary';
import type { Desk } from '../../../../lib/staff/visitor';
import { auditWords } from '../audit/words';
import { draftWords } from './words';

export const STATE_LOOKS: Record<DraftState, { icon: LucideIcon; tone: Tone }> = {
  failed: { icon: TriangleAlert, tone: 'bad' },
  scheduled: { icon: LockKeyhole, tone: 'planned' },
  open: { icon: FilePenLine, tone: 'waiting' },
  published: { icon: CircleCheck, tone: 'good' },
};

/** "Goes out 7 Jan 2027, 11:00 · Marta Freitas". */
export function draftByline(draft: Draft, { language, showTime }: Desk): string {
  const { state, author } = draft;
  const time = showTime(draft.publishedAt ?? draft.dueAt ?? draft.updatedAt);
  const way = author.kind === 'staff' ? '' : `${auditWords[language].actors[author.kind]}: `;
  return `${draftWords[language].times[state]} ${time} · ${way}${author.name}`;
}

export function DraftPill({ draft, desk }: { draft: Draft; desk: Desk }): ReactNode {
  const words = draftWords[desk.language];
  if (draft.summary && conflictCount(draft.summary) > 0)
    return <Pill tone="bad">{words.leftOut}</Pill>;
  return <Pill tone={STATE_LOOKS[draft.state].tone}>{words.states[draft.state]}</Pill>;
}
