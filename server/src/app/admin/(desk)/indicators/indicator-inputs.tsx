import type { Language } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import {
  BilingualFields,
  FieldRow,
  SelectField,
  TextArea,
  TextField,
} from '../../../../components/form/fields';
import { optionsOf } from '../../../../components/form/options';
import type { IndicatorInput } from '../../../../lib/publishing/content';
import type { Places } from './places';
import { indicatorWords } from './words';

interface IndicatorInputsProps {
  language: Language;
  places: Places;
  place?: string;
  indicator?: Partial<IndicatorInput> & { namePt: string; nameEn: string };
}

export function IndicatorInputs({
  language,
  places,
  place,
  indicator,
}: IndicatorInputsProps): ReactNode {
  const words = indicatorWords[language];
  return (
    <>
      <BilingualFields name="name" of={indicator} />
      <FieldRow>
        <TextArea
          name="definitionPt"
          label={words.definitionPt}
          lang="pt"
          defaultValue={indicator?.definitionPt}
          optional
        />
        <TextArea
          name="definitionEn"
          label={words.definitionEn}
          lang="en"
          defaultValue={indicator?.definitionEn}
          optional
        />
      </FieldRow>
      <FieldRow>
        <TextField name="unit" label={words.unit} lang="pt" defaultValue={indicator?.unit} />
        <TextField
          name="unitEn"
          label={words.unitEn}
          lang="en"
          defaultValue={indicator?.unitEn}
          optional
        />
      </FieldRow>
      <FieldRow>
        <SelectField name="subtheme" label={words.subtheme} options={places} defaultValue={place} />
        <TextField name="source" label={words.source} defaultValue={indicator?.source} optional />
      </FieldRow>
      <FieldRow>
        <SelectField
          name="periodicity"
          label={words.periodicity}
          options={optionsOf(words.periodicities)}
          defaultValue={indicator?.periodicity}
        />
        <TextField
          name="decimals"
          label={words.decimals}
          inputMode="numeric"
          defaultValue={indicator?.decimals}
        />
      </FieldRow>
    </>
  );
}
