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
      brokenJson: 'The JSON is not complete or not valid. The file may be cut off.',
      unknownJson: 'This JSON is neither a JSON-stat dataset nor a reply from the INE API.',
      badStructure: (format: string, field: string) =>
        `This is not valid ${format}: "${field}" is missing or does not fit the rest.`,
      sourceError: (detail: string) =>
        `The source answered with an error instead of data: ${detail}`,
      noSeries: 'No series was found: there are no figures by year, quarter or month.',
      noTimeDimension: (title: string) =>
        `The dataset "${title}" has no time dimension, and was left out.`,
      unclearLayout:
        'The layout is unclear: the periods of these figures were not found. On the desk, point at the header rows.',
      skippedPeriod: (text: string) =>
        `Periods such as "${text}" are not years, quarters or months, and were left out.`,
      numberedPeriod: (text: string) =>
        `"${text}" is ambiguous: it could be a quarter or a month. Write it as 2023-Q2 or 2023-02.`,
      skippedRow: 'This row has figures with no period, and they were left out.',
      skippedColumn: (name: string) =>
        `The column "${name}" has figures with no period, and was left out.`,
      conflict: (series: string, period: string) =>
        `The series "${series}" has different figures for ${period}, and was left out.`,
      mixedUnits: (series: string) =>
        `The series "${series}" changes its unit or multiplier, and was left out. Select periods that share one.`,
      deleted: 'This row deletes data at the source. If that data is published here, withdraw it.',
      brokenCalendar: 'The calendar is not complete or not valid. The file may be cut off.',
      noReleases: 'The calendar has no events.',
      skippedEvent: (title: string) =>
        `The event "${title}" has no title or no possible start, and was left out.`,
      unknownZone: (zone: string) =>
        `The calendar uses the time zone "${zone}", and does not define it.`,
      endlessEvent: (title: string, count: number) =>
        `Only the first ${count} repetitions of "${title}" were read.`,
      empty: 'The file is empty.',
      cannotOpen: 'There is no file that can be read at this path.',
      tooLarge: `The file is larger than the limit of ${FILE_MB} MB. Split it.`,
      tooLargeUnpacked: `Unpacked, the workbook is larger than the limit of ${UNPACKED_MB} MB. Split it, or save it as CSV.`,
      tooManyCells: `The file has more cells than the limit of ${LIMITS.cells / 1e6} million, or over ${LIMITS.rows / 1e6} million rows. Split it.`,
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
      brokenJson: 'O JSON está incompleto ou não é válido. O ficheiro pode estar cortado.',
      unknownJson: 'Este JSON não é um conjunto de dados JSON-stat nem uma resposta da API do INE.',
      badStructure: (format, field) =>
        `Não é ${format} válido: "${field}" está em falta ou não condiz com o resto.`,
      sourceError: (detail) => `A fonte respondeu com um erro em vez de dados: ${detail}`,
      noSeries: 'Não foi encontrada nenhuma série: não há valores por ano, trimestre ou mês.',
      noTimeDimension: (title) =>
        `O conjunto de dados "${title}" não tem dimensão temporal e ficou de fora.`,
      unclearLayout:
        'A disposição não é clara: não foram encontrados os períodos destes valores. Na pré-visualização, indique as linhas do cabeçalho.',
      skippedPeriod: (text) =>
        `Períodos como "${text}" não são anos, trimestres nem meses e ficaram de fora.`,
      numberedPeriod: (text) =>
        `"${text}" é ambíguo: pode ser um trimestre ou um mês. Escreva-o como 2023-T2 ou 2023-02.`,
      skippedRow: 'Esta linha tem valores sem período, que ficaram de fora.',
      skippedColumn: (name) => `A coluna "${name}" tem valores sem período e ficou de fora.`,
      conflict: (series, period) =>
        `A série "${series}" tem valores diferentes para ${period} e ficou de fora.`,
      mixedUnits: (series) =>
        `A série "${series}" muda de unidade ou de multiplicador e ficou de fora. Selecione períodos com a mesma unidade.`,
      deleted: 'Esta linha elimina dados na fonte. Se estiverem publicados aqui, retire-os.',
      brokenCalendar:
        'O calendário está incompleto ou não é válido. O ficheiro pode estar cortado.',
      noReleases: 'O calendário não tem eventos.',
      skippedEvent: (title) =>
        `O evento "${title}" não tem título ou um início possível e ficou de fora.`,
      unknownZone: (zone) => `O calendário usa o fuso horário "${zone}" sem o definir.`,
      endlessEvent: (title, count) =>
        `Só foram lidas as primeiras ${count} repetições de "${title}".`,
      empty: 'O ficheiro está vazio.',
      cannotOpen: 'Não há neste caminho um ficheiro que se possa ler.',
      tooLarge: `O ficheiro excede o limite de ${FILE_MB} MB. Divida-o.`,
      tooLargeUnpacked: `Descompactado, o livro excede o limite de ${UNPACKED_MB} MB. Divida-o ou guarde-o como CSV.`,
      tooManyCells: `O ficheiro excede o limite de ${LIMITS.cells / 1e6} milhões de células ou o de ${LIMITS.rows / 1e6} milhões de linhas. Divida-o.`,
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
