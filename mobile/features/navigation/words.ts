import { defineWords } from '@miradouro/domain/language';

export const words = defineWords({
  en: {
    tabs: {
      home: 'Home',
      themes: 'Themes',
      calendar: 'Calendar',
      saved: 'Saved',
      settings: 'Settings',
    },
    sections: 'Sections',
    notFound: 'Page not found',
    nothingHere: 'Nothing to see from here',
    notFoundMessage: 'The address may be mistyped, or what it led to may have been removed.',
    goHome: 'Go to Home',
    crashed: 'Something went wrong',
    crashedMessage: 'This screen could not be shown. Your saved data is safe.',
    notLoaded: 'This screen could not be loaded',
    notLoadedMessage: 'Check your connection, then try again.',
    tryAgain: 'Try again',
  },
  pt: {
    tabs: {
      home: 'Início',
      themes: 'Temas',
      calendar: 'Calendário',
      saved: 'Guardados',
      settings: 'Definições',
    },
    sections: 'Secções',
    notFound: 'Página não encontrada',
    nothingHere: 'Daqui não se avista nada',
    notFoundMessage: 'O endereço pode estar mal escrito, ou o conteúdo pode ter sido removido.',
    goHome: 'Ir para o Início',
    crashed: 'Algo correu mal',
    crashedMessage: 'Não foi possível mostrar este ecrã. Os dados guardados estão a salvo.',
    notLoaded: 'Não foi possível carregar este ecrã',
    notLoadedMessage: 'Verifique a ligação e tente novamente.',
    tryAgain: 'Tentar novamente',
  },
});
