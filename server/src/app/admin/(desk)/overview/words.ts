import { defineWords } from '@miradouro/domain/language';

export const overviewWords = defineWords({
  en: {
    today: 'Releases today',
    overdue: 'Overdue releases',
    newRequests: 'New requests',
    failedJobs: 'Failed jobs',
    comingUp: 'Coming up',
    nothingToday: 'Nothing is due today',
    nothingTodayHint: 'A good day to prepare the next release.',
    noRequests: 'No request is waiting',
    noRequestsHint: 'New ones show here as they arrive from the app.',
    readiness: {
      published: 'Published',
      ready: 'Data ready',
      partial: 'Some data missing',
      drafted: 'Draft not scheduled',
      missing: 'No data yet',
    },
    missing: (names: string, others: number): string =>
      `Missing: ${names}${others > 0 ? ` and ${others} more` : ''}`,
    draft: 'Draft',
  },
  pt: {
    today: 'Divulgações de hoje',
    overdue: 'Divulgações em atraso',
    newRequests: 'Novos pedidos',
    failedJobs: 'Tarefas falhadas',
    comingUp: 'A seguir',
    nothingToday: 'Não há nada previsto para hoje',
    nothingTodayHint: 'É um bom dia para preparar a próxima divulgação.',
    noRequests: 'Não há pedidos à espera',
    noRequestsHint: 'Os novos aparecem aqui à medida que chegam da aplicação.',
    readiness: {
      published: 'Publicada',
      ready: 'Dados prontos',
      partial: 'Faltam alguns dados',
      drafted: 'Rascunho por agendar',
      missing: 'Ainda sem dados',
    },
    missing: (names, others) => `Em falta: ${names}${others > 0 ? ` e mais ${others}` : ''}`,
    draft: 'Rascunho',
  },
});
