'use client';

import { useState, type ReactNode } from 'react';
import { IndicatorPicker } from '../../../../../components/form/indicator-picker';
import { Card } from '../../../../../components/ui/card';
import { useWords } from '../../../../../components/viewer';
import type { Named } from '../../../../../lib/desk/catalogue';
import { SeriesRows } from './series-rows';
import { valueWords } from './words';

export function TypedValues({ toCorrect }: { toCorrect: Named[] }): ReactNode {
  const words = useWords(valueWords);
  const isCorrection = toCorrect.length > 0;
  const [chosen, setChosen] = useState(toCorrect);
  // An indicator that is unticked keeps what was typed for it, in case that was a slip of the hand.
  const [everChosen, setEverChosen] = useState(toCorrect);

  function choose(next: Named[]): void {
    setChosen(next);
    setEverChosen([
      ...new Map([...everChosen, ...next].map((named) => [named.id, named])).values(),
    ]);
  }

  return (
    <>
      {!isCorrection && (
        <Card padded>
          <IndicatorPicker
            name="chosen"
            label={words.indicators}
            optional={false}
            defaultValue={[]}
            onChoose={choose}
          />
        </Card>
      )}
      {everChosen.map((named) => {
        const isOff = !chosen.some(({ id }) => id === named.id);
        return (
          <fieldset key={named.id} hidden={isOff} disabled={isOff} className="min-w-0">
            <SeriesRows named={named} isCorrection={isCorrection} />
          </fieldset>
        );
      })}
    </>
  );
}
