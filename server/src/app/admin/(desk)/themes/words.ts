import { defineWords } from '@miradouro/domain/language';

export const themeWords = defineWords({
  en: {
    intro:
      'In the order that the app shows them. Open one to rename it, move it or edit its subthemes.',
    none: 'No themes yet',
    noneHint: 'Add the first one, such as Population or Tourism.',
    add: 'Add a theme',
    showsAtOnce: 'The app shows this at once.',
    icon: 'Icon',
    position: 'Place in the list',
    remove: 'Remove the theme',
    removeHint:
      'Its subthemes go with it. Only a theme with no indicators, publications or releases can be removed.',
    removed: 'Theme removed.',
    seeIndicators: 'See its indicators',
    subthemes: 'Subthemes',
    noSubthemes: 'No subthemes yet',
    noSubthemesHint: 'Every indicator belongs to a subtheme, so add one first.',
    addSubtheme: 'Add a subtheme',
    removeSubthemeHint: 'It leaves the app at once.',
    subthemeRemoved: 'Subtheme removed.',
  },
  pt: {
    intro:
      'Pela ordem em que a aplicação os mostra. Abra um para lhe mudar o nome, a posição ou os subtemas.',
    none: 'Ainda não há temas',
    noneHint: 'Adicione o primeiro, como População ou Turismo.',
    add: 'Adicionar tema',
    showsAtOnce: 'A aplicação mostra a alteração de imediato.',
    icon: 'Ícone',
    position: 'Posição na lista',
    remove: 'Remover o tema',
    removeHint:
      'Os subtemas também são removidos. Só pode remover um tema sem indicadores, publicações nem divulgações.',
    removed: 'Tema removido.',
    seeIndicators: 'Ver os indicadores',
    subthemes: 'Subtemas',
    noSubthemes: 'Ainda não há subtemas',
    noSubthemesHint: 'Cada indicador pertence a um subtema, por isso comece por adicionar um.',
    addSubtheme: 'Adicionar subtema',
    removeSubthemeHint: 'Sai da aplicação de imediato.',
    subthemeRemoved: 'Subtema removido.',
  },
});
