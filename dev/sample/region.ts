import type { Authority } from '@miradouro/domain/api/catalog';
import { SAMPLE_CASES } from './cases';

export const SAMPLE_AUTHORITY: Authority = {
  name: 'Estatísticas de Antília',
  nameEn: 'Antília Statistics',
  region: 'Antília',
  regionEn: 'Antília',
  notice: 'Dados de exemplo',
  noticeEn: 'Sample data',
  contact: 'estatisticas@antilia.example',
  website: 'https://estatisticas.antilia.example',
  licence: 'CC BY 4.0',
  timeZone: 'Europe/Lisbon',
  headlineIndicatorId: SAMPLE_CASES.headline,
};

export interface Place {
  codeSuffix: string;
  nameSuffix: string;
  /** Its part of the region's totals. */
  share: number;
}

function municipality(code: string, name: string, share: number): Place {
  return { codeSuffix: `-${code}`, nameSuffix: ` – ${name}`, share };
}

/** The whole region, then its municipalities. Each can have a copy of every indicator. */
export const PLACES: Place[] = [
  { codeSuffix: '', nameSuffix: '', share: 1 },
  municipality('porto-velho', 'Porto Velho', 0.3),
  municipality('santa-iria', 'Santa Iria', 0.15),
  municipality('ribeira-funda', 'Ribeira Funda', 0.12),
  municipality('vila-das-gaivotas', 'Vila das Gaivotas', 0.1),
  municipality('sao-brandao', 'São Brandão', 0.08),
  municipality('ponta-do-farol', 'Ponta do Farol', 0.07),
  municipality('vale-de-urzes', 'Vale de Urzes', 0.07),
  municipality('faja-dourada', 'Fajã Dourada', 0.06),
  municipality('monte-claro', 'Monte Claro', 0.05),
];
