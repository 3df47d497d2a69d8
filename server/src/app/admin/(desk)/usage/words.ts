import { defineWords } from '@miradouro/domain/language';

export const usageWords = defineWords({
  en: {
    intro:
      'Anonymous daily counts from the app. They say nothing of who read what, and people can switch them off.',
    period: 'Period',
    lastDays: (days: number): string => `${days} days`,
    totals: { open: 'Indicators opened', export: 'Exports' },
    rankings: { open: 'Most opened', export: 'Most exported' },
    byDay: 'Day by day',
    indicator: 'Indicator',
    times: 'Times',
    none: 'Nothing was counted in this period',
    noneHint: 'Counts appear as people use the app. Try a longer period.',
  },
  pt: {
    intro:
      'Contagens diárias e anónimas da aplicação. Não dizem quem leu o quê, e cada pessoa pode desligá-las.',
    period: 'Período',
    lastDays: (days) => `${days} dias`,
    totals: { open: 'Consultas', export: 'Exportações' },
    rankings: { open: 'Mais consultados', export: 'Mais exportados' },
    byDay: 'Dia a dia',
    indicator: 'Indicador',
    times: 'Vezes',
    none: 'Não há contagens neste período',
    noneHint:
      'As contagens surgem à medida que a aplicação é usada. Experimente um período mais longo.',
  },
});
