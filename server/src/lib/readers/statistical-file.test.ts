import AdmZip from 'adm-zip';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  jsonFile,
  linesFile,
  outlineSeries,
  readSeries,
  textFile,
  workbookFile,
} from '../../../../dev/testing/files';
import { InputError } from '../problems';
import { LIMITS } from './limits';
import { readStatisticalFile } from './statistical-file';

const outline = (...lines) => outlineSeries(linesFile(...lines));

function cube(dimensions, rest) {
  return {
    id: Object.keys(dimensions),
    size: Object.values(dimensions).map((index) => index.length),
    dimension: Object.fromEntries(
      Object.entries(dimensions).map(([id, index]) => [id, { category: { index } }]),
    ),
    ...rest,
  };
}

describe('JSON-stat', () => {
  test('every value reaches its series, in any order of dimensions', () => {
    const all = { geo: ['N', 'S', 'E'], sex: ['M', 'F'], time: ['2023', '2021', '2022'] };
    fc.assert(
      fc.property(fc.shuffledSubarray(Object.entries(all), { minLength: 3 }), (dimensions) => {
        const cells = dimensions.reduce(
          (keys, [, codes]) => keys.flatMap((key) => codes.map((code) => [...key, code])),
          [[]],
        );
        const { series } = readSeries(
          jsonFile(cube(Object.fromEntries(dimensions), { value: [...cells.keys()] })),
        );
        expect(series.flatMap(({ observations }) => observations)).toHaveLength(18);
        for (const { labels, observations } of series) {
          for (const { period, value } of observations)
            expect(cells[value].toSorted()).toEqual([...labels, period].sort());
        }
      }),
    );
  });

  test('sparse values with Eurostat flags', () => {
    const json = cube(
      { geo: ['PT'], time: ['2021', '2022', '2023'] },
      { source: 'ESTAT', value: { 0: 1.5, 2: 9 }, status: { 0: 'be', 2: '|C' } },
    );
    expect(outlineSeries(jsonFile(json))).toEqual([
      'PT: 2021=1.5 estimate break, 2022=null, 2023=null confidential',
    ]);
  });

  test('a version 1 bundle, with text values and one status for all', () => {
    const { id, size, dimension } = cube({ geo: ['01'], Tid: ['2023K1', '2023K2'] });
    const bundle = {
      prices: { dimension: { ...dimension, id, size }, value: ['1.250', '2'], status: ['p'] },
    };
    expect(outlineSeries(jsonFile(bundle), { source: 'eurostat' })).toEqual([
      '01: 2023-Q1=1.250 provisional, 2023-Q2=2 provisional',
    ]);
  });

  test('years and months in two dimensions', () => {
    expect(
      outlineSeries(
        jsonFile(cube({ month: ['M01', 'M02'], year: ['2022', '2023'] }, { value: [1, 3, 2, 4] })),
      ),
    ).toEqual([': 2022-01=1, 2022-02=2, 2023-01=3, 2023-02=4']);
  });

  test('the total of a year among its months', () => {
    const json = cube({ year: ['2023'], month: ['Total', 'M01', 'M02'] }, { value: [3, 1, 2] });
    expect(outlineSeries(jsonFile(json))).toEqual([': 2023=3', ': 2023-01=1, 2023-02=2']);
  });

  test('a base year is not the period', () => {
    const json = cube({ year: ['2022', '2023'], base_year: ['2015'] }, { value: [1, 2] });
    expect(outlineSeries(jsonFile(json))).toEqual(['2015: 2022=1, 2023=2']);
  });
});

