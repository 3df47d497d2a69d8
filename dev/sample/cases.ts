/** Indicators of the sample that tests can rely on, whatever the day. */
export const SAMPLE_CASES = {
  /** Annual, about 254,000 persons. */
  headline: 'population',
  /** Over ten years of months with no gap. The last is provisional, the one before revised. */
  longMonthly: 'overnight-stays',
  /** 600 months. */
  longestMonthly: 'air-temperature',
  /** Quarterly, in per cent. */
  percent: 'unemployment-rate',
  /** 0 in 2021, and a value in 2022. */
  zeroIn2021: 'cruise-turnarounds',
  /** Null in 2020 and 2021. */
  nullGaps: 'trail-walkers',
  /** No row for 2020. */
  absentPeriod: 'festival-attendance',
  /** A value in 2021, between nulls in 2020 and 2022. */
  isolatedPoint: 'seabird-pairs',
  /** Confidential in 2022. */
  confidentialInside: 'rum-production',
  confidentialLatest: 'aquaculture-production',
  /** The last two years are estimates. */
  estimates: 'gdp',
  /** Below zero in every period. */
  negative: 'trade-balance',
  crossesZero: 'gdp-growth',
  flat: 'land-area',
  singlePoint: 'sea-economy-gva',
  allNull: 'wave-energy',
  /** Billions of euros, to the cent. */
  veryLarge: 'public-debt',
  /** Annual, with a break in 2021. */
  seriesBreak: 'early-school-leavers',
  /** 2022 and 2023 were revised, with a reason. */
  revised: 'household-income',
  /** No English name, definition or unit. */
  missingEnglish: 'embroidery-sales',
  longName: 'young-people-not-in-work-or-study',
  noReleaseAhead: 'land-area',
} as const;
