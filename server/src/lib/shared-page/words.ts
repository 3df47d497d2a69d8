import { defineWords } from '@miradouro/domain/language';

export const pageWords = defineWords({
  en: {
    ownName: 'English',
    openInApp: 'Open in the app',
    download: (format: string) => `Download ${format}`,
    range: 'Range',
    ranges: { '5y': '5 years', '10y': '10 years', all: 'All' },
    table: 'Table',
    about: 'About this indicator',
    unknown: 'No indicator has this address',
    retired: (name: string) => `“${name}” is no longer published`,
    browse: 'Browse the indicators',
  },
  pt: {
    ownName: 'Português',
    openInApp: 'Abrir na aplicação',
    download: (format) => `Descarregar ${format}`,
    range: 'Intervalo',
    ranges: { '5y': '5 anos', '10y': '10 anos', all: 'Tudo' },
    table: 'Quadro',
    about: 'Sobre este indicador',
    unknown: 'Não há nenhum indicador neste endereço',
    retired: (name) => `«${name}» deixou de ser publicado`,
    browse: 'Explorar os indicadores',
  },
});