describe('SDMX-CSV', () => {
  test.each(['EUR,6', 'PTE,3'])('a series that changes to %s is left out', (unit) => {
    expect(() =>
      outline('GEO,TIME_PERIOD,OBS_VALUE,UNIT,UNIT_MULT', 'PT,2022,900,EUR,3', `PT,2023,1,${unit}`),
    ).toThrow(/changes its unit/);
  });

  test('a restriction given by its name', () => {
    expect(
      outline('GEO,TIME_PERIOD,OBS_VALUE,CONF_STATUS', 'PT,2023,1,Not for publication'),
    ).toEqual(['PT: 2023=null confidential']);
  });

  test('version 1, localised, with codes and names in one cell', () => {
    expect(
      outline(
        'DATAFLOW;GEO: Area;TIME_PERIOD: Time;OBS_VALUE;OBS_STATUS: Status;CONF_STATUS;COMMENT',
        'A:B(1.0);PT: Portugal;2023-M02;1,5;F: Forecast;F: Free;one',
        'A:B(1.0);PT: Portugal;2023-M01;NaN;M: Missing;;two',
        'A:B(1.0);PT: Portugal;2023-M03;7;A: Normal;N;',
        'A:B(1.0);PT: Portugal;2023-M04;7;A: Normal;C;',
      ),
    ).toEqual([
      'PT/Portugal: 2023-01=null, 2023-02=1.5 estimate, 2023-03=null confidential, 2023-04=null confidential',
    ]);
  });

  test('version 2, with a deletion and a multiplier', () => {
    const file = linesFile(
      'STRUCTURE[;],STRUCTURE_ID,ACTION,GEO,TIME_PERIOD,OBS_VALUE,UNIT,UNIT_MULT',
      'dataflow,A:B(1.0),I,PT,2021,,EUR,',
      'dataflow,A:B(1.0),I,PT,2022,1,EUR,6',
      'dataflow,A:B(1.0),I,PT,2023,2,EUR,6',
      'dataflow,A:B(1.0),D,PT,2023,2,,',
    );
    expect(outlineSeries(file)).toEqual(['PT: 2021=null, 2022=1']);
    expect(readSeries(file)).toMatchObject({
      series: [{ unit: 'EUR × 10^6' }],
      notices: [{ origin: { row: 5 } }],
    });
  });

  test('a localised file does not show that 1.700 has a decimal point', () => {
    expect(() => outline('GEO;TIME_PERIOD;OBS_VALUE', 'PT;2023;1.700')).toThrow(/ambiguous/);
  });

  test('saved as a workbook', () => {
    const rows = [
      ['GEO', 'TIME_PERIOD', 'OBS_VALUE', 'CONF_STATUS'],
      ['PT', 2022, 1.125],
      ['PT', 2023, 2, 'C'],
    ];
    expect(outlineSeries(workbookFile({ S: rows }))).toEqual([
      'PT: 2022=1.125, 2023=null confidential',
    ]);
  });

  test('two figures for one period leave the series out', () => {
    expect(() => outline('GEO,TIME_PERIOD,OBS_VALUE', 'PT,2023,1', 'PT,2023,2')).toThrow(
      /different figures for 2023/,
    );
  });
});

test('Eurostat TSV', () => {
  expect(
    outline('freq,unit,geo\\TIME_PERIOD\t2021 \t2022 \t2023 ', 'A,NR,PT\t: \t: @C\t1.250 bp'),
  ).toEqual(['A/NR/PT: 2021=null, 2022=null confidential, 2023=1.250 provisional break']);
  expect(outline('unit,sex,age,geo\\time\t2019M12', 'NR,T,Y1,PT\t5 e')).toEqual([
    'NR/T/Y1/PT: 2019-12=5 estimate',
  ]);
});

test('INE JSON, whose descriptions of signs outrank the table', () => {
  const row = (rest) => [{ geocod: '3', geodsg: 'Ilha', ...rest }];
  const Dados = {
    'Março de 2023': row({ valor: '1.250', sinal_conv: '*', sinal_conv_desc: 'Dado provisório' }),
    'Janeiro de 2023': row({ valor: '9', sinal_conv: '…' }),
    'Fevereiro de 2023': row({ sinal_conv: '-' }),
  };
  expect(outlineSeries(jsonFile([{ IndicadorCod: '01', Dados }]))).toEqual([
    '01/3/Ilha: 2023-01=null confidential, 2023-02=null, 2023-03=1.250 provisional',
  ]);
});

