import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { formatted, linesFile, textFile, workbookFile } from '../../../../dev/testing/files';
import { describeProblem } from '../problems';
import { readImportFiles } from './import-tables';

const HEADER = 'code,period,value,status';

function read(...files) {
  const { content, problems } = readImportFiles(files);
  return {
    rows: content.observations.map(
      ({ indicatorId, period, value, status }) => `${indicatorId} ${period} ${value} ${status}`,
    ),
    problems: problems.map((problem) => describeProblem(problem, 'en')),
  };
}

describe('files as people save them', () => {
  const clean = {
    rows: ['nights 2023-03 1234.5 final', 'nights 2023-04 -7 provisional'],
    problems: [],
  };

  test.each([
    ['clean', `${HEADER}\nnights,2023-03,1234.5,final\nnights,2023-04,-7,provisional`],
    [
      'spaces and mixed line ends',
      'code, period, value, status\r\nnights, 2023-03, "1,234.5", Final\rnights, 2023-04, -7, P\n',
    ],
    [
      'a separator line',
      'sep=|\nVALUE|Status|Period|Code\n1234.5||2023M03|nights\n-7|p|2023M04|nights\n',
    ],
    [
      'months turned into dates',
      'code;period;value;status\nnights;01/03/2023;1.234,5;\nnights;abr/23;-7;p\n',
    ],
    ['two files joined', `${HEADER}\nnights,2023-03,1234.5,\n${HEADER}\nnights,2023-04,-7,p\n`],
    [
      'a title, gaps and notes',
      'Dormidas, por mês, 2023\n\n;Código;Período;Valor;Estado\n;nights;março de 2023;1 234,5;definitivo\n;;;;\n;nights;2023-04;−7;Provisório\n\n;Fonte:;INE\n;p;provisório\nOs dados, revistos, são de 2023.\n',
    ],
  ])('%s', (_, text) => {
    expect(read(textFile(text))).toEqual(clean);
  });

  test.each(['win1252', 'utf8', 'utf16'])('in %s', (encoding) => {
    const bytes = iconv.encode(
      'code;period;value\na;1.º Trimestre de 2023;1\u00a0234\n',
      encoding,
      { addBOM: true },
    );
    expect(read({ name: 'a.csv', bytes })).toEqual({
      rows: ['a 2023-Q1 1234 final'],
      problems: [],
    });
  });

  test.each(['win1252', 'utf8'])('in %s, with the first accent far into the file', (encoding) => {
    const bytes = iconv.encode(
      `${HEADER}\n${'a,2022,1,final\n'.repeat(30_000)}a,2023,2,provisório\n`,
      encoding,
    );
    expect(read({ name: 'a.csv', bytes }).rows.at(-1)).toBe('a 2023 2 provisional');
  });

  test.each(['xlsx', 'xls'] as const)('as %s, with a cover and date cells', (type) => {
    const rows = [
      HEADER.split(','),
      ['nights', formatted(44986, 'mmm-yy'), 1234.5],
      [null, formatted(45017, 'dd/mm/yyyy'), formatted(-7, '0;(0)'), 'p'],
    ];
    expect(
      read(workbookFile({ Capa: [['Dormidas']], Dados: rows }, { type, merges: ['A2:A3'] })),
    ).toEqual(clean);
  });

  test('a workbook gives the numbers that it shows', () => {
    const values = [
      formatted(0.073, '0.0%'),
      0.1 + 0.2,
      1.234,
      formatted(0, '_-* #,##0_-;-* #,##0_-;_-* "-"_-'),
      formatted(5, '0 "€"'),
    ];
    const { rows } = read(
      workbookFile({ S: [HEADER.split(','), ...values.map((value) => ['a', 2020, value])] }),
    );
    expect(rows.map((row) => row.split(' ')[2])).toEqual(['7.3', '0.3', '1.234', '0', '5']);
  });

  test('any delimiter, column order, locale and line end give the same figures', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer(), { minLength: 1 }),
        fc.shuffledSubarray(['code', 'period', 'value'], { minLength: 3 }),
        fc.constantFrom(',', ';', '\t'),
        fc.constantFrom('pt-PT', 'en-GB', 'de-DE'),
        fc.constantFrom('\n', '\r\n'),
        (cents, columns, delimiter, locale, newline) => {
          const data = cents.map((value, index) => ({
            code: 'a',
            period: 2000 + index,
            value: (value / 100).toLocaleString(locale, { minimumFractionDigits: 2 }),
          }));
          const { rows } = read(textFile(Papa.unparse(data, { columns, delimiter, newline })));
          expect(rows).toEqual(
            cents.map((value, index) => `a ${2000 + index} ${(value / 100).toFixed(2)} final`),
          );
        },
      ),
    );
  });
});

