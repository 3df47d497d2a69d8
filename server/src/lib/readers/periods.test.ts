import {
  formatPeriod,
  makePeriod,
  PERIODICITIES,
  PERIODS_PER_YEAR,
  spellPeriod,
} from '@miradouro/domain/figures/period';
import { LANGUAGES } from '@miradouro/domain/language';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePeriod } from './periods';
import { timelessTitle } from './series/titles';

const SPELLINGS = {
  '2023': '2023|2 023|Ano 2023|2023.0|2023-A1|２０２３',
  '2023-Q2':
    '2023Q2|2023-q2|2023K2|2023T2|2023TII|2T2023|2T23|2023 - 2|2.º Trimestre de 2023|2nd Quarter 2023|T2 2023|2º trim. 2023|II Trimestre 2023|Q2/2023',
  '2023-05':
    '2023M05|2023-5|2023/05|202305|05/2023|5-2023|Maio de 2023|mai/23|May-23|2023 May|2023-05-31|2023-05-01T00:00:00|01/05/2023|5/1/2023|01-05-23|1 de maio de 2023',
};

test.each(
  Object.entries(SPELLINGS).flatMap(([period, texts]) =>
    texts.split('|').map((text) => [text, period]),
  ),
)('%s is %s', (text, period) => {
  expect(parsePeriod(text)).toBe(period);
});

test.each(
  '|23|2023-13|2023-00|2023-0|2023-Q5|2023-S1|2023-W05|2019/2020|2022-23|20231|2023.1|2023-05-17|2023-02-30|0001|Total'.split(
    '|',
  ),
)('"%s" is no period', (text) => {
  expect(parsePeriod(text)).toBeNull();
});

test('every period reads back from each way that the app writes it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PERIODICITIES),
      fc.integer({ min: 1800, max: 2199 }),
      fc.nat(),
      fc.constantFrom(...LANGUAGES),
      (periodicity, year, step, language) => {
        const period = makePeriod(periodicity, year, (step % PERIODS_PER_YEAR[periodicity]) + 1);
        expect(parsePeriod(formatPeriod(period, language))).toBe(period);
        expect(parsePeriod(spellPeriod(period, language))).toBe(period);
      },
    ),
  );
});

test.each([
  ['Dormidas - março de 2025', 'Dormidas'],
  ['Dormidas, janeiro a novembro de 2025', 'Dormidas'],
  ['Vendas, 1º trimestre de 2009 - 2.º trimestre de 2025', 'Vendas'],
  ['Prices (2015=100), 2020M01-2025M03', 'Prices (2015=100)'],
  ['PIB (Base 2021) por NUTS - 2024', 'PIB (Base 2021) por NUTS - 2024'],
])('the title "%s" lasts as "%s"', (title, lasting) => {
  expect(timelessTitle(title)).toBe(lasting);
});
