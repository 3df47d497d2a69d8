import { CSV_TYPE } from '@miradouro/domain/export/csv';
import { JSON_TYPE } from '@miradouro/domain/export/json';
import { publicPath, type PublicFile } from '@miradouro/domain/export/links';
import { DEFAULT_SELECTION } from '@miradouro/domain/figures/selection';
import {
  authorityText,
  LANGUAGES,
  textOf,
  unitOf,
  type Language,
} from '@miradouro/domain/language';
import { markup, type Markup } from '@miradouro/domain/markup';
import type { Subject } from './subject';

export function canonicalAddress(origin: string, id: string, language: Language): string {
  return origin + publicPath(id, { selection: DEFAULT_SELECTION, language });
}

function datasetOf({ origin, indicator, authority, summary, presentation }: Subject): object {
  const { language, title } = presentation;
  const whole = { selection: { ...DEFAULT_SELECTION, range: 'all' as const }, language };
  const download = (file: PublicFile, encodingFormat: string): object => ({
    '@type': 'DataDownload',
    encodingFormat,
    contentUrl: origin + publicPath(indicator.id, whole, file),
  });
  return {
    '@context': 'https://schema.org',
    '@type': 'Dataset',
    name: title,
    description: `${textOf(indicator, 'definition', language)} ${summary}`.trim(),
    identifier: indicator.code,
    url: canonicalAddress(origin, indicator.id, language),
    inLanguage: language,
    datePublished: indicator.firstPublished,
    dateModified: indicator.lastUpdated,
    isAccessibleForFree: true,
    license: authority.licence ? { '@type': 'CreativeWork', name: authority.licence } : undefined,
    spatialCoverage: authorityText(authority, 'region', language) || undefined,
    publisher: {
      '@type': 'Organization',
      name: authorityText(authority, 'name', language),
      url: authority.website || undefined,
    },
    variableMeasured: {
      '@type': 'PropertyValue',
      name: title,
      unitText: unitOf(indicator, language),
    },
    distribution: [download('data.csv', CSV_TYPE), download('data.json', JSON_TYPE)],
  };
}

/** What chat apps and search engines read. */
export function pageMetadata(subject: Subject): Markup {
  const { origin, indicator, authority, summary, presentation } = subject;
  const { language, title } = presentation;
  // Chat apps keep a picture by its address, so the address changes with the figures.
  const image = `${origin}${publicPath(indicator.id, presentation, 'preview.png')}&v=${Date.parse(indicator.lastUpdated)}`;
  // Entities mean nothing inside a script, so "<" is escaped in JSON's own way.
  const dataset = { markup: JSON.stringify(datasetOf(subject)).replaceAll('<', '\\u003c') };
  const translations = LANGUAGES.map(
    (each) =>
      markup`<link rel="alternate" hreflang="${each}" href="${canonicalAddress(origin, indicator.id, each)}">`,
  );
  return markup`
    <meta name="description" content="${summary}">
    <link rel="icon" href="/favicon.svg">
    <link rel="canonical" href="${canonicalAddress(origin, indicator.id, language)}">
    ${translations}
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="${authorityText(authority, 'name', language)}">
    <meta property="og:title" content="${title}">
    <meta property="og:description" content="${summary}">
    <meta property="og:url" content="${origin}${publicPath(indicator.id, presentation)}">
    <meta property="og:image" content="${image}">
    <meta name="twitter:card" content="summary_large_image">
    <script type="application/ld+json">${dataset}</script>`;
}
