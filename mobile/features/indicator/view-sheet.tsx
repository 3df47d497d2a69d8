import type { Periodicity } from '@miradouro/domain/figures/period';
import { viewsFor, type View } from '@miradouro/domain/figures/selection';
import { figureWords } from '@miradouro/domain/figures/words';
import type { ReactNode } from 'react';
import { RadioGroup, RadioRow } from '../../components/choice-rows';
import { Sheet } from '../../components/sheet';
import { useWords } from '../../lib/i18n/language';
import { words } from './words';

interface ViewSheetProps {
  periodicity: Periodicity;
  value: View;
  onChoose: (view: View) => void;
  onClose: () => void;
}

export function ViewSheet({ periodicity, value, onChoose, onClose }: ViewSheetProps): ReactNode {
  const say = useWords(words);
  const { views } = useWords(figureWords);
  return (
    <Sheet visible title={say.view} onClose={onClose}>
      <RadioGroup label={say.view}>
        {viewsFor(periodicity).map((view) => (
          <RadioRow
            key={view}
            title={views[view]}
            detail={say.viewDetails[view]}
            checked={view === value}
            onChange={() => onChoose(view)}
          />
        ))}
      </RadioGroup>
    </Sheet>
  );
}
