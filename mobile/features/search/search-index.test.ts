import { describe, expect, test } from 'vitest';
import { broaderSearches } from './broader-searches';
import { buildSearchIndex } from './search-index';

const indicators = [
  ['residents', 'População residente', 'Resident population'],
  ['density', 'Densidade populacional', 'Population density'],
  ['births', 'Nados-vivos', 'Live births'],
  ['jobless', 'Taxa de desemprego', 'Unemployment rate'],
  ['gdp-each', 'PIB por habitante', 'GDP per inhabitant'],
  ['gdp', 'Produto interno bruto (PIB)', 'Gross domestic product (GDP)'],
  ['prices', 'Preço de venda de alojamentos', 'Sale price of dwellings'],
  ['pensions', 'Valor das pensões', 'Average pension'],
  ['innovation', 'Despesa em inovação', 'Spending on innovation'],
  ['freight', 'Mercadorias nos portos', 'Freight in ports', 'Inclui contentores.'],
  ['funds-2007', 'Fundos europeus, 2007', 'European funds, 2007'],
  ['funds-2014', 'Fundos europeus, 2014', 'European funds, 2014'],
].map(([id, namePt, nameEn, definitionPt = '']) => ({
  id,
  code: '',
  namePt,
  nameEn,
  definitionPt,
  definitionEn: '',
}));

const catalog = {
  authority: { region: 'Região Autónoma de Antília', regionEn: '' },
  themes: [],
  subthemes: [],
  publications: [],
  indicators,
};
const search = {
  pt: await buildSearchIndex(catalog, [], 'pt'),
  en: await buildSearchIndex(catalog, [], 'en'),
};

test.each([
  ['pt', 'POPULACAO', 'residents'],
  ['en', 'population', 'residents'],
  ['pt', 'de', 'density'],
  ['pt', 'desemprgo', 'jobless'],
  ['en', 'residnet', 'residents'],
  ['pt', 'unemployment', 'jobless'],
  ['pt', 'contentor', 'freight'],
  ['pt', 'pensão', 'pensions'],
  ['pt', 'pensõe', 'pensions'],
  ['pt', 'pib', 'gdp'],
  ['en', 'gdp per capita', 'gdp-each'],
  ['pt', 'nascimentos', 'births'],
  ['pt', 'preço das casas', 'prices'],
  ['pt', 'Quantos habitantes tem Antília?', 'residents'],
  ['en', 'what was the unemployment rate in 2023', 'jobless'],
  ['en', 'funds 2014', 'funds-2014'],
])('in %s, "%s" finds %s first', (language, query, id) => {
  expect(search[language](query).get('indicators')?.[0]).toBe(id);
});

test.each([
  ['pt', 'inflação'],
  ['pt', 'renda'],
  ['en', 'exports'],
  ['en', 'whale population'],
  ['en', '1999'],
  ['en', '(*'],
  ['en', 'constructor'],
])('in %s, "%s" is not taken for something else', (language, query) => {
  expect(search[language](query).size).toBe(0);
});

describe('broader searches', () => {
  test('leave out one word, as it was typed', () => {
    expect(broaderSearches('População residente no Funchal', search.pt)).toEqual([
      'População residente',
    ]);
  });

  test('fall back on single words', () => {
    expect(broaderSearches('births during leap years', search.en)).toEqual(['births']);
  });

  test('are offered only when they find something', () => {
    expect(broaderSearches('whale watching', search.en)).toEqual([]);
  });
});
