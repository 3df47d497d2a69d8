import type { ReactNode } from 'react';
import { BilingualFields, FieldRow, SelectField } from '../../../../components/form/fields';
import { IndicatorPicker } from '../../../../components/form/indicator-picker';
import { themeChoice } from '../../../../components/form/options';
import { TimeField } from '../../../../components/form/time-field';
import { listThemes, nameIndicators } from '../../../../lib/desk/catalogue';
import type { ReleaseRecord } from '../../../../lib/publishing/structure';
import type { Desk } from '../../../../lib/staff/visitor';
import { calendarWords } from './words';

interface ReleaseFieldsProps {
  desk: Desk;
  release?: ReleaseRecord;
}

export async function ReleaseFields({ desk, release }: ReleaseFieldsProps): Promise<ReactNode> {
  const words = calendarWords[desk.language];
  const [themes, indicators] = await Promise.all([
    listThemes(),
    nameIndicators(release?.indicatorIds ?? []),
  ]);
  return (
    <>
      <BilingualFields name="title" of={release} />
      <FieldRow>
        <SelectField {...themeChoice(themes, desk.language)} defaultValue={release?.themeId} />
        {!release && <TimeField desk={desk} name="scheduledAt" label={words.time} />}
      </FieldRow>
      <IndicatorPicker
        name="indicatorIds"
        label={words.indicators}
        hint={words.indicatorsHint}
        defaultValue={indicators}
      />
    </>
  );
}
