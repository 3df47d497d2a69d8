import { defineWords } from '@miradouro/domain/language';

export const words = defineWords({
  en: {
    chart: 'Chart',
    points: 'Chart points',
    range: 'Range',
    ranges: { '5y': '5y', '10y': '10y', all: 'All' },
    table: 'Evolution table',
    showAll: (count: number) => `Show all ${count} periods`,
    scrollSideways: 'Scroll sideways for more\u00a0›',
    showFewer: 'Show fewer',
    seeRevision: 'See the revision',
    revisionTitle: 'Revised value',
    now: 'Now',
    until: (date: string) => `Until ${date}`,
    noReason: 'No reason was given.',
  },
  pt: {
    chart: 'Gráfico',
    points: 'Pontos do gráfico',
    range: 'Intervalo',
    ranges: { '5y': '5a', '10y': '10a', all: 'Tudo' },
    table: 'Tabela de evolução',
    showAll: (count) => `Mostrar os ${count} períodos`,
    scrollSideways: 'Deslize para o lado para ver mais\u00a0›',
    showFewer: 'Mostrar menos',
    seeRevision: 'Ver a revisão',
    revisionTitle: 'Valor revisto',
    now: 'Agora',
    until: (date) => `Até ${date}`,
    noReason: 'Não foi indicado o motivo.',
  },
});
