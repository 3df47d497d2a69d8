import { defineWords } from '@miradouro/domain/language';

export const words = defineWords({
  en: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    clearSearch: 'Clear search',
    loading: 'Loading',
    tryAgain: 'Try again',
    noFigures: 'No figures yet',
    notSyncedTitle: 'No statistics on this device yet',
    notSyncedMessage: 'Connect to the internet once. After that you can browse without a network.',
    failedTitle: 'The statistics could not be loaded',
    failedMessage: 'The server is having trouble. Try again in a moment.',
    refreshed: 'Up to date',
    notRefreshed: 'Could not sync. Check your connection.',
  },
  pt: {
    back: 'Voltar',
    close: 'Fechar',
    cancel: 'Cancelar',
    clearSearch: 'Limpar pesquisa',
    loading: 'A carregar',
    tryAgain: 'Tentar novamente',
    noFigures: 'Ainda sem valores',
    notSyncedTitle: 'Ainda não há estatísticas neste dispositivo',
    notSyncedMessage: 'Ligue-se à Internet uma vez. Depois disso, pode navegar sem rede.',
    failedTitle: 'Não foi possível carregar as estatísticas',
    failedMessage: 'O servidor está com dificuldades. Tente novamente dentro de momentos.',
    refreshed: 'Dados atualizados',
    notRefreshed: 'Não foi possível sincronizar. Verifique a ligação.',
  },
});
