import type { ReactNode } from 'react';
import { SelectField } from '../../../../components/form/fields';
import { optionsOf } from '../../../../components/form/options';
import { Notice } from '../../../../components/ui/notice';
import { useWords } from '../../../../components/viewer';
import { SIGN_MEANINGS, SIGN_SOURCES } from '../../../../lib/readers/signs/tables';
import type { ReadChoices } from '../../../../lib/sources/choices';
import { matchingWords } from './words';

interface SignsProps {
  choices: ReadChoices;
  /** Those of the chosen series. */
  unknown: string[];
  onChange: (choices: ReadChoices) => void;
}

export function Signs({ choices, unknown, onChange }: SignsProps): ReactNode {
  const words = useWords(matchingWords);

  function answer(sign: string, chosen: string): void {
    const others = Object.entries(choices.signs).filter(([other]) => other !== sign);
    const meaning = SIGN_MEANINGS.find((one) => one === chosen);
    onChange({
      ...choices,
      signs: Object.fromEntries(meaning ? [...others, [sign, meaning]] : others),
    });
  }

  return (
    <>
      {unknown.length > 0 && <Notice problem>{words.signsHint}</Notice>}
      <div className="grid grid-cols-[repeat(auto-fill,minmax(min(17rem,100%),1fr))] gap-4">
        <SelectField
          name="signSource"
          label={words.signTable}
          options={optionsOf({ '': words.fromFile, ...words.signSources })}
          defaultValue={choices.source ?? ''}
          onChange={({ target }) =>
            onChange({ ...choices, source: SIGN_SOURCES.find((one) => one === target.value) })
          }
        />
        {[...new Set([...unknown, ...Object.keys(choices.signs)])].sort().map((sign) => (
          <SelectField
            key={sign}
            name="signMeaning"
            label={words.signMeans(sign)}
            options={optionsOf({ '': words.unanswered, ...words.meanings })}
            defaultValue={choices.signs[sign] ?? ''}
            onChange={({ target }) => answer(sign, target.value)}
          />
        ))}
      </div>
    </>
  );
}
