import { defineWords } from '../language';

export const figureWords = defineWords({
  en: {
    ranges: { '5y': 'Last 5 years', '10y': 'Last 10 years', all: 'All periods' },
    views: {
      values: 'Values',
      'year-change': 'Change on a year before',
      index: 'Index',
      years: 'Years overlaid',
    },
    parts: { annual: 'Year', quarterly: 'Quarter', monthly: 'Month' },
    period: 'Period',
    value: 'Value',
    change: 'Change',
    noValue: 'no value',
    withdrawn: 'withdrawn',
    revised: 'revised',
    break: 'break in series',
    acrossBreak: 'across a break in series',
    unusableBase: (inPeriod: string) =>
      `There is no value above zero ${inPeriod}, so the index cannot start there.`,
    noBase: 'An index needs a value above zero to start from, and this series has none.',
    noOverlay: 'Only monthly and quarterly series can be overlaid by year.',
  },
  pt: {
    ranges: { '5y': 'Últimos 5 anos', '10y': 'Últimos 10 anos', all: 'Todos os períodos' },
    views: {
      values: 'Valores',
      'year-change': 'Variação homóloga',
      index: 'Índice',
      years: 'Anos sobrepostos',
    },
    parts: { annual: 'Ano', quarterly: 'Trimestre', monthly: 'Mês' },
    period: 'Período',
    value: 'Valor',
    change: 'Variação',
    noValue: 'sem valor',
    withdrawn: 'retirado',
    revised: 'revisto',
    break: 'quebra de série',
    acrossBreak: 'abrange uma quebra de série',
    unusableBase: (inPeriod) =>
      `Não há um valor acima de zero ${inPeriod}, pelo que o índice não pode partir daí.`,
    noBase: 'Um índice precisa de um valor acima de zero como base, e esta série não tem nenhum.',
    noOverlay: 'Só as séries mensais e trimestrais podem ser sobrepostas por ano.',
  },
});
