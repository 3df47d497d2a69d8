import { expect, test } from 'vitest';
import {
  formatted,
  linesFile,
  outlineSeries,
  readSeries,
  workbookFile,
} from '../../../../../dev/testing/files';

const file = (cell, ...notes) => linesFile('Ano;Voos', '2022;1', `2023;${cell}`, '', ...notes);
const lastOf = (...args) => outlineSeries(...args)[0].split('2023=')[1];

test.each([
  ['ine', '5 //', '5 provisional'],
  ['ine', '…', 'null confidential'],
  ['ine', '5,5 ┴ &', '5.5 provisional break'],
  ['ine-publications', '//', 'null'],
  ['ine-publications', '5 //', '5 unknown'],
  ['pordata', 's 5', '5 estimate'],
  ['pordata', '5 e', '5'],
  ['eurostat', '5 e', '5 estimate'],
  ['eurostat', '5 (bep)', '5 provisional break'],
  ['eurostat', '5 c', 'null confidential'],
  ['pxweb', '...', 'null'],
  [undefined, '...', 'null unknown'],
  [undefined, '5 e', '5 unknown'],
  [undefined, '0 ¤', 'null unknown'],
  [undefined, '- 2,5 Po', '-2.5 provisional'],
  [undefined, '–2,5 Po', '-2.5 provisional'],
  [undefined, '12-', 'null unknown'],
  [undefined, '１２', '12'],
  [undefined, '25¹', '25 unknown'],
])('from %s, "%s" is %s', (source, cell, expected) => {
  expect(lastOf(file(cell), { source })).toBe(expected);
});

test('a file shows its source', () => {
  expect(lastOf(file('5 s', 'Fontes de dados: INE', 'Fonte: PORDATA'))).toBe('5 estimate');
});

test.each([
  '*: Dado provisório',
  '* Valor provisório',
  '*;Provisional',
  'Sinais convencionais: x - não disponível, * - valor provisório',
])('the legend "%s" outranks the table', (legend) => {
  expect(lastOf(file('5 *', legend), { source: 'ine' })).toBe('5 provisional');
});

test('a legend in words that we do not know makes its sign a question', () => {
  expect(lastOf(file('5 *', '*: Inclui escalas técnicas'), { source: 'ine' })).toBe('5 unknown');
});

test('staff answer for unknown signs, and cannot reveal a confidential figure', () => {
  expect(readSeries(file('5 ¤')).unknownSigns).toEqual(['¤']);
  expect(lastOf(file('5 ¤'), { signs: { '¤': 'estimate' } })).toBe('5 estimate');
  expect(lastOf(file('5 ¤'), { signs: { '¤': 'confidential' } })).toBe('null confidential');
  expect(lastOf(file('5 c'), { source: 'eurostat', signs: { c: 'final' } })).toBe(
    'null confidential',
  );
});

test('the sign of a period applies to its figures, and a plain footnote does not', () => {
  expect(
    outlineSeries(
      linesFile(';┴ 2020;2021 (1);2022 (a);2023Po', 'Sul;1;2;3;4', '(a) Valores estimados'),
    ),
  ).toEqual(['Sul: 2020=1 break, 2021=2, 2022=3 estimate, 2023=4 provisional']);
});

test.each([
  [[';2022;2023', ';;Po', 'Sul;1;2'], 'Sul: 2022=1, 2023=2 provisional'],
  [[';2022;2023', ';Definitivo;Dados provisórios', 'Sul;1;2'], 'Sul: 2022=1, 2023=2 provisional'],
  [[';2023', 'Sul *;2', '* Valores estimados'], 'Sul: 2023=2 estimate'],
  [[';Sul', '2022', 'Dez;1', '2023 Po', 'Jan;2'], 'Sul: 2022-12=1, 2023-01=2 provisional'],
  [[';2023 ┴;', ';T2;T1', 'Sul;2;1'], 'Sul: 2023-Q1=1 break, 2023-Q2=2'],
])('the sign of a heading reaches the figures under it: %j', (lines, expected) => {
  expect(outlineSeries(linesFile(...lines))).toEqual([expected]);
});

test('signs in the cell to the right of the value', () => {
  expect(outlineSeries(linesFile(';2022;;2023;', 'Sul;;x;5;&'), { source: 'ine' })).toEqual([
    'Sul: 2022=null, 2023=5 provisional',
  ]);
});

test('signs in number formats', () => {
  const cells = [
    formatted(0, '\\x#,###'),
    formatted(0, '#,##0'),
    formatted(-5, '"Pro "0.0;"Pro "-0.0'),
    formatted(7, '\\┴\\ 0'),
    formatted(9, '"..."'),
  ];
  const rows = [['Ano', 'Dias'], ...cells.map((cell, index) => [2020 + index, cell])];
  expect(outlineSeries(workbookFile({ Q: rows }), { source: 'pordata' })).toEqual([
    'Q/Dias: 2020=null, 2021=0, 2022=-5 provisional, 2023=7 break, 2024=null confidential',
  ]);
});

test.each(['[<3]"…";0', '[>=3]0;"…"', '[=0]"-";[<=2]"…";#,##0'])(
  'the format %s hides small counts',
  (format) => {
    const rows = [
      ['Ano', 'Firmas'],
      [2022, formatted(2, format)],
      [2023, formatted(3, format)],
    ];
    expect(outlineSeries(workbookFile({ Q: rows }), { source: 'ine' })).toEqual([
      'Q/Firmas: 2022=null confidential, 2023=3',
    ]);
  },
);

test.each([
  [['Ano;Voos;Qualidade', '2022;1;', '2023;5;c'], 'null confidential'],
  [
    ['Ano;Voos;Comentário', '2022;1;Inclui escalas', '2023;5;Dado confidencial'],
    'null confidential',
  ],
  [['Ano;Voos;Qualidade', '2022;1;p', '2023;5;c'], 'null confidential'],
  [['Ano;Voos;Flag;Confidencial', '2022;1;p;', '2023;5;;sim'], '5 unknown'],
])('no column of signs is passed over: %j', (lines, expected) => {
  expect(lastOf(linesFile(...lines), { source: 'eurostat' })).toBe(expected);
});
