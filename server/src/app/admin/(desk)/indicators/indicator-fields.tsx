import type { Language } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { keyOf } from '../../../../lib/publishing/content';
import type { IndicatorRecord } from '../../../../lib/publishing/structure';
import { IndicatorInputs } from './indicator-inputs';
import { listPlaces } from './places';

interface IndicatorFieldsProps {
  language: Language;
  indicator?: IndicatorRecord;
}

export async function IndicatorFields({
  language,
  indicator,
}: IndicatorFieldsProps): Promise<ReactNode> {
  const place = indicator && keyOf({ themeId: indicator.themeId, code: indicator.subthemeCode });
  return (
    <IndicatorInputs {...{ language, indicator, place }} places={await listPlaces(language)} />
  );
}
