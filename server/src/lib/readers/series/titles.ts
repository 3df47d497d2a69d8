import { MONTHS, parsePeriod } from '../periods';

const MONTH = `(?:março|${[...MONTHS.keys()].join('|')})\\.?`;
const QUARTER = String.raw`(?:[1-4](?:\.?[º°o]|st|nd|rd|th)? ?(?:trimestre|trim\.?|quarter|[tq])|[tq][1-4])`;
const PART = `(?:${MONTH}|${QUARTER})`;
const UNTIL = ' ?(?:[-–]|a|to) ?';
/** A base year or an edition of a classification says what a series is, and not when it is. */
const NOT_A_BASE = String.raw`(?<!(?:base|nuts|s[ée]ries?|metodologia|methodology|pre[çc]os de|=)[ :–-]*)`;
const PERIOD_PHRASE = new RegExp(
  String.raw`(?<![\p{L}\d])(?:${PART}${UNTIL})?(?:${PART}(?: de | of |[ /-])?)?(?=\d{4})${NOT_A_BASE}(?:19|20)\d\d(?:[ -]?[qtk][1-4]|[-m]\d\d)?(?![\p{L}\d]| ?=| prices)`,
  'giu',
);

/** A title without the periods that it covers, which change with each edition. */
export function timelessTitle(title: string): string {
  return title
    .replace(PERIOD_PHRASE, '\ue000')
    .replace(/[\s,;:(–-]*(?:\b(?:de|em|a|e|in|from|to) )?\ue000\)?/g, '')
    .replace(/^[\s,;:–-]+/, '')
    .trim();
}

/** The period that a title names, if it names exactly one. */
export function periodInTitle(title: string): string | null {
  const periods = new Set(title.match(PERIOD_PHRASE)?.map(parsePeriod));
  return periods.size === 1 ? ([...periods][0] ?? null) : null;
}
