import { defineWords, type Translated } from '@miradouro/domain/language';
import { LIMITS, MEGABYTE } from './limits';

/** Gives a function that picks one message from a dictionary, in both languages. */
export function speaker<Words>(
  words: Translated<Words>,
): (pick: (words: Words) => string) => Translated {
  return (pick) => ({ en: pick(words.en), pt: pick(words.pt) });
}

const FILE_MB = LIMITS.fileBytes / MEGABYTE;
const UNPACKED_MB = LIMITS.unpackedBytes / MEGABYTE;

export const say = speaker(
  defineWords({
    en: {
      empty: 'The file is empty.',
      cannotOpen: 'There is no file that can be read at this path.',
      tooLarge: `The file is larger than the limit of ${FILE_MB} MB. Split it.`,
      tooLargeUnpacked: `Unpacked, the workbook is larger than the limit of ${UNPACKED_MB} MB. Split it, or save it as CSV.`,
      tooManyCells: `The file has more cells than the limit of ${LIMITS.cells / 1e6} million. Split it.`,
      tooManyObservations: `The file has more data cells than the limit of ${LIMITS.observations / 1e6} million. Select fewer series or periods.`,
      tooHeavy:
        'Reading the file took more time or memory than is allowed. Split it, or save it as CSV.',
      moreProblems: (count: number) => `Further problems that are not listed: ${count}.`,
      damagedWorkbook:
        'The workbook cannot be opened: it is cut off, damaged, protected by a password or not a spreadsheet.',
      notData:
        'This is not a spreadsheet or a data file. PDFs, pictures and compressed files cannot be read.',
      webPage:
        'This is a web page (HTML or XML), not a data file. It may be an error or sign-in page.',
      brokenQuotes: 'A quotation mark is not closed where its cell ends. The file may be cut off.',
      cutOffRow: 'The row has fewer cells than the header. The file may be cut off.',
      extraCells:
        'The row has more cells than the header. Put quotation marks around any text or decimal comma that holds the separator.',
      notNumber: (text: string) => `"${text}" is not a number.`,
      ambiguousNumber: (text: string, whole: string) =>
        `"${text}" is ambiguous: the file does not show whether its mark is a decimal or a thousands separator. Write ${whole} for thousands, or ${text}0 for decimals.`,
    },
    pt: {
      empty: 'O ficheiro está vazio.',
      cannotOpen: 'Não há neste caminho um ficheiro que se possa ler.',
      tooLarge: `O ficheiro excede o limite de ${FILE_MB} MB. Divida-o.`,
      tooLargeUnpacked: `Descompactado, o livro excede o limite de ${UNPACKED_MB} MB. Divida-o ou guarde-o como CSV.`,
      tooManyCells: `O ficheiro excede o limite de ${LIMITS.cells / 1e6} milhões de células. Divida-o.`,
      tooManyObservations: `O ficheiro excede o limite de ${LIMITS.observations / 1e6} milhões de células de dados. Selecione menos séries ou períodos.`,
      tooHeavy:
        'A leitura do ficheiro excedeu o tempo ou a memória permitidos. Divida-o ou guarde-o como CSV.',
      moreProblems: (count) => `Outros problemas que não são listados: ${count}.`,
      damagedWorkbook:
        'Não é possível abrir o livro: está incompleto, danificado, protegido por palavra-passe ou não é uma folha de cálculo.',
      notData:
        'Não é uma folha de cálculo nem um ficheiro de dados. Não é possível ler PDF, imagens ou ficheiros compactados.',
      webPage:
        'É uma página web (HTML ou XML) e não um ficheiro de dados. Pode ser uma página de erro ou de início de sessão.',
      brokenQuotes: 'Há aspas que não fecham no fim da célula. O ficheiro pode estar incompleto.',
      cutOffRow: 'A linha tem menos células do que o cabeçalho. O ficheiro pode estar incompleto.',
      extraCells:
        'A linha tem mais células do que o cabeçalho. Ponha entre aspas os textos e os números que contenham o separador.',
      notNumber: (text) => `"${text}" não é um número.`,
      ambiguousNumber: (text, whole) =>
        `"${text}" é ambíguo: o ficheiro não mostra se o separador é decimal ou de milhares. Escreva ${whole} se for de milhares, ou ${text}0 se for decimal.`,
    },
  }),
);
