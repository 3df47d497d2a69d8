import { defineWords } from '@miradouro/domain/language';

export const words = defineWords({
  en: {
    search: 'Search',
    prompt: 'Search indicators, themes, releases',
    groups: {
      indicators: 'Indicators',
      themes: 'Themes',
      releases: 'Releases',
      publications: 'Publications',
    },
    showMore: 'Show more',
    found: (count: number) => (count === 1 ? '1 result' : `${count} results`),
    recent: 'Recent searches',
    forget: 'Clear recent searches',
    startTitle: 'What would you like to know?',
    startMessage: 'Type a subject, such as population, unemployment or tourism.',
    nothingFor: (query: string) => `No results for “${query}”`,
    nothingMessage: 'Try fewer or more general words, or ask for it to be published.',
    broader: 'Broader searches',
    request: 'Request this indicator',
  },
  pt: {
    search: 'Pesquisa',
    prompt: 'Pesquisar indicadores e temas',
    groups: {
      indicators: 'Indicadores',
      themes: 'Temas',
      releases: 'Divulgações',
      publications: 'Publicações',
    },
    showMore: 'Mostrar mais',
    found: (count: number) => (count === 1 ? '1 resultado' : `${count} resultados`),
    recent: 'Pesquisas recentes',
    forget: 'Limpar pesquisas recentes',
    startTitle: 'O que gostaria de saber?',
    startMessage: 'Escreva um assunto, como população, desemprego ou turismo.',
    nothingFor: (query: string) => `Sem resultados para «${query}»`,
    nothingMessage: 'Use menos palavras ou termos mais gerais, ou peça que seja publicado.',
    broader: 'Pesquisas mais gerais',
    request: 'Pedir este indicador',
  },
});
