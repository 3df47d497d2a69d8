import { textOf, type Language } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import {
  BilingualFields,
  FieldRow,
  SelectField,
  TextArea,
  TextField,
} from '../../../../components/form/fields';
import { optionsOf } from '../../../../components/form/options';
import { listSubthemes, listThemes } from '../../../../lib/desk/catalogue';
import { keyOf } from '../../../../lib/publishing/content';
import type { IndicatorRecord } from '../../../../lib/publishing/structure';
import { indicatorWords } from './words';

interface IndicatorFieldsProps {
  language: Language;
  indicator?: IndicatorRecord;
}

export async function IndicatorFields({
  language,
  indicator,
}: IndicatorFieldsProps): Promise<ReactNode> {
  const words = indicatorWords[language];
  const [themes, subthemes] = await Promise.all([listThemes(), listSubthemes()]);
  const places = themes.map((theme) => ({
    label: textOf(theme, 'name', language),
    options: subthemes
      .filter(({ themeId }) => themeId === theme.id)
      .map((subtheme) => ({ value: keyOf(subtheme), label: textOf(subtheme, 'name', language) })),
  }));
  const place = indicator && keyOf({ themeId: indicator.themeId, code: indicator.subthemeCode });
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
