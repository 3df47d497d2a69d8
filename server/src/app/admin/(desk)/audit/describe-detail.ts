import { instantSchema } from '@miradouro/domain/api/fields';
import { formatNumber } from '@miradouro/domain/figures/format';
import type { Language } from '@miradouro/domain/language';
import { sectionWords } from '../../../../components/shell/sections';
import { shellWords } from '../../../../components/shell/words';
import { commonWords } from '../../../../components/words';
import type { LoggedChange } from '../../../../lib/desk/audit-history';
import type { Desk } from '../../../../lib/staff/visitor';
import { authorityWords } from '../authority/words';
import { calendarWords } from '../calendar/words';
import { indicatorWords } from '../indicators/words';
import { publicationWords } from '../publications/words';
import { requestWords } from '../requests/words';
import { staffWords } from '../staff/words';
import { themeWords } from '../themes/words';
import { auditWords } from './words';

const FORM_WORDS = [
  authorityWords,
  indicatorWords,
  publicationWords,
  requestWords,
  staffWords,
  themeWords,
  commonWords,
  sectionWords,
];

/** The log stores the names of fields and states. Most are also the key of their label on a form. */
function labelsIn(language: Language): Record<string, unknown> {
  return Object.assign({}, ...FORM_WORDS.map((words) => words[language]), {
    ...shellWords[language].roles,
    ...requestWords[language].statuses,
    ...auditWords[language].details,
    name: commonWords[language].namePt,
    themeId: commonWords[language].theme,
    subthemeCode: auditWords[language].entities.subtheme,
    scheduledAt: calendarWords[language].time,
    indicatorIds: sectionWords[language].indicators,
    headlineIndicatorId: authorityWords[language].headline,
  });
}

const LABELS = { en: labelsIn('en'), pt: labelsIn('pt') };
const KEYS_WITH_NAMED_VALUES = ['fields', 'role', 'status'];

export function fieldLabel(name: string, language: Language): string {
  const found = LABELS[language][name];
  return typeof found === 'string' ? found : name;
}

export function describeDetail(
  detail: LoggedChange['detail'],
  { language, showTime }: Desk,
): string {
  const label = (name: string): string => fieldLabel(name, language);
  function show(key: string, value: string | number): string {
    if (typeof value === 'number') return formatNumber(value, 0, language);
    if (KEYS_WITH_NAMED_VALUES.includes(key)) return label(value);
    return instantSchema.safeParse(value).success ? showTime(value) : value;
  }
  return Object.entries(detail)
    .sort()
    .map(
      ([key, values]) =>
        `${label(key)}: ${[values]
          .flat()
          .map((value) => show(key, value))
          .join(', ')}`,
    )
    .join(' · ');
}
