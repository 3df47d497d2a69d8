import type { Catalog, Indicator } from '@miradouro/domain/api/catalog';
import type { Observation } from '@miradouro/domain/api/observations';
import type { Release } from '@miradouro/domain/api/releases';
import { headlineOf } from '@miradouro/domain/figures/headline';
import { periodicityOf, shiftPeriod } from '@miradouro/domain/figures/period';

export interface FixtureSeries {
  id: string;
  themeId: string;
  namePt: string;
  nameEn: string;
  unit: string;
  unitEn: string;
  observations: Observation[];
}

export function figures(from: string, values: (number | null)[]): Observation[] {
  return values.map((value, index) => ({
    period: shiftPeriod(from, index),
    value,
    status: 'final',
  }));
}

export const FIXTURE_THEMES = [
  { id: 'population', namePt: 'População', nameEn: 'Population', icon: 'account-group' },
  { id: 'tourism', namePt: 'Turismo', nameEn: 'Tourism', icon: 'bed' },
];

export const FIXTURE_SERIES: FixtureSeries[] = [
  {
    id: 'residents',
    themeId: 'population',
    namePt: 'População residente',
    nameEn: 'Resident population',
    unit: 'pessoas',
    unitEn: 'persons',
    observations: figures('2019', [250100, 250900, 251200, 252400, 253000, 253700, 254300]),
  },
  {
    id: 'births',
    themeId: 'population',
    namePt: 'Nados-vivos',
    nameEn: 'Live births',
    unit: 'pessoas',
    unitEn: 'persons',
    observations: figures('2025-Q1', [431, null, 468, 455]),
  },
  {
    id: 'nights',
    themeId: 'tourism',
    namePt: 'Dormidas',
    nameEn: 'Overnight stays',
    unit: 'dormidas',
    unitEn: 'nights',
    observations: figures('2025-09', [1117670, 1031100, 812440]),
  },
];

export const FIXTURE_RELEASES: Release[] = FIXTURE_THEMES.map(({ id, namePt, nameEn }, index) => ({
  id: `${id}-yearbook`,
  titlePt: `Anuário: ${namePt}`,
  titleEn: `Yearbook: ${nameEn}`,
  themeId: id,
  scheduledAt: new Date(Date.UTC(new Date().getFullYear() + 1, 2 + index, 15, 11)).toISOString(),
  state: 'scheduled',
  previousScheduledAt: null,
  indicatorIds: [],
}));

export const FIRST_PUBLISHED = '2026-01-05T11:00:00.000Z';

export interface PublishedSeries extends FixtureSeries {
  lastUpdated: string;
  retired?: boolean;
}

function indicatorOf({ observations, ...series }: PublishedSeries): Indicator {
  return {
    ...series,
    ...headlineOf(observations),
    code: series.id,
    subthemeId: `${series.themeId}:general`,
    definitionPt: '',
    definitionEn: '',
    source: 'Stand-in data',
    periodicity: periodicityOf(observations[0]?.period ?? '2000'),
    decimals: 0,
    firstPublished: FIRST_PUBLISHED,
    nextRelease: null,
  };
}

export function catalogOf(catalogVersion: string, series: PublishedSeries[]): Catalog {
  const indicators = series.filter(({ retired }) => !retired).map(indicatorOf);
  return {
    catalogVersion,
    authority: {
      name: 'Estatísticas da Antília',
      nameEn: 'Antília Statistics',
      region: 'Antília',
      regionEn: '',
      notice: 'Dados de teste',
      noticeEn: 'Stand-in data',
      contact: 'info@antilia.example',
      website: 'https://antilia.example',
      licence: 'CC BY 4.0',
      timeZone: 'Europe/Lisbon',
      headlineIndicatorId: 'residents',
    },
    themes: FIXTURE_THEMES.map((theme, order) => ({
      ...theme,
      code: theme.id,
      order,
      indicatorCount: indicators.filter(({ themeId }) => themeId === theme.id).length,
    })),
    subthemes: FIXTURE_THEMES.map(({ id }) => ({
      id: `${id}:general`,
      code: 'general',
      themeId: id,
      namePt: 'Geral',
      nameEn: 'General',
      order: 0,
    })),
    indicators,
    retired: series
      .filter(({ retired }) => retired)
      .map(({ id, namePt, nameEn, lastUpdated }) => ({
        id,
        namePt,
        nameEn,
        retiredAt: lastUpdated,
        reasonPt: 'O inquérito terminou.',
        reasonEn: 'The survey ended.',
      })),
    publications: [],
  };
}
