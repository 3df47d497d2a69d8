import { formatNumber } from '@miradouro/domain/figures/format';
import { defineWords, type Language } from '@miradouro/domain/language';

function counted(language: Language, one: string, many: string): (count: number) => string {
  return (count) => `${formatNumber(count, 0, language)} ${count === 1 ? one : many}`;
}

export const words = defineWords({
  en: {
    themes: 'Themes',
    theme: 'Theme',
    subthemes: 'Subthemes',
    subtheme: 'Subtheme',
    themeCount: counted('en', 'theme', 'themes'),
    indicatorCount: counted('en', 'indicator', 'indicators'),
    publications: 'Publications',
    publication: 'Publication',
    opensWebsite: 'Opens the website',
    recentlyUpdated: 'Recently updated',
    nothingYet: 'Nothing published yet',
    nothingYetMessage: 'Indicators show here as soon as they are published.',
    request: 'Request an indicator',
  },
  pt: {
    themes: 'Temas',
    theme: 'Tema',
    subthemes: 'Subtemas',
    subtheme: 'Subtema',
    themeCount: counted('pt', 'tema', 'temas'),
    indicatorCount: counted('pt', 'indicador', 'indicadores'),
    publications: 'Publicações',
    publication: 'Publicação',
    opensWebsite: 'Abre o sítio na Internet',
    recentlyUpdated: 'Atualizados recentemente',
    nothingYet: 'Ainda nada publicado',
    nothingYetMessage: 'Os indicadores aparecem aqui assim que forem publicados.',
    request: 'Pedir um indicador',
  },
});
