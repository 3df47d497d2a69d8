import type { Indicator } from '@miradouro/domain/api/catalog';
import { periodicityWords } from '@miradouro/domain/figures/period';
import { unitOf, type Language } from '@miradouro/domain/language';
import { dotted } from '../../components/dotted';

/** "Monthly · nights": the two facts that decide how an indicator compares with others. */
export function describeIndicator(indicator: Indicator, language: Language): string {
  return dotted(periodicityWords[language][indicator.periodicity], unitOf(indicator, language));
}
