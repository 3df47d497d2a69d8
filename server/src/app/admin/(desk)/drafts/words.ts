import { defineWords } from '@miradouro/domain/language';
import type { DraftState } from '../../../../lib/publishing/draft-list';

export const draftWords = defineWords({
  en: {
    intro: 'New figures start as a draft. Nothing in it is public until a publisher says so.',
    none: 'No drafts yet',
    noneHint: 'Drop a file above, or type a few values, to make the first one.',
    states: {
      failed: 'Not published',
      scheduled: 'Under embargo',
      open: 'In preparation',
      published: 'Published',
    } satisfies Record<DraftState, string>,
    times: {
      failed: 'Was due',
      scheduled: 'Goes out',
      open: 'Changed',
      published: 'Published',
    } satisfies Record<DraftState, string>,
    leftOut: 'Some left out',
    made: 'The draft is ready to check. Nothing is public yet.',
    added: 'Added to the draft.',
  },
  pt: {
    intro: 'Os valores novos começam num rascunho. Nada é público até um publicador o decidir.',
    none: 'Ainda não há rascunhos',
    noneHint: 'Largue um ficheiro acima, ou escreva alguns valores, para criar o primeiro.',
    states: {
      failed: 'Não publicado',
      scheduled: 'Sob embargo',
      open: 'Em preparação',
      published: 'Publicado',
    },
    times: {
      failed: 'Previsto para',
      scheduled: 'Sai a',
      open: 'Alterado a',
      published: 'Publicado a',
    },
    leftOut: 'Parte ficou de fora',
    made: 'O rascunho está pronto a rever. Ainda nada é público.',
    added: 'Adicionado ao rascunho.',
  },
});
