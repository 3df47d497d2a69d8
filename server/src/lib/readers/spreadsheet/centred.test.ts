import { expect, test } from 'vitest';
import { linesFile, outlineSeries } from '../../../../../dev/testing/files';

/** Reads a table as it is written, and again with its rows and columns swapped. */
function expectBothWays(lines, expected) {
  const rows = lines.map((line) => line.split(';'));
  const swapped = rows[0].map((_, column) => rows.map((cells) => cells[column]).join(';'));
  expect(outlineSeries(linesFile(...lines))).toEqual(expected);
  expect(outlineSeries(linesFile(...swapped))).toEqual(
    expected.map((series) => series.replace(/^Sul\/(.+?):/, '$1/Sul:')),
  );
}

test.each([
  [';;2022;;;2023;', ';T2;T3;T4;T1;T2;T3', 'Sul;1;2;3;4;5;6'],
  [';;2023;;;2022;', ';T3;T2;T1;T4;T3;T2', 'Sul;6;5;4;3;2;1'],
])('years centred on quarters: %s', (...lines) => {
  expectBothWays(lines, ['Sul: 2022-Q2=1, 2022-Q3=2, 2022-Q4=3, 2023-Q1=4, 2023-Q2=5, 2023-Q3=6']);
});

test('a centred year after an annual figure', () => {
  expectBothWays(
    [';2022;;2023;', ';Anual;T1;T2;T3', 'Sul;9;1;2;3'],
    ['Sul: 2022=9', 'Sul: 2023-Q1=1, 2023-Q2=2, 2023-Q3=3'],
  );
});

test('centred years whose totals come first', () => {
  expectBothWays(
    [';;2022;;;2023;', ';Total;T1;T2;Total;T1;T2', 'Sul;3;1;2;9;4;5'],
    ['Sul: 2022=3, 2023=9', 'Sul: 2022-Q1=1, 2022-Q2=2, 2023-Q1=4, 2023-Q2=5'],
  );
});

test('years centred on categories', () => {
  expectBothWays(
    [';;2022;;;2023;', ';HM;H;M;HM;H;M', 'Sul;3;1;2;9;4;5'],
    ['Sul/HM: 2022=3, 2023=9', 'Sul/H: 2022=1, 2023=4', 'Sul/M: 2022=2, 2023=5'],
  );
});

test('categories centred on years', () => {
  expectBothWays(
    [';;Voos;;;Navios;', ';2021;2022;2023;2020;2022;2023', 'Sul;1;2;3;4;5;6'],
    ['Sul/Voos: 2021=1, 2022=2, 2023=3', 'Sul/Navios: 2020=4, 2022=5, 2023=6'],
  );
});

test('a heading over the last years alone stays there', () => {
  expectBothWays(
    [';;Meta;', ';2021;2022;2023', 'Sul;1;2;3'],
    ['Sul: 2021=1', 'Sul/Meta: 2022=2, 2023=3'],
  );
});
