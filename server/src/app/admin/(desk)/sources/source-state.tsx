import type { Language } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { Pill, type Tone } from '../../../../components/ui/pill';
import type { Source } from '../../../../lib/sources/store';
import { sourceWords } from './words';

type Shown = keyof (typeof sourceWords)['en']['states'];

const TONES: Record<Shown, Tone> = {
  unchecked: 'planned',
  working: 'good',
  review: 'waiting',
  question: 'waiting',
  throttled: 'waiting',
  failed: 'bad',
  paused: 'neutral',
};

export function SourceState({
  source,
  language,
}: {
  source: Source;
  language: Language;
}): ReactNode {
  const active = source.state === 'working' && source.reviewDraftId ? 'review' : source.state;
  const shown = source.paused ? 'paused' : active;
  return <Pill tone={TONES[shown]}>{sourceWords[language].states[shown]}</Pill>;
}
