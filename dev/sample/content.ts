import { periodicityOf } from '@miradouro/domain/figures/period';
import type {
  DraftContent,
  IndicatorInput,
  ObservationInput,
} from '@miradouro/server/lib/publishing/content';
import { samplePublications, sampleReleases } from './calendar';
import {
  DEFINITIONS,
  definitionsIn,
  SUBTHEMES,
  SURVEYS,
  THEMES,
  type Definition,
} from './definitions';
import { observationsOf } from './observations';
import { PLACES, SAMPLE_AUTHORITY, type Place } from './region';
import { latestPeriod } from './timetable';
import { valuesOf } from './values';

const SOURCE = `${SAMPLE_AUTHORITY.name} (${SAMPLE_AUTHORITY.notice} / ${SAMPLE_AUTHORITY.noticeEn})`;

function indicatorOf(definition: Definition, { codeSuffix, nameSuffix }: Place): IndicatorInput {
  const { id, themeId, subtheme, survey, unit, namePt, nameEn, definitionPt, definitionEn } =
    definition;
  return {
    id: id + codeSuffix,
    themeId,
    subthemeCode: subtheme,
    namePt: namePt + nameSuffix,
    definitionPt,
    unit: unit.pt,
    ...(nameEn !== '' && { nameEn: nameEn + nameSuffix, definitionEn, unitEn: unit.en }),
    periodicity: periodicityOf(survey.first),
    decimals: unit.decimals,
    source: SOURCE,
  };
}

function releasedObservations(today: Date, places: Place[]): ObservationInput[] {
  const figures = places.map((place) => ({ place, values: valuesOf(place) }));
  return SURVEYS.flatMap((survey) => {
    const latest = latestPeriod(survey, today);
    return definitionsIn(survey).flatMap((definition) =>
      figures.flatMap((ofPlace) => observationsOf(definition, { ...ofPlace, latest })),
    );
  });
}

/** All that Antília has published or announced by `today`. Further copies are municipalities. */
export function sampleContent(today: Date, copies = 1): DraftContent {
  const places = PLACES.slice(0, copies);
  const releases = sampleReleases(today, places);
  return {
    themes: THEMES,
    subthemes: SUBTHEMES,
    indicators: DEFINITIONS.flatMap((definition) =>
      places.map((place) => indicatorOf(definition, place)),
    ),
    observations: releasedObservations(today, places),
    publications: samplePublications(today, releases),
    releases,
  };
}
