import { foldText } from '@miradouro/domain/text';
import type { ReactNode } from 'react';
import { TextField } from '../../../../components/form/fields';
import { Form } from '../../../../components/form/form';
import { useViewer } from '../../../../components/viewer';
import { commonWords } from '../../../../components/words';
import type { FormResult } from '../../../../lib/desk/form-action';
import type { ListedSeries } from '../../../../lib/sources/series-preview';
import { IndicatorInputs } from '../indicators/indicator-inputs';
import type { Places } from '../indicators/places';
import { checkNewIndicator } from './actions';
import type { Target } from './pick';
import { matchingWords } from './words';

const SUGGESTED = { codeWords: 6, decimals: 2 };
const NO_FIGURES = { latestValue: null, latestStatus: 'final', latestPeriod: '' } as const;

interface NewIndicatorProps {
  series: ListedSeries;
  places: Places;
  /** What staff have already typed for this series. */
  typed?: Record<string, string>;
  onChoose: (target: Target) => void;
}

export function NewIndicator({ series, places, typed, onChoose }: NewIndicatorProps): ReactNode {
  const { language } = useViewer();
  const [words, common] = [matchingWords[language], commonWords[language]];
  const { name, unit, periodicity, recent } = series;
  const decimals = Math.min(
    SUGGESTED.decimals,
    Math.max(0, ...recent.map(({ value }) => value?.split('.')[1]?.length ?? 0)),
  );
  const suggested = { namePt: name, nameEn: '', unit, unitEn: '', periodicity, decimals };
  const code = foldText(suggested.namePt)
    .match(/[a-z]{3,}/g)
    ?.slice(0, SUGGESTED.codeWords)
    .join('-');

  async function check(form: FormData): Promise<FormResult> {
    const result = await checkNewIndicator(form);
    const toCreate = Object.fromEntries(
      [...form].map(([field, value]) => [field, String(value).trim()]),
    );
    if (result.ok)
      onChoose({ ...suggested, id: '', ...toCreate, decimals, headline: NO_FIGURES, toCreate });
    return result;
  }

  return (
    <Form action={check} submit={words.useNew}>
      <p className="text-sm text-muted">{words.newHint}</p>
      <IndicatorInputs
        language={language}
        places={places}
        place={typed?.subtheme}
        indicator={{ ...suggested, ...typed }}
      />
      <TextField
        name="id"
        label={common.code}
        hint={common.codeHint}
        defaultValue={typed?.id ?? code}
      />
    </Form>
  );
}
