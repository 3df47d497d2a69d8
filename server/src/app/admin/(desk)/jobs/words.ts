import { defineWords } from '@miradouro/domain/language';

export const jobWords = defineWords({
  en: {
    intro: (days: number): string => `What the server did by itself in the last ${days} days.`,
    job: 'Job',
    allJobs: 'All jobs',
    jobs: { embargo: 'Timed publication', source: 'Source check', housekeeping: 'Housekeeping' },
    outcome: 'Outcome',
    allOutcomes: 'All',
    outcomes: { done: 'Done', unchanged: 'No change', failed: 'Failed' },
    none: 'Nothing has run yet',
    noneHint: 'Timed publications, source checks and housekeeping leave a line here.',
  },
  pt: {
    intro: (days) => `O que o servidor fez sozinho nos últimos ${days} dias.`,
    job: 'Tarefa',
    allJobs: 'Todas as tarefas',
    jobs: {
      embargo: 'Publicação agendada',
      source: 'Verificação de fonte',
      housekeeping: 'Manutenção',
    },
    outcome: 'Resultado',
    allOutcomes: 'Todas',
    outcomes: { done: 'Concluída', unchanged: 'Sem alterações', failed: 'Falhou' },
    none: 'Ainda não correu nenhuma tarefa',
    noneHint:
      'As publicações agendadas, as verificações de fontes e a manutenção ficam registadas aqui.',
  },
});
