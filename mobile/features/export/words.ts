import { defineWords } from '@miradouro/domain/language';

export const words = defineWords({
  en: {
    export: 'Export',
    details: {
      CSV: 'A plain table, for any tool',
      Excel: 'A workbook with the data and the metadata',
      PDF: 'A report with the chart and the table',
      JSON: 'For programs',
    },
    excelOffline: 'Excel needs a connection. CSV works offline, and opens in Excel too.',
    preparing: 'Preparing the file…',
    failed: 'That did not work. Check that the device has free space, and try again.',
  },
  pt: {
    export: 'Exportar',
    details: {
      CSV: 'Uma tabela simples, para qualquer ferramenta',
      Excel: 'Um livro com os dados e os metadados',
      PDF: 'Um relatório com o gráfico e a tabela',
      JSON: 'Para programas',
    },
    excelOffline: 'O Excel precisa de ligação. O CSV funciona sem ligação e também abre no Excel.',
    preparing: 'A preparar o ficheiro…',
    failed:
      'Não foi possível concluir. Confirme que o dispositivo tem espaço livre e tente de novo.',
  },
});