describe('refusals', () => {
  const workbook = workbookFile({
    S: [
      ['Ano', 'Voos'],
      [2023, 1],
    ],
  });

  test.each([
    [/empty/, textFile('')],
    [/web page/, textFile('<!DOCTYPE html><title>503</title>')],
    [/PDFs/, textFile('%PDF-1.7')],
    [/No series/, textFile('Service unavailable')],
    [/cut off/, textFile('{"value":[1,')],
    [/cut off/, { ...workbook, bytes: workbook.bytes.subarray(0, 900) }],
    [/row 2.*cut off/, textFile('geo\\time\t2022\t2023\nPT\t12')],
    [/row 2.*cut off/, textFile('GEO,TIME_PERIOD,OBS_VALUE,OBS_FLAG\nPT,2023,12')],
    [/row 3.*cut off/, textFile('Ano;Voos;Navios\n2022;125;7\n2023;12')],
    [/row 3.*more cells/, linesFile('Ano,Taxa', '2022,6', '2023,6,5')],
    [/neither/, jsonFile({ hello: 1 })],
    [/"value"/, jsonFile(cube({ time: ['2022', '2023'] }, { value: [1] }))],
    [
      /error.*Unknown code \(1\)/,
      jsonFile([{ Sucesso: { Falso: [{ Msg: 'Unknown code', Cod: '1' }] } }]),
    ],
    [
      /error.*404 No such dataset/,
      jsonFile({ error: [{ status: 404, label: 'No such dataset' }] }),
    ],
    [
      /limit of 2 million/,
      jsonFile({ id: ['a', 'time'], size: [1e6, 1e6], dimension: {}, value: {} }),
    ],
  ])('%s', (cause, file) => {
    expect(() => readStatisticalFile(file)).toThrow(cause);
  });

  test('too many bytes, cells or rows', () => {
    expect(() => readStatisticalFile(textFile('1\n'.repeat(LIMITS.rows + 1)))).toThrow(
      /million rows/,
    );
    expect(() =>
      readStatisticalFile({ name: 'a', bytes: Buffer.alloc(LIMITS.fileBytes + 1) }),
    ).toThrow(/50 MB/);
    expect(() => readStatisticalFile(textFile(';'.repeat(LIMITS.cells + 1)))).toThrow(/more cells/);
  });

  test('a workbook that unpacks past the limit, whatever size it declares', () => {
    const zip = new AdmZip();
    zip.addFile('xl/worksheets/sheet1.xml', Buffer.alloc(LIMITS.unpackedBytes + 1));
    const bytes = zip.toBuffer();
    expect(() => readStatisticalFile({ name: 'a', bytes })).toThrow(/Unpacked/);
    bytes.writeUInt32LE(1000, bytes.lastIndexOf('PK\x01\x02') + 24);
    expect(() => readStatisticalFile({ name: 'a', bytes })).toThrow(/damaged/);
  });

  test('any grid gives series or a message', () => {
    const cell = fc.constantFrom(
      '',
      '',
      '2022',
      '2023',
      'Jan',
      'T1',
      '2023-05',
      'Mês',
      'Sul',
      '1',
      '2,5',
      'x',
      'Fonte:',
      'Sinal',
    );
    fc.assert(
      fc.property(fc.array(fc.array(cell, { maxLength: 5 })), (rows) => {
        try {
          const { series, unclearSheets } = readSeries(
            linesFile(...rows.map((cells) => cells.join(';'))),
          );
          return series.length + unclearSheets.length > 0;
        } catch (error) {
          return error instanceof InputError;
        }
      }),
      { numRuns: 2000 },
    );
  });
});
