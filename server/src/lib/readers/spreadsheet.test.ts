import { describe, expect, test } from 'vitest';
import {
  formatted,
  linesFile,
  outlineSeries,
  readSeries,
  workbookFile,
} from '../../../../dev/testing/files';

const outline = (...lines) => outlineSeries(linesFile(...lines));

describe('periods across', () => {
  test('years over quarters, with the total of each year', () => {
    expect(
      outline(
        'Dormidas',
        ';;;;Unidade: n.º',
        'Ilha;2022;;;2023',
        ';3.º T;4.º T;Total;1.º T',
        'Norte;1;2;3;4',
      ),
    ).toEqual(['Norte: 2022=3', 'Norte: 2022-Q3=1, 2022-Q4=2, 2023-Q1=4']);
  });

  test.each(['xlsx', 'xls'] as const)('merged groups over years, in %s', (type) => {
    const rows = [
      ['Ilha', 'Hóspedes', null, 'Receita'],
      [null, 2022, 2023, 2022, 2023],
      [null, 'n.º', null, '1000 €'],
      ['Sul', 1, 2, 3.5, 4],
    ];
    expect(
      outlineSeries(
        workbookFile({ Q: rows }, { type, merges: ['A1:A3', 'B1:C1', 'D1:E1', 'B3:C3', 'D3:E3'] }),
      ),
    ).toEqual(['Q/Sul/Hóspedes/n.º: 2022=1, 2023=2', 'Q/Sul/Receita/1000 €: 2022=3.5, 2023=4']);
  });

  test('figures that look like years', () => {
    expect(
      outline('Vila;2011;2021', 'Alta;1999;2000', 'Baixa;2001;2002', 'Nova;2002;2003'),
    ).toEqual([
      'Alta: 2011=1999, 2021=2000',
      'Baixa: 2011=2001, 2021=2002',
      'Nova: 2011=2002, 2021=2003',
    ]);
  });

  test('labels after the values', () => {
    expect(outline('2023;2022;Ilha', '2;1;Sul', '4;3;Norte')).toEqual([
      'Sul: 2022=1, 2023=2',
      'Norte: 2022=3, 2023=4',
    ]);
  });

  test('sizes of dwellings are not quarters', () => {
    expect(outline(';2023;;', ';T0;T1;T2', 'Sul;1;2;3')).toEqual([
      'Sul/T0: 2023=1',
      'Sul/T1: 2023=2',
      'Sul/T2: 2023=3',
    ]);
  });

  test('sections and repeated labels', () => {
    expect(outline(';2023', 'Homens', 'Total;1', 'Mulheres', 'Total;2')).toEqual([
      'Homens/Total: 2023=1',
      'Mulheres/Total: 2023=2',
    ]);
    expect(outline(';2023', 'Norte;5', 'Hotéis;1', 'Sul;6', 'Hotéis;2')).toEqual([
      'Norte: 2023=5',
      'Norte/Hotéis: 2023=1',
      'Sul: 2023=6',
      'Sul/Hotéis: 2023=2',
    ]);
  });

  test('a second table has its own periods', () => {
    expect(outline('Pesca', ';2020;2021', 'Sul;1;2', '', 'Vinho', ';2022;2023', 'Sul;3;4')).toEqual(
      ['Pesca/Sul: 2020=1, 2021=2', 'Vinho/Sul: 2022=3, 2023=4'],
    );
  });

  test('a column with no period is left out, with a notice', () => {
    const file = linesFile('Ilha;nov/24;dez/24;Variação (%)', 'Sul;10;12;20');
    expect(outlineSeries(file)).toEqual(['Sul: 2024-11=10, 2024-12=12']);
    expect(readSeries(file).notices[0].message.en).toContain('"Variação (%)"');
  });

  test('months whose year is in the title or the name of the sheet', () => {
    expect(outline('Dormidas em 2024', 'Ilha;Jan;Fev', 'Sul;1;2')).toEqual([
      'Sul: 2024-01=1, 2024-02=2',
    ]);
    const sheet = (value) => [
      ['Ilha', 'Jan', 'Fev'],
      ['Sul', value, value + 1],
    ];
    expect(outlineSeries(workbookFile({ 2023: sheet(1), 2024: sheet(3) }))).toEqual([
      'Sul: 2023-01=1, 2023-02=2, 2024-01=3, 2024-02=4',
    ]);
  });
});

