import { X } from 'lucide-react';
import { Dialog } from 'radix-ui';
import { useRef, useState, type ReactNode } from 'react';
import { mayDiscard } from '../../../../components/form/unsaved';
import { Button } from '../../../../components/ui/button';
import { useWords } from '../../../../components/viewer';
import { commonWords } from '../../../../components/words';
import type { ListedSeries } from '../../../../lib/sources/series-preview';
import type { Places } from '../indicators/places';
import { LatestFigure, ReadFigure } from './figures';
import { IndicatorSearch } from './indicator-search';
import { NewIndicator } from './new-indicator';
import type { Target } from './pick';
import { matchingWords } from './words';

interface MatchDialogProps {
  series: ListedSeries;
  places: Places;
  current?: Target;
  onChoose: (target: Target) => void;
  onClose: () => void;
}

export function MatchDialog({
  series,
  places,
  current,
  onChoose,
  onClose,
}: MatchDialogProps): ReactNode {
  const [words, common] = [useWords(matchingWords), useWords(commonWords)];
  const [isNew, setIsNew] = useState(Boolean(current?.toCreate));
  const [opener] = useState(() => document.activeElement);
  const content = useRef<HTMLDivElement>(null);
  const latest = series.recent.at(-1);
  const mayLeave = (): boolean => mayDiscard(content.current, common.discard);

  function moveFocus(event: Event, to: Element | null | undefined): void {
    event.preventDefault();
    if (to instanceof HTMLElement) to.focus();
  }

  return (
    <Dialog.Root open onOpenChange={() => mayLeave() && onClose()}>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-20 overflow-y-auto bg-scrim p-2 sm:p-6 sm:pt-[8vh]">
          <Dialog.Content
            ref={content}
            onOpenAutoFocus={(event) =>
              moveFocus(event, content.current?.querySelector('.control'))
            }
            onCloseAutoFocus={(event) => moveFocus(event, opener)}
            className="mx-auto flex max-w-2xl flex-col gap-4 rounded-sheet border border-hairline bg-card p-4 sm:p-6"
          >
            <div className="flex items-start gap-2">
              <div className="min-w-0 flex-1">
                <Dialog.Title className="font-serif text-2xl font-semibold">
                  {words.whichIndicator}
                </Dialog.Title>
                <Dialog.Description className="mt-1 text-sm">
                  {series.name}{' '}
                  <LatestFigure period={latest?.period ?? ''} unit={series.unit}>
                    {latest && <ReadFigure figure={latest} />}
                  </LatestFigure>
                </Dialog.Description>
              </div>
              <Dialog.Close asChild>
                <Button className="px-0" aria-label={common.close}>
                  <X />
                </Button>
              </Dialog.Close>
            </div>
            <div role="radiogroup" aria-label={words.indicator} className="flex flex-wrap gap-2">
              {[false, true].map((option) => (
                <label key={String(option)} className="chip">
                  <input
                    type="radio"
                    name="novelty"
                    checked={isNew === option}
                    onChange={() => mayLeave() && setIsNew(option)}
                  />
                  {option ? words.newIndicator : words.existing}
                </label>
              ))}
            </div>
            {isNew ? (
              <NewIndicator {...{ series, places, onChoose }} typed={current?.toCreate} />
            ) : (
              <IndicatorSearch periodicity={series.periodicity} onChoose={onChoose} />
            )}
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
