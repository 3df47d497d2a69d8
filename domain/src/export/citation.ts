import type { Indicator } from '../api/catalog';
import { formatDate } from '../dates';
import { dayIn } from '../day';
import { authorityText } from '../language';
import type { Report } from './report';
import { exportWords } from './words';

export function citationOf(
  { presentation, authority, today }: Report,
  indicator: Indicator,
  link: string,
): string {
  const { language, title } = presentation;
  const words = exportWords[language];
  const sentences = [
    authorityText(authority, 'name', language),
    `${title} [${words.dataSet}]`,
    indicator.source && `${words.source}: ${indicator.source}`,
    `${words.lastUpdated}: ${formatDate(dayIn(indicator.lastUpdated, authority.timeZone), language)}`,
    `${words.accessed}: ${formatDate(today, language)}`,
  ];
  return [...sentences.filter(Boolean).map((text) => text.replace(/\.$/, '')), link].join('. ');
}