describe('periods down', () => {
  const months = ['Voos: 2022-11=1, 2022-12=2, 2023-01=3'];

  test.each([
    ['whole periods', ['Mês;Voos', 'nov 2022;1', 'dez 2022;2', 'jan 2023;3', 'Fonte:;ANA']],
    ['a year written once', ['Ano;Mês;Voos', '2022;Novembro;1', ';Dezembro;2', '2023;Janeiro;3']],
    ['numbered months', ['Ano;Mês;Voos', '2022;11;1', '2022;12;2', '2023;1;3']],
    ['years on rows of their own', ['Período;Voos', '2022', 'Nov;1', 'Dez;2', '2023', 'Jan;3']],
    ['a year on its first month', [';Voos', '2022 Nov;1', 'Dec;2', '2023 Jan;3']],
    ['values before periods', ['Voos;Mês', '1;2022-11', '2;2022-12', '3;2023-01']],
    [
      'a year beside the whole period',
      ['Ano;Período;Voos', '2022;202211;1', '2022;202212;2', '2023;202301;3'],
    ],
  ])('%s', (_, lines) => {
    expect(outline(...lines)).toEqual(months);
  });

  test('a long table with numeric codes and a column of signs', () => {
    expect(
      outline(
        'Ano,Código,Ilha,Valor,Sinal',
        '2022,31,Sul,1990,',
        '2022,32,Norte,7,confidencial',
        '2023,31,Sul,2001,Po',
      ),
    ).toEqual([
      '31/Sul/Valor: 2022=1990, 2023=2001 provisional',
      '32/Norte/Valor: 2022=null confidential',
    ]);
  });

  test('a unit after the value sets its series apart', () => {
    expect(outline('Ano;PIB;Unidade', '2001;200;contos', '2002;1000;euros')).toEqual([
      'contos/PIB: 2001=200',
      'euros/PIB: 2002=1000',
    ]);
  });

  test('tables side by side each keep their own periods', () => {
    expect(outline('Ano;Pesca;;Ano;Vinho', '2020;1;;2022;3', '2021;2;;2023;4')).toEqual([
      'Pesca: 2020=1, 2021=2',
      'Vinho: 2022=3, 2023=4',
    ]);
  });

  test('tables one above the other each keep their own headings', () => {
    expect(outline(';Pesca', '2020;1', '2021;2', '', ';Vinho', '2022;3', '2023;4')).toEqual([
      'Pesca: 2020=1, 2021=2',
      'Vinho: 2022=3, 2023=4',
    ]);
  });

  test('dates and bare numbers are decided by the whole series', () => {
    expect(outline('d,v', '2022-12-31,1', '2023-12-31,2')).toEqual(['v: 2022=1, 2023=2']);
    expect(outline('d,v', '2023-01-01,1', '2023-04-01,2', '2023-07-01,3')).toEqual([
      'v: 2023-Q1=1, 2023-Q2=2, 2023-Q3=3',
    ]);
    expect(outline('d,v', '2022-4,1', '2023-1,2')).toEqual(['v: 2022-Q4=1, 2023-Q1=2']);
    expect(() => outline('d,v', '2023-1,1', '2023-2,2')).toThrow(/quarter or a month/);
    expect(() => outline('d,v', '2023-01-01,1', '2023-01-02,2')).toThrow(
      /not years, quarters or months/,
    );
  });

  test('date cells', () => {
    expect(
      outlineSeries(
        workbookFile({
          S: [
            ['Mês', 'Taxa'],
            [formatted(44986, 'mmm-yy'), formatted(0.061, '0.0%')],
          ],
        }),
      ),
    ).toEqual(['S/Taxa: 2023-03=6.1']);
  });
});

test('years that cross months, either way', () => {
  const series = [': 2022-01=1, 2022-02=2, 2023-01=3, 2023-02=4'];
  expect(outline('Ano;Jan;Fev', '2022;1;2', '2023;3;4')).toEqual(series);
  expect(outline('Mês;2022;2023', 'Jan;1;3', 'Fev;2;4')).toEqual(series);
});

test.each(['Metainformação', 'Table metadata'])('nothing under "%s" is data', (heading) => {
  expect(outline(';2022;2023', 'Sul;1;2', '', heading, 'Potência de 10;3')).toEqual([
    'Sul: 2022=1, 2023=2',
  ]);
});

test('a hidden sheet is not read', () => {
  const rows = [
    ['Ano', 'Voos'],
    [2023, 1],
  ];
  expect(outlineSeries(workbookFile({ A: rows, B: rows }, { hidden: ['B'] }))).toEqual([
    'A/Voos: 2023=1',
  ]);
});

describe('an unclear layout', () => {
  test('gives an excerpt, and is read once staff point at the header', () => {
    const file = linesFile('Dormidas, novembro de 2025', '', 'Ilha;Hotéis', 'Sul;125');
    expect(readSeries(file)).toMatchObject({
      series: [],
      unclearSheets: [
        {
          sheet: '',
          rows: [['Dormidas, novembro de 2025'], [], ['Ilha', 'Hotéis'], ['Sul', '###']],
        },
      ],
    });
    expect(outlineSeries(file, { headerRows: [{ sheet: '', first: 3, last: 3 }] })).toEqual([
      'Sul/Hotéis: 2025-11=125',
    ]);
  });
});

describe('keys', () => {
  const keys = (...lines) => readSeries(linesFile(...lines)).series.map(({ key }) => key);

  test('survive a new period, title, footnote and row order', () => {
    const october = keys(
      'Dormidas - outubro de 2025',
      'Extraído em 3/11/2025',
      ';2025-10',
      'Norte;1',
      'Sul;2',
    );
    const november = keys(
      'Dormidas - novembro de 2025 (Po)',
      'Extraído em 4/12/2025',
      ';2025-10;2025-11',
      'Sul (1);2;3',
      'Norte;1;4',
    );
    expect(november).toEqual(october.toReversed());
  });

  test('differ between tables that differ only in their title', () => {
    expect(keys('Dormidas', ';2025', 'Sul;1')).not.toEqual(keys('Hóspedes', ';2025', 'Sul;1'));
    expect(keys('Ano,Valor', '2025,1', ',Indicador: PIB')).not.toEqual(
      keys('Ano,Valor', '2025,1', ',Indicador: RNB'),
    );
  });
});
