import { shiftPeriod, spellPeriod } from '@miradouro/domain/figures/period';
import type { PublicationInput, ReleaseInput } from '@miradouro/server/lib/publishing/content';
import { SAMPLE_CASES } from './cases';
import { definitionsIn, lookUp, SURVEYS, type Survey } from './definitions';
import { SAMPLE_AUTHORITY, type Place } from './region';
import { latestPeriod, morningAfter, releaseTime } from './timetable';

const DAYS_BEHIND = 60;
const DAYS_AHEAD = 370;

const UNSCHEDULED: string[] = [
  SAMPLE_CASES.noReleaseAhead,
  SAMPLE_CASES.singlePoint,
  SAMPLE_CASES.allNull,
];

export function releaseOf(survey: Survey, period: string): ReleaseInput {
  return {
    id: `${survey.id}-${period}`,
    titlePt: `${survey.titlePt}, ${spellPeriod(period, 'pt')}`,
    titleEn: `${survey.titleEn}, ${spellPeriod(period, 'en')}`,
    themeId: survey.themeId,
    scheduledAt: releaseTime(survey, period).toISOString(),
  };
}

/** The release that is postponed, as it was first announced: always the next one on cruises. */
export function beforePostponement(today: Date): ReleaseInput {
  const cruises = lookUp(SURVEYS)('cruises');
  return releaseOf(cruises, shiftPeriod(latestPeriod(cruises, today), 1));
}

function surveyReleases(survey: Survey, today: Date, places: Place[]): ReleaseInput[] {
  const indicatorIds = definitionsIn(survey)
    .filter(({ id }) => !UNSCHEDULED.includes(id))
    .flatMap(({ id }) => places.map(({ codeSuffix }) => id + codeSuffix));
  const latest = latestPeriod(survey, today);
  const last = latestPeriod(survey, morningAfter(today, DAYS_AHEAD));
  const releases: ReleaseInput[] = [];
  let period = latestPeriod(survey, morningAfter(today, -DAYS_BEHIND));
  while (period < last || period === latest) {
    period = shiftPeriod(period, 1);
    const state = period > latest ? 'scheduled' : 'published';
    releases.push({ ...releaseOf(survey, period), state, indicatorIds });
  }
  return releases;
}

function postponed(release: ReleaseInput): ReleaseInput {
  const scheduledAt = morningAfter(new Date(release.scheduledAt), 4).toISOString();
  return { ...release, scheduledAt, state: 'postponed' };
}

export function sampleReleases(today: Date, places: Place[]): ReleaseInput[] {
  const late = beforePostponement(today);
  return SURVEYS.flatMap((survey) => surveyReleases(survey, today, places))
    .map((release) => (release.id === late.id ? postponed(release) : release))
    .sort((a, b) => a.scheduledAt.localeCompare(b.scheduledAt));
}

/** A bulletin for each published release, a new yearbook, and a study that is yet to come out. */
export function samplePublications(today: Date, releases: ReleaseInput[]): PublicationInput[] {
  const bulletins = releases
    .filter(({ state }) => state === 'published')
    .map(({ id, titlePt, titleEn, themeId, scheduledAt }) => ({
      id: `bulletin-${id}`,
      titlePt: `Boletim: ${titlePt}`,
      titleEn: `Bulletin: ${titleEn}`,
      themeId,
      publishedAt: scheduledAt,
    }));
  const yearbook = {
    id: 'yearbook',
    titlePt: 'Anuário estatístico de Antília',
    titleEn: 'Antília statistical yearbook',
    themeId: 'population',
    publishedAt: morningAfter(today, -1).toISOString(),
  };
  const study = {
    id: 'visitor-profile',
    titlePt: 'Quem nos visita: retrato do turista',
    titleEn: 'Who visits us: a portrait of the tourist',
    themeId: 'tourism',
    publishedAt: morningAfter(today, 21).toISOString(),
  };
  return [...bulletins, yearbook, study].map((publication) => ({
    ...publication,
    url: `${SAMPLE_AUTHORITY.website}/publicacoes/${publication.id}`,
  }));
}
