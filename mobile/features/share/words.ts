import { defineWords } from '@miradouro/domain/language';

export const words = defineWords({
  en: {
    title: 'Share or cite',
    shareLink: 'Share link',
    copyLink: 'Copy link',
    linkCopied: 'Link copied',
    shareImage: 'Share chart image',
    imageDetail: 'With its title, unit and source',
    preview: 'Preview of the chart image',
    copyCitation: 'Copy citation',
    citationCopied: 'Citation copied',
  },
  pt: {
    title: 'Partilhar ou citar',
    shareLink: 'Partilhar ligação',
    copyLink: 'Copiar ligação',
    linkCopied: 'Ligação copiada',
    shareImage: 'Partilhar imagem do gráfico',
    imageDetail: 'Com o título, a unidade e a fonte',
    preview: 'Pré-visualização da imagem do gráfico',
    copyCitation: 'Copiar citação',
    citationCopied: 'Citação copiada',
  },
});
