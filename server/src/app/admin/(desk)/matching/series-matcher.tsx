import { Link2, MousePointerClick } from 'lucide-react';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { toast } from 'sonner';
import { Form } from '../../../../components/form/form';
import { useUnloadWarning } from '../../../../components/form/unsaved';
import { Card } from '../../../../components/ui/card';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Notice } from '../../../../components/ui/notice';
import { Pill } from '../../../../components/ui/pill';
import { Rows } from '../../../../components/ui/rows';
import { useWords } from '../../../../components/viewer';
import type { FormAction } from '../../../../lib/desk/form-action';
import type { ReadChoices } from '../../../../lib/sources/choices';
import type {
  ListedSeries,
  SeriesPreview,
  UnclearSheet,
} from '../../../../lib/sources/series-preview';
import type { Places } from '../indicators/places';
import type { PreviewResult } from './ask-preview';
import { HeaderRows, type RowRange } from './header-rows';
import { MatchDialog } from './match-dialog';
import { Notices } from './notices';
import { selectionOf, type SeriesPick, type Target } from './pick';
import { PickedRow } from './picked-row';
import { SeriesList } from './series-list';
import { Signs } from './signs';
import { matchingWords } from './words';

interface SeriesMatcherProps {
  first: SeriesPreview;
  places: Places;
  readAgain: (choices: ReadChoices) => Promise<PreviewResult<SeriesPreview>>;
  /** Gets a `selection` field, beside those of `children`. */
  action: FormAction;
  submit: string;
  children?: ReactNode;
}

/** Where staff match the series of a file or a source to indicators, and answer what was unclear. */
export function SeriesMatcher({
  first,
  places,
  readAgain,
  children,
  ...form
}: SeriesMatcherProps): ReactNode {
  const words = useWords(matchingWords);
  const [preview, setPreview] = useState(first);
  const [choices, setChoices] = useState(first.choices);
  const [reading, setReading] = useState({ busy: false, problems: [] as string[] });
  const [edited, setEdited] = useState<SeriesPick[]>();
  const [choosing, setChoosing] = useState<ListedSeries>();
  const finish = useRef<HTMLDivElement>(null);
  const latestChoices = useRef(choices);
  useUnloadWarning(edited !== undefined);

  const byKey = useMemo(
    () => new Map(preview.series.map((series) => [series.key, series])),
    [preview],
  );
  const picks: SeriesPick[] = (edited ?? preview.matches).filter(({ key }) => byKey.has(key));
  const unknownSigns = picks.flatMap(({ key }) => byKey.get(key)?.unknownSigns ?? []);

  async function reread(next: ReadChoices): Promise<void> {
    latestChoices.current = next;
    setChoices(next);
    setReading({ busy: true, problems: [] });
    const result = await readAgain(next);
    if (latestChoices.current !== next) return;
    if (result.ok) setPreview(result.preview);
    setReading({ busy: false, problems: result.ok ? [] : result.messages });
  }

  function pointAt({ sheet, layout }: UnclearSheet, rows: RowRange): Promise<void> {
    const others = choices.headerRows.filter((pointed) => pointed.sheet !== sheet);
    return reread({ ...choices, headerRows: [...others, { ...rows, sheet, layout }] });
  }

  function choose(key: string, target: Target): void {
    const others = picks.filter((pick) => pick.key !== key && pick.target.id !== target.id);
    setEdited([
      ...(target.toCreate ? picks.filter((pick) => pick.key !== key) : others),
      { key, target, power: 0 },
    ]);
    setChoosing(undefined);
    const showPicks = (): void => finish.current?.scrollIntoView({ block: 'center' });
    // Far down the list, nothing else would show where to go on.
    if (window.scrollY > 0)
      toast.success(words.chosen, {
        id: 'picked',
        action: { label: words.goOn, onClick: showPicks },
      });
  }

  return (
    <>
      {/* The desk's links ask before they leave a form with this mark. */}
      {edited && <form hidden data-unsaved />}
      <Notices notices={preview.notices} />
      {first.sheets.map((sheet) => (
        <HeaderRows
          key={sheet.sheet}
          sheet={sheet}
          pointed={choices.headerRows.find((pointed) => pointed.sheet === sheet.sheet)}
          understood={!preview.stillUnclear.includes(sheet.sheet)}
          urgent={preview.series.length === 0}
          onPoint={(rows) => pointAt(sheet, rows)}
        />
      ))}
      {reading.problems.length > 0 && <Notice problem>{reading.problems.join(' ')}</Notice>}
      <p
        role="status"
        className="fixed bottom-6 left-1/2 z-10 -translate-x-1/2 motion-safe:animate-pulse"
      >
        {reading.busy && <Pill tone="waiting">{words.reading}</Pill>}
      </p>
      {preview.series.length > 0 && (
        <>
          <Card
            title={words.picked}
            icon={Link2}
            aside={picks.length > 0 && <Pill tone="good">{picks.length}</Pill>}
          >
            {picks.length === 0 && (
              <EmptyState
                icon={MousePointerClick}
                title={words.nonePicked}
                hint={words.nonePickedHint}
              />
            )}
            <Rows>
              {picks.map((pick, index) => {
                const series = byKey.get(pick.key);
                return (
                  series && (
                    <PickedRow
                      key={pick.key}
                      {...{ series, pick }}
                      onPower={(power) => setEdited(picks.with(index, { ...pick, power }))}
                      onRemove={() => setEdited(picks.toSpliced(index, 1))}
                    />
                  )
                );
              })}
            </Rows>
            <div ref={finish} hidden={picks.length === 0} className="border-t border-hairline p-4">
              <Form {...form} values={{ selection: selectionOf(picks, choices) }}>
                <Signs choices={choices} unknown={unknownSigns} onChange={reread} />
                {children}
              </Form>
            </div>
          </Card>
          <SeriesList
            series={preview.series}
            pickedKeys={picks.map(({ key }) => key)}
            onChoose={setChoosing}
          />
        </>
      )}
      {choosing && (
        <MatchDialog
          series={choosing}
          places={places}
          current={picks.find(({ key }) => key === choosing.key)?.target}
          onChoose={(target) => choose(choosing.key, target)}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </>
  );
}
