import { defineWords } from '@miradouro/domain/language';
import { speaker } from '../words';
import type { TableName } from './layouts';

const TABLES_PT: Record<TableName, string> = {
  themes: 'temas',
  indicators: 'indicadores',
  observations: 'observações',
  publications: 'publicações',
  releases: 'divulgações',
};

export const sayOfTable = speaker(
  defineWords({
    en: {
      noHeader:
        'No header of themes, indicators, observations, publications or releases was found. Observations need the columns code, period and value.',
      missingColumns: (table: TableName, columns: string) =>
        `The header of this table of ${table} is missing these columns: ${columns}.`,
      repeatedColumns: (columns: string) => `The header has more than one column for: ${columns}.`,
      aboveHeader: 'This row of data is above the header. Move the header to the top.',
      hiddenSheet: 'This sheet holds a table but is hidden. Show it or delete it.',
      noRows: 'There are no rows of data below the header.',
      blank: (column: string) => `The column ${column} is empty.`,
      badCode: (column: string, text: string) =>
        `"${text}" in the column ${column} is not a code. Use up to 80 letters without accents, digits, "-" and "_".`,
      badTerm: (column: string, text: string, terms: string) =>
        `"${text}" is unknown in the column ${column}. Use one of: ${terms}.`,
      badPeriod: (text: string) =>
        `"${text}" is not a possible period. Write it as 2023, 2023-Q2 or 2023-05.`,
      badDecimals: (text: string) => `"${text}" is not a number of decimals from 0 to 10.`,
      badAddress: (text: string) =>
        `"${text}" is not a web address that starts with http:// or https://.`,
      badInstant: (text: string) =>
        `"${text}" is not a possible date and time. Write it as 2027-03-15 11:00.`,
      noTime: (text: string) =>
        `"${text}" has no time of day, which a release needs. Write it as 2027-03-15 11:00.`,
      ambiguousDate: (text: string) =>
        `"${text}" is ambiguous: the file does not show whether the day or the month comes first. Write the year first, as in 2027-03-15.`,
      renamed: (code: string, row: number) =>
        `"${code}" has a different name or icon in row ${row}.`,
      strayStatus:
        'The row has a status outside the column status, where it would be lost. Move it there.',
      signedValue:
        'The value has a sign in its number format. Remove it, and use the column status.',
    },
    pt: {
      noHeader:
        'Não foi encontrado um cabeçalho de temas, indicadores, observações, publicações ou divulgações. As observações precisam das colunas código, período e valor.',
      missingColumns: (table, columns) =>
        `Faltam colunas no cabeçalho desta tabela de ${TABLES_PT[table]}: ${columns}.`,
      repeatedColumns: (columns) => `O cabeçalho tem mais de uma coluna para: ${columns}.`,
      aboveHeader: 'Esta linha de dados está acima do cabeçalho. Passe o cabeçalho para o topo.',
      hiddenSheet: 'Esta folha tem uma tabela, mas está oculta. Mostre-a ou elimine-a.',
      noRows: 'Não há linhas de dados abaixo do cabeçalho.',
      blank: (column) => `A coluna ${column} está vazia.`,
      badCode: (column, text) =>
        `"${text}" na coluna ${column} não é um código. Use até 80 letras sem acentos, algarismos, "-" e "_".`,
      badTerm: (column, text, terms) =>
        `"${text}" é desconhecido na coluna ${column}. Use um de: ${terms}.`,
      badPeriod: (text) =>
        `"${text}" não é um período possível. Escreva-o como 2023, 2023-T2 ou 2023-05.`,
      badDecimals: (text) => `"${text}" não é um número de casas decimais de 0 a 10.`,
      badAddress: (text) => `"${text}" não é um endereço web começado por http:// ou https://.`,
      badInstant: (text) =>
        `"${text}" não é uma data e hora possível. Escreva-a como 2027-03-15 11:00.`,
      noTime: (text) =>
        `"${text}" não tem a hora, que uma divulgação exige. Escreva-a como 2027-03-15 11:00.`,
      ambiguousDate: (text) =>
        `"${text}" é ambíguo: o ficheiro não mostra se vem primeiro o dia ou o mês. Comece pelo ano, como em 2027-03-15.`,
      renamed: (code, row) => `"${code}" tem outro nome ou ícone na linha ${row}.`,
      strayStatus:
        'A linha tem um estado fora da coluna status, onde se perderia. Passe-o para essa coluna.',
      signedValue: 'O valor tem um sinal no formato do número. Retire-o e use a coluna status.',
    },
  }),
);
