import { expect, test } from 'vitest';
import { linesFile, outlineSeries, readSeries } from '../../../../../dev/testing/files';

const outline = (...lines) => outlineSeries(linesFile(...lines));

test.each([
  [[';2022;;;;;', ';Set;Out;Nov;Dez;Jan;Fev']],
  [['Dormidas, 2024', 'Ilha;Set;Out;Nov;Dez;Jan;Fev']],
  [[';2022;T1;T2;T3;T4;2023']],
])('a year is never guessed: %j', (header) => {
  expect(readSeries(linesFile(...header, 'Sul;1;2;3;4;5;6'))).toMatchObject({
    series: [],
    unclearSheets: [{ sheet: '' }],
  });
});

test.each(['Ilha;2009/10;2010/11', 'Ilha;2010-11;2011-12'])('%s are not months', (header) => {
  expect(() => outline(header, 'Sul;1;2')).toThrow(/not years, quarters or months/);
});

test('sections and half-years in Roman numerals are not quarters', () => {
  expect(outline('Ano;III;IV;V', '2023;3;4;5')).toEqual(['III: 2023=3', 'IV: 2023=4', 'V: 2023=5']);
  expect(outline('Ano;Semestre;Voos', '2022;I;1', ';II;2', '2023;I;3', ';II;4')).toEqual([
    'I/Voos: 2022=1, 2023=3',
    'II/Voos: 2022=2, 2023=4',
  ]);
});

test('counts that run like years do not displace the years', () => {
  expect(outline('Ano;Nados', '2001;2010', '2011;2011', '2021;2012')).toEqual([
    'Nados: 2001=2010, 2011=2011, 2021=2012',
  ]);
});

test.each(['feb;marzo;dic', 'févr.;Mars;Décembre', 'Februar;März;Dez', 'febbraio;mar;dicembre'])(
  'months in other languages: %s',
  (months) => {
    expect(outline(`;${months}`, '2023;1;2;3')).toEqual([': 2023-02=1, 2023-03=2, 2023-12=3']);
  },
);
