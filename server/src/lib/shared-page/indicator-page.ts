import { publicPath } from '@miradouro/domain/export/links';
import { viewLine } from '@miradouro/domain/export/report';
import { reportDocument } from '@miradouro/domain/export/report-document';
import {
  chartSection,
  factsSection,
  headingSection,
  notesSection,
  tableSection,
} from '@miradouro/domain/export/report-sections';
import { exportWords } from '@miradouro/domain/export/words';
import { formatValue } from '@miradouro/domain/figures/format';
import { formatHeadlineChange } from '@miradouro/domain/figures/headline-change';
import { headlineFacts } from '@miradouro/domain/figures/headline-facts';
import { rowsForReading } from '@miradouro/domain/figures/presentation';
import { selectionQuery, viewsFor, type Selection } from '@miradouro/domain/figures/selection';
import { RANGES } from '@miradouro/domain/figures/series';
import { figureWords } from '@miradouro/domain/figures/words';
import { authorityText } from '@miradouro/domain/language';
import { markup, type Markup } from '@miradouro/domain/markup';
import { pageMetadata } from './metadata';
import { SCREEN_STYLE } from './style';
import type { Subject } from './subject';
import { pageWords } from './words';

// With no script to measure the screen, the chart is drawn twice and the style shows one.
const NARROW_CHART = { width: 326, height: 220, fontSize: 12 };
const WIDE_CHART = { width: 694, height: 300, fontSize: 13 };

function latestFigure({ indicator, presentation: { language } }: Subject): Markup | null {
  const { latestValue: value, latestStatus: status, latestPeriod, decimals } = indicator;
  if (latestPeriod === '') return null;
  const { text } = formatValue({ value, status }, decimals, language);
  const change = formatHeadlineChange(indicator, language);
  return markup`
    <p class="latest">
      <strong style="--digits:${text.length}">${text}</strong>
      <span>${headlineFacts(indicator, language).join(' · ')}</span>
    </p>
    ${change && markup`<p class="change"><b>${change.amount}</b> ${change.reference}</p>`}`;
}

function otherLanguage({ indicator, presentation }: Subject): Markup {
  const language = presentation.language === 'pt' ? 'en' : 'pt';
  const path = publicPath(indicator.id, { ...presentation, language });
  return markup`<a class="language" href="${path}" lang="${language}">${pageWords[language].ownName}</a>`;
}

function actions({ indicator: { id }, presentation }: Subject): Markup {
  const { language, selection } = presentation;
  const words = pageWords[language];
  return markup`<nav>
    <a class="main" href="/indicator/${id}${selectionQuery(selection)}">${words.openInApp}</a>
    <a href="${publicPath(id, presentation, 'data.csv')}" aria-label="${words.download('CSV')}">CSV</a>
    <a href="${publicPath(id, presentation, 'data.json')}" aria-label="${words.download('JSON')}">JSON</a>
  </nav>`;
}

function choices<Key extends 'range' | 'view'>(
  { indicator, presentation: { selection, language } }: Subject,
  key: Key,
  options: readonly Selection[Key][],
  names: Record<Selection[Key], string>,
): Markup[] {
  return options.map((option) => {
    const path = publicPath(indicator.id, { language, selection: { ...selection, [key]: option } });
    const current = option === selection[key] && markup` aria-current="true"`;
    return markup`<a href="${path}" rel="nofollow"${current}>${names[option]}</a>`;
  });
}

/** The report as a page that needs no JavaScript. */
export function indicatorPage(subject: Subject): string {
  const { indicator, presentation, authority, summary } = subject;
  const { language, notice, selection } = presentation;
  const words = pageWords[language];
  const ranges = choices(subject, 'range', RANGES, words.ranges);
  const views = choices(
    subject,
    'view',
    viewsFor(indicator.periodicity),
    figureWords[language].views,
  );
  return reportDocument({
    language,
    title: `${presentation.title} · ${authorityText(authority, 'name', language)}`,
    head: markup`${SCREEN_STYLE}${pageMetadata(subject)}`,
    body: markup`<main>
      <header>${otherLanguage(subject)}${headingSection(subject)}${latestFigure(subject)}</header>
      <p>${summary}</p>
      ${actions(subject)}
      <section>
        ${selection.view !== 'years' && markup`<nav aria-label="${words.range}">${ranges}</nav>`}
        <h2>${viewLine(presentation)}</h2>
        ${notice && markup`<p>${notice}</p>`}
        <div class="narrow">${chartSection(presentation, NARROW_CHART)}</div>
        <div class="wide">${chartSection(presentation, WIDE_CHART)}</div>
        <nav aria-label="${exportWords[language].view}">${views}</nav>
      </section>
      <section><h2>${words.about}</h2>${factsSection(subject)}</section>
      <section>
        <div class="scrolls" role="region" tabindex="0" aria-label="${words.table}">
          ${tableSection(presentation, rowsForReading(presentation))}
        </div>
        ${notesSection(subject)}
      </section>
    </main>`,
  });
}