describe('a number that reads both ways', () => {
  const file = (delimiter, ...values) =>
    linesFile(
      ['code', 'period', 'value'].join(delimiter),
      ...values.map((value) => ['a', 2020, value].join(delimiter)),
    );

  test.each([
    [',', ['1.234'], '1.234'],
    [';', ['1,234', '2,5'], '1.234'],
    [';', ['1,234', '2.5'], '1234'],
    [';', ['1.234', '1.234.567'], '1234'],
    [';', ['1,234', '0,125'], '1.234'],
    [';', ['1,234', '12 000'], '1.234'],
  ])('with "%s", %j starts with %s', (delimiter, values, value) => {
    expect(read(file(delimiter, ...values)).rows[0]).toBe(`a 2020 ${value} final`);
  });

  test.each([
    [';', ['1,234']],
    [';', ['1.234', '5']],
    [',', ['"1,234"']],
    [';', ['1,234', '2,5', '2.5']],
  ])('with "%s", %j is ambiguous', (delimiter, values) => {
    expect(read(file(delimiter, ...values)).problems).toEqual([
      expect.stringMatching(/^file.csv, row 2: "1.234" is ambiguous.*decimal.*thousands/),
    ]);
  });
});

describe('problems', () => {
  test.each([
    ['a,2023-13,1,', /not a possible period/],
    ['a,2023,many,', /"many" is not a number/],
    ['a,2023,1,guess', /unknown in the column status/],
    [',2023,1,', /code is empty/],
    ['a b,2023,1,', /not a code/],
    ['a,2023,1,5,final', /more cells/],
    ['a,2023', /fewer cells/],
    ['a', /fewer cells/],
    ['a;2023;1;final', /fewer cells/],
    ['a 2023 1', /fewer cells/],
    ['Total,,12,', /period is empty/],
  ])('%s is reported, and not taken for a note', (line, cause) => {
    const { rows, problems } = read(linesFile('Title', '', HEADER, 'a,2022,1,', line));
    expect(rows).toHaveLength(1);
    expect(problems).toEqual([expect.stringMatching(cause)]);
    expect(problems[0]).toContain('file.csv, row 5');
  });

  test.each([
    [textFile(' \n'), /empty/],
    [linesFile(HEADER), /no rows/],
    [linesFile('code,value', 'a,1'), /missing these columns: period/],
    [linesFile('code,period,value,valor', 'a,2020,1,2'), /more than one column for: value/],
    [linesFile('a,2020,1,', HEADER, 'z,2020,1,'), /row 1: .*above the header/],
    [linesFile('code,period,value,remark', 'a,2020,1,5,'), /more cells/],
    [textFile(`${HEADER}\na,2020,125,final\na,2021,12`), /row 3: .*cut off/],
    [linesFile(HEADER, 'a,2020,"1,', 'a,2021,2,'), /row 2: .*quotation mark/],
    [
      workbookFile({ A: [HEADER.split(','), ['a', 2020, 1]], B: [['a', 2021, 2]] }),
      /\(B\): No header/,
    ],
    [
      workbookFile({ A: [['Cover']], B: [HEADER.split(','), ['a', 2021, 2]] }, { hidden: ['B'] }),
      /hidden/,
    ],
  ])('a faulty file is refused with its cause (%#)', (file, cause) => {
    expect(read(file).problems).toEqual([expect.stringMatching(cause)]);
  });

  test('one unreadable file does not hide the problems of the next', () => {
    expect(read(textFile(''), linesFile(HEADER, 'a,x1,y,')).problems).toHaveLength(3);
  });
});

describe('a confidential number', () => {
  test('is dropped, as is a withdrawn one', () => {
    expect(read(linesFile(HEADER, 'a,2020,98765,Confidencial', 'a,2021,5,retirado')).rows).toEqual([
      'a 2020 null confidential',
      'a 2021 null withdrawn',
    ]);
  });

  test.each([
    linesFile(HEADER, 'a,2020,98765,confidental'),
    linesFile(HEADER, 'a,98765,2020,c'),
    linesFile(HEADER, 'a,2020,confidential,98765'),
    linesFile(HEADER, 'a,2020,98765,4,confidential'),
    linesFile(HEADER, 'a,2020,98765 (c),'),
    linesFile('code,period,value,stauts', 'a,2020,98765,confidential'),
    linesFile('code,period,value,confidential', 'a,2020,98765,yes'),
    workbookFile({
      S: [
        HEADER.split(','),
        ['a', 2020, formatted(98765, '0 "c"')],
        ['a', 2021, formatted(98765, '"..."')],
      ],
    }),
  ])('is neither kept nor quoted when its row is faulty (%#)', (file) => {
    const reading = readImportFiles([file]);
    expect(reading.problems).not.toEqual([]);
    expect(JSON.stringify(reading)).not.toContain('98765');
  });
});

test('a break is read only from a file that has the column', () => {
  const files = [
    linesFile('code,period,value,quebra', 'a,2020,1,sim', 'a,2021,1,'),
    linesFile(HEADER, 'a,2022,1,'),
  ];
  expect(readImportFiles(files).content.observations.map((row) => row.break)).toEqual([
    true,
    false,
    undefined,
  ]);
});
