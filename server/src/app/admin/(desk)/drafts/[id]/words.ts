import { defineWords } from '@miradouro/domain/language';
import type { Concern } from '../../../../../lib/desk/draft-review';
import type { ValueOutcome } from '../../../../../lib/publishing/compare-values';

export const previewWords = defineWords({
  en: {
    totals: { new: 'New values', revised: 'Revised values', unchanged: 'Unchanged values' },
    toCheck: 'Series to check',
    show: 'Show',
    views: { changed: 'Series that change', items: 'Other changes', unchanged: 'Unchanged series' },
    search: 'Search this draft',
    nothing: 'This draft changes nothing',
    nothingHint: 'All that it holds is already published, or it is empty.',
    counts: {
      new: 'New',
      revised: 'Revised',
      unchanged: 'Unchanged',
      conflict: 'Left out',
    } satisfies Record<ValueOutcome, string>,
    outcomes: {
      new: 'New',
      revised: 'Revised',
      conflict: 'Left out',
      withdrawn: 'Withdrawn',
      corrected: 'Corrected',
    },
    concerns: {
      conflict: 'Conflict',
      slip: 'Possible slip',
      blank: 'Left blank',
      retired: 'Retired indicator',
      correction: 'Correction',
    } satisfies Record<Concern, string>,
    slips: {
      thousandfold: (value: string, against: string): string =>
        `${value} is off by a factor of about 1,000 or more from ${against}. Check the unit and the decimal mark.`,
      jump: (value: string, against: string): string =>
        `${value} is much further from ${against} than this series has ever moved. Check for a lost or an extra digit.`,
      'was-confidential': (value: string): string =>
        `this period is confidential, and ${value} would become public.`,
      'was-corrected': (value: string): string =>
        `${value} was corrected or withdrawn, and would come back. Check that the file is up to date.`,
    },
    published: 'Published',
    drafted: 'In this draft',
    difference: 'Difference',
    outcome: 'Change',
    field: 'Field',
    added: 'Added',
    edited: 'Changed',
    takeOut: 'Take out',
    takeOutAll: 'Take out of the draft',
    takeOutHint: (name: string): string =>
      `The draft drops its changes to "${name}", values included. What is published stays as it is.`,
    what: 'What to take out',
    wholeSeries: 'All that the draft has for this indicator',
  },
  pt: {
    totals: { new: 'Valores novos', revised: 'Valores revistos', unchanged: 'Valores inalterados' },
    toCheck: 'Séries a verificar',
    show: 'Mostrar',
    views: {
      changed: 'Séries alteradas',
      items: 'Outras alterações',
      unchanged: 'Séries inalteradas',
    },
    search: 'Pesquisar neste rascunho',
    nothing: 'Este rascunho não altera nada',
    nothingHint: 'Tudo o que contém já está publicado, ou está vazio.',
    counts: { new: 'Novos', revised: 'Revistos', unchanged: 'Inalterados', conflict: 'De fora' },
    outcomes: {
      new: 'Novo',
      revised: 'Revisto',
      conflict: 'Fica de fora',
      withdrawn: 'Retirado',
      corrected: 'Corrigido',
    },
    concerns: {
      conflict: 'Conflito',
      slip: 'Possível lapso',
      blank: 'Em branco',
      retired: 'Indicador descontinuado',
      correction: 'Correção',
    },
    slips: {
      thousandfold: (value, against) =>
        `${value} difere cerca de 1000 vezes, ou mais, de ${against}. Verifique a unidade e o separador decimal.`,
      jump: (value, against) =>
        `${value} afasta-se de ${against} muito mais do que esta série alguma vez variou. Veja se falta ou sobra um algarismo.`,
      'was-confidential': (value) =>
        `este período é confidencial, e ${value} passaria a ser público.`,
      'was-corrected': (value) =>
        `${value} foi corrigido ou retirado e voltaria a ser publicado. Veja se o ficheiro está atualizado.`,
    },
    published: 'Publicado',
    drafted: 'Neste rascunho',
    difference: 'Diferença',
    outcome: 'Alteração',
    field: 'Campo',
    added: 'Adição',
    edited: 'Alteração',
    takeOut: 'Remover',
    takeOutAll: 'Remover do rascunho',
    takeOutHint: (name) =>
      `O rascunho deixa de alterar «${name}», incluindo os valores. O que está publicado fica como está.`,
    what: 'O que remover',
    wholeSeries: 'Tudo o que o rascunho tem deste indicador',
  },
});
