import { defineWords } from '@miradouro/domain/language';

export const calendarWords = defineWords({
  en: {
    intro: 'What the app and people’s own calendars show.',
    search: 'Search releases',
    when: 'When',
    whens: { '': 'From today', past: 'Past' },
    states: { scheduled: 'Scheduled', published: 'Published', postponed: 'Postponed' },
    was: (time: string): string => `was ${time}`,
    none: 'No releases ahead',
    noneHint: 'Add the next one, and then repeat it for the rest of the year.',
    add: 'Add a release',
    addHint: 'It shows in the public calendar at once.',
    time: 'Day and time',
    newTime: 'New day and time',
    indicators: 'Indicators that it updates',
    indicatorsHint: 'New figures for these indicators wait for this release by default.',
    postpone: 'Postpone',
    postponeHint:
      'The public sees it marked as postponed, with both dates. Drafts tied to it wait for the new time.',
    postponed: (time: string): string => `Postponed to ${time}.`,
    advance: 'Bring forward',
    advanceHint: 'Drafts tied to this release become public at the earlier time.',
    repeat: 'Repeat',
    repeatHint:
      'Adds copies with the same time and indicators. One that would fall on a weekend moves to Monday. A month, quarter or year at the end of the title moves along.',
    every: 'How often',
    intervals: { 1: 'Every month', 3: 'Every quarter', 6: 'Every six months', 12: 'Every year' },
    times: 'Number of copies',
    repeated: (count: number): string =>
      count === 1 ? '1 release added.' : `${count} releases added.`,
    remove: 'Remove the release',
    removeHint:
      'It leaves the app and people’s own calendars. If it is only late, postpone it instead.',
    removed: 'Release removed.',
  },
  pt: {
    intro: 'O que aparece na aplicação e nos calendários de quem subscreve.',
    search: 'Pesquisar divulgações',
    when: 'Quando',
    whens: { '': 'A partir de hoje', past: 'Passadas' },
    states: { scheduled: 'Agendada', published: 'Publicada', postponed: 'Adiada' },
    was: (time) => `era a ${time}`,
    none: 'Não há divulgações previstas',
    noneHint: 'Adicione a próxima e repita-a para o resto do ano.',
    add: 'Adicionar divulgação',
    addHint: 'Aparece de imediato no calendário público.',
    time: 'Dia e hora',
    newTime: 'Novo dia e hora',
    indicators: 'Indicadores que atualiza',
    indicatorsHint: 'Por omissão, os novos valores destes indicadores aguardam esta divulgação.',
    postpone: 'Adiar',
    postponeHint:
      'O público vê-a marcada como adiada, com as duas datas. Os rascunhos associados aguardam a nova hora.',
    postponed: (time) => `Adiada para ${time}.`,
    advance: 'Antecipar',
    advanceHint: 'Os rascunhos associados a esta divulgação tornam-se públicos à nova hora.',
    repeat: 'Repetir',
    repeatHint:
      'Cria cópias com a mesma hora e os mesmos indicadores. As que calhem ao fim de semana passam para segunda-feira. O mês, trimestre ou ano no fim do título avança em cada cópia.',
    every: 'Frequência',
    intervals: {
      1: 'Todos os meses',
      3: 'Todos os trimestres',
      6: 'Todos os semestres',
      12: 'Todos os anos',
    },
    times: 'Número de cópias',
    repeated: (count) =>
      count === 1 ? '1 divulgação adicionada.' : `${count} divulgações adicionadas.`,
    remove: 'Remover a divulgação',
    removeHint:
      'Sai da aplicação e dos calendários de quem subscreve. Se está apenas atrasada, adie-a.',
    removed: 'Divulgação removida.',
  },
});
