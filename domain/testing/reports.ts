import type { Authority } from '../src/api/catalog';
import type { Report } from '../src/export/report';
import { presentIndicator } from '../src/figures/present-indicator';
import type { IndicatorSeries, Presentation } from '../src/figures/presentation';
import { DEFAULT_SELECTION, type Selection } from '../src/figures/selection';
import type { Language } from '../src/language';

const authority: Authority = {
  name: 'Estatísticas da Ilha',
  nameEn: 'Island Statistics',
  region: 'Ilha',
  regionEn: 'Island',
  notice: '',
  noticeEn: '',
  contact: '',
  website: '',
  licence: 'CC BY 4.0',
  timeZone: 'Europe/Lisbon',
  headlineIndicatorId: null,
};

export function reportOn(presentation: Presentation): Report {
  return { presentation, authority, today: '2027-01-07' };
}

export function reportOf(
  source: IndicatorSeries,
  selection: Partial<Selection> = {},
  language: Language = 'en',
): Report {
  return reportOn(presentIndicator(source, { ...DEFAULT_SELECTION, ...selection }, language));
}
