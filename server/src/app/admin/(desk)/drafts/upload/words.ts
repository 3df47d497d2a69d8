import { defineWords } from '@miradouro/domain/language';
import { LIMITS, MEGABYTE } from '../../../../../lib/readers/limits';

const LIMIT = `${LIMITS.fileBytes / MEGABYTE} MB`;

export const uploadWords = defineWords({
  en: {
    start: 'Drop files here to start a draft',
    add: 'Drop files here to add to this draft',
    startHint: `CSV or Excel tables, up to ${LIMIT}. Published spreadsheets, JSON-stat, SDMX-CSV and ICS calendars work too. The files themselves are not kept.`,
    addHint: 'A period that the draft already has is replaced.',
    reading: (names: string): string => `Reading ${names}…`,
    choose: 'Choose files',
    type: 'Type values',
    tooLarge: `That is more than the limit of ${LIMIT} at a time. Split it, and add the parts to one draft.`,
    oneAtATime:
      'These files are not in the layout of the templates. Drop them one at a time, to pick their series.',
    unreachable: 'The files did not reach the server, or it could not read them. Try again.',
    signedOut: 'You are no longer signed in. Sign in again, and drop the files once more.',
    refused: (count: number): string =>
      count === 1 ? '1 problem to mend' : `${count} problems to mend`,
    refusedHint: 'Nothing was stored. Mend the files, and drop them again.',
    file: 'File',
    row: 'Row',
    problem: 'Problem',
    showAll: 'Show all',
    readAsPublished: 'Not one of our templates? Pick its series instead',
  },
  pt: {
    start: 'Largue aqui ficheiros para criar um rascunho',
    add: 'Largue aqui ficheiros para juntar a este rascunho',
    startHint: `Tabelas CSV ou Excel, até ${LIMIT}. Também servem folhas de cálculo publicadas, JSON-stat, SDMX-CSV e calendários ICS. Os ficheiros não ficam guardados.`,
    addHint: 'Um período que o rascunho já tenha é substituído.',
    reading: (names) => `A ler ${names}…`,
    choose: 'Escolher ficheiros',
    type: 'Escrever valores',
    tooLarge: `Excede o limite de ${LIMIT} de cada vez. Divida os dados e junte as partes num só rascunho.`,
    oneAtATime:
      'Estes ficheiros não seguem os modelos. Largue um de cada vez, para escolher as suas séries.',
    unreachable:
      'Os ficheiros não chegaram ao servidor, ou este não os conseguiu ler. Tente de novo.',
    signedOut: 'A sua sessão terminou. Inicie sessão e volte a largar os ficheiros.',
    refused: (count) => (count === 1 ? '1 problema a resolver' : `${count} problemas a resolver`),
    refusedHint: 'Nada foi guardado. Corrija os ficheiros e volte a largá-los.',
    file: 'Ficheiro',
    row: 'Linha',
    problem: 'Problema',
    showAll: 'Mostrar todos',
    readAsPublished: 'Não segue os nossos modelos? Escolha antes as suas séries',
  },
});
