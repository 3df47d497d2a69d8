import { defineWords } from '@miradouro/domain/language';
import type { SourceKind } from '../../../../lib/fetchers/fetchers';

interface Service {
  name: string;
  address: string;
  addressHint: string;
  filterHint?: string;
}

export const serviceWords = defineWords<Record<SourceKind, Service>>({
  en: {
    ine: {
      name: 'INE',
      address: 'Code or address',
      addressHint: 'The indicator’s code, such as 0012136, or the address of its page at INE.',
      filterHint:
        'One on each line. Dim2 is the place, as in Dim2=3. With no filter, every place comes.',
    },
    eurostat: {
      name: 'Eurostat',
      address: 'Code or address',
      addressHint:
        'The online data code, such as demo_r_d2jan, or the address of its page in the Data Browser.',
      filterHint: 'One on each line, such as geo=PT30. Large tables need one.',
    },
    pxweb: {
      name: 'PxWeb',
      address: 'API address',
      addressHint:
        'Open the table on the PxWeb site, and copy the address under “API query for this table”.',
      filterHint:
        'Paste the JSON query from the same place, if it shows one. Select all periods, or new ones will not come.',
    },
    file: {
      name: 'File on a website',
      address: 'Address of the file',
      addressHint:
        'An Excel, CSV, JSON-stat or SDMX-CSV file whose address stays the same when it is updated. Right-click its link to copy the address.',
    },
  },
  pt: {
    ine: {
      name: 'INE',
      address: 'Código ou endereço',
      addressHint: 'O código do indicador, como 0012136, ou o endereço da sua página no INE.',
      filterHint:
        'Um em cada linha. Dim2 é o local, como em Dim2=3. Sem filtros, vêm todos os locais.',
    },
    eurostat: {
      name: 'Eurostat',
      address: 'Código ou endereço',
      addressHint:
        'O código do quadro, como demo_r_d2jan, ou o endereço da sua página no Data Browser.',
      filterHint: 'Um em cada linha, como geo=PT30. Os quadros grandes precisam de um.',
    },
    pxweb: {
      name: 'PxWeb',
      address: 'Endereço da API',
      addressHint: 'Abra o quadro no sítio PxWeb e copie o endereço em «API query for this table».',
      filterHint:
        'Cole a consulta JSON do mesmo local, se existir. Selecione todos os períodos, ou os novos não virão.',
    },
    file: {
      name: 'Ficheiro num sítio web',
      address: 'Endereço do ficheiro',
      addressHint:
        'Um ficheiro Excel, CSV, JSON-stat ou SDMX-CSV cujo endereço se mantém quando é atualizado. Clique na ligação com o botão direito para copiar o endereço.',
    },
  },
});
