import { defineWords } from '@miradouro/domain/language';

/** For what staff decide about a draft, and for what they should know first. */
export const decisionWords = defineWords({
  en: {
    publish: 'Publish now',
    publishHint:
      'The app, the public pages and the alerts change at once. After that, only a correction can change a figure.',
    schedule: 'Schedule',
    reschedule: 'Change the time',
    scheduleTitle: 'Put under embargo',
    scheduleHint:
      'Nothing shows before the time. Then it all goes out by itself, even with this page closed.',
    when: 'When it goes out',
    withOwn: (count: number): string =>
      count === 1 ? 'With its release' : 'Each figure with its own release',
    splitHint:
      'This makes one draft for each release. Whatever belongs to none goes with the last.',
    withOther: 'With a release that I choose',
    followsRelease: 'If the release is postponed, the embargo moves with it.',
    release: 'Release',
    atTime: 'At a set time',
    time: 'Day and time',
    keepsTime: 'It keeps this time, and does not move with a release.',
    unschedule: 'Take back',
    unscheduleTitle: 'Take back from embargo',
    unscheduleHint:
      'The draft will not go out until a publisher schedules it again. It stays private, and can be edited.',
    rename: 'Title and reason',
    renameHint:
      'Only staff see the title. The public sees the reason beside each value that is revised or withdrawn.',
    title: 'Title',
    reasonPt: 'Public reason in Portuguese',
    reasonEn: 'Public reason in English',
    reason: 'Public reason',
    giveReason: 'Give the reason',
    discard: 'Discard the draft',
    discardHint: 'All that it holds is erased. Nothing public changes.',
    despiteCorrection: 'Publish these figures all the same',
    despiteRelease: 'Let them out before their release',
    despiteEmbargo: 'Let them out before that embargo ends',
    doubts: (count: number): string =>
      `Series with a possible slip, a blank or a conflict: ${count}. Have you checked them?`,
    waitsForPublisher:
      'When the draft is ready, ask a publisher to open this page and schedule it.',
    belongsTo: 'This draft is not scheduled yet. Its new figures belong to:',
    laterReleases: (count: number): string => `and ${count} more`,
    lacks: (count: number): string => `${count} more with no figure in this draft`,
    embargoedUntil: 'Under embargo until',
    tiedTo: 'It moves with the release',
    locked: 'Nothing in it is public, and it cannot be edited.',
    failed:
      'This draft could not go out at its time, and is still private. Take it back, mend it and publish it.',
    misfit: 'The catalogue has changed, and this draft no longer fits it:',
    needsReason:
      'This draft corrects figures that were published as final, so it needs a public reason in both languages.',
    conflicts: (count: number): string =>
      `Someone else published changes to the same values or fields after this draft took them in. Theirs stand, and the draft leaves out its own: ${count}.`,
    conflictsLocked:
      'To use the draft’s instead, a publisher must first take it back from embargo.',
    override: 'Use the draft’s instead',
    overrideHint:
      'When this draft is published, it will replace what the other publication changed.',
    overlap: (count: number, example: string, time: string): string =>
      `Another draft, under embargo until ${time}, holds some of the same values (${count}, such as ${example}). Sending these sooner would break its embargo:`,
    done: {
      published: 'Published. The app now shows it.',
      scheduled: 'Under embargo. It will go out by itself.',
      split: (count: number): string => `Under embargo, as ${count} drafts: one for each release.`,
      unscheduled: 'Taken back. It will not go out.',
      removed: 'Taken out of the draft.',
      discarded: 'The draft was discarded.',
    },
  },
  pt: {
    publish: 'Publicar agora',
    publishHint:
      'A aplicação, as páginas públicas e os alertas mudam de imediato. Depois, só uma correção altera um valor.',
    schedule: 'Agendar',
    reschedule: 'Mudar a hora',
    scheduleTitle: 'Pôr sob embargo',
    scheduleHint:
      'Nada aparece antes da hora. Depois sai tudo automaticamente, mesmo com esta página fechada.',
    when: 'Quando sai',
    withOwn: (count) => (count === 1 ? 'Com a sua divulgação' : 'Cada valor com a sua divulgação'),
    splitHint: 'Cria um rascunho por divulgação. O que não pertencer a nenhuma sai com a última.',
    withOther: 'Com uma divulgação à minha escolha',
    followsRelease: 'Se a divulgação for adiada, o embargo acompanha-a.',
    release: 'Divulgação',
    atTime: 'A uma hora marcada',
    time: 'Dia e hora',
    keepsTime: 'Mantém esta hora e não acompanha nenhuma divulgação.',
    unschedule: 'Cancelar a publicação',
    unscheduleTitle: 'Cancelar a publicação agendada',
    unscheduleHint:
      'O rascunho não sai até um publicador o voltar a agendar. Continua reservado e pode ser alterado.',
    rename: 'Título e motivo',
    renameHint:
      'Só a equipa vê o título. O público vê o motivo junto de cada valor revisto ou retirado.',
    title: 'Título',
    reasonPt: 'Motivo público em português',
    reasonEn: 'Motivo público em inglês',
    reason: 'Motivo público',
    giveReason: 'Indicar o motivo',
    discard: 'Eliminar o rascunho',
    discardHint: 'Tudo o que contém é apagado. Nada do que é público muda.',
    despiteCorrection: 'Publicar estes valores mesmo assim',
    despiteRelease: 'Deixá-los sair antes da divulgação',
    despiteEmbargo: 'Deixá-los sair antes do fim desse embargo',
    doubts: (count) =>
      `Séries com um possível lapso, um valor em branco ou um conflito: ${count}. Já as verificou?`,
    waitsForPublisher:
      'Quando o rascunho estiver pronto, peça a um publicador que abra esta página e o agende.',
    belongsTo: 'Este rascunho ainda não está agendado. Os valores novos pertencem a:',
    laterReleases: (count) => `e mais ${count}`,
    lacks: (count) => `mais ${count} sem valor neste rascunho`,
    embargoedUntil: 'Sob embargo até',
    tiedTo: 'Acompanha a divulgação',
    locked: 'Nada nele é público, e não pode ser alterado.',
    failed:
      'Este rascunho não pôde sair à hora marcada e continua reservado. Cancele a publicação, corrija-o e publique-o.',
    misfit: 'O catálogo mudou, e este rascunho deixou de ser compatível com ele:',
    needsReason:
      'Este rascunho corrige valores publicados como definitivos, pelo que exige um motivo público nas duas línguas.',
    conflicts: (count) =>
      `Alguém publicou alterações aos mesmos valores ou campos depois de entrarem neste rascunho. Essas mantêm-se, e o rascunho deixa de fora as suas: ${count}.`,
    conflictsLocked:
      'Para usar as do rascunho, um publicador tem primeiro de cancelar a publicação.',
    override: 'Usar as do rascunho',
    overrideHint: 'Ao ser publicado, este rascunho substitui o que a outra publicação alterou.',
    overlap: (count, example, time) =>
      `Outro rascunho, sob embargo até ${time}, tem alguns dos mesmos valores (${count}, como ${example}). Publicar estes antes quebraria esse embargo:`,
    done: {
      published: 'Publicado. A aplicação já o mostra.',
      scheduled: 'Sob embargo. Sairá automaticamente.',
      split: (count) => `Sob embargo, em ${count} rascunhos: um por divulgação.`,
      unscheduled: 'Publicação cancelada. O rascunho não vai sair.',
      removed: 'Removido do rascunho.',
      discarded: 'O rascunho foi eliminado.',
    },
  },
});
