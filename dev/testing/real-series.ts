import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { realDataPath } from './real-data';

/** A series as its files have it, in text, read with none of the product's code. */
export interface RealSeries {
  code: string;
  name_en: string;
  unit_pt: string;
  unit_en: string;
  decimals: string;
  observations: { period: string; value: string; status: string }[];
}

function readTable<Row>(name: string): Row[] {
  const text = readFileSync(realDataPath('madeira', name), 'utf8');
  return Papa.parse<Row>(text, { header: true, skipEmptyLines: true }).data;
}

export function readRealSeries(): RealSeries[] {
  const observations = readTable<RealSeries['observations'][number] & { code: string }>(
    'observations.csv',
  );
  return readTable<Omit<RealSeries, 'observations'>>('indicators.csv').map((indicator) => ({
    ...indicator,
    observations: observations.filter(({ code }) => code === indicator.code),
  }));
}
