import { defineWords } from '@miradouro/domain/language';

export const words = defineWords({
  en: {
    title: 'Compare',
    add: 'Add an indicator',
    remove: (name: string) => `Remove ${name}`,
    count: (chosen: number, most: number) => `${chosen} of up to ${most} indicators`,
    emptyTitle: 'See indicators together',
    emptyMessage:
      'Choose two to four with the same periodicity. Different units are shown as an index.',
    refusedTitle: 'These cannot be compared',
    unavailableTitle: 'Some figures are missing',
    unavailableMessage: 'Remove the indicators that are not available, or try again.',
    retired: 'No longer published',
    search: 'Search indicators',
    suggestions: 'Suggestions',
    results: 'Results',
    noResults: 'No indicator matches',
    noResultsMessage: 'Try a shorter or more general word.',
  },
  pt: {
    title: 'Comparar',
    add: 'Adicionar um indicador',
    remove: (name) => `Remover ${name}`,
    count: (chosen, most) => `${chosen} de um máximo de ${most} indicadores`,
    emptyTitle: 'Veja indicadores em conjunto',
    emptyMessage:
      'Escolha dois a quatro com a mesma periodicidade. Unidades diferentes são mostradas em índice.',
    refusedTitle: 'Não é possível compará-los',
    unavailableTitle: 'Faltam alguns valores',
    unavailableMessage: 'Remova os indicadores que não estão disponíveis ou tente novamente.',
    retired: 'Já não é publicado',
    search: 'Pesquisar indicadores',
    suggestions: 'Sugestões',
    results: 'Resultados',
    noResults: 'Nenhum indicador corresponde',
    noResultsMessage: 'Experimente uma palavra mais curta ou mais geral.',
  },
});
