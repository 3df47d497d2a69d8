import type { ReleaseState } from '@miradouro/domain/api/releases';
import type { Periodicity } from '@miradouro/domain/figures/period';
import type { ObservationInput } from '../../publishing/content';
import { keywordOf } from '../grid/sheet';
import { remember } from '../remember';

export interface Vocabulary<Term extends string> {
  terms: Term[];
  find: (text: string) => Term | null;
}

/** Each term with a pattern of its other spellings, in lower case and without accents. */
function vocabulary<Term extends string>(spellings: Record<Term, string>): Vocabulary<Term> {
  const terms = Object.keys(spellings) as Term[];
  const patterns = terms.map((term) => new RegExp(`^(?:${term}|${spellings[term]})$`));
  return {
    terms,
    find: remember((text) => {
      const keyword = keywordOf(text).replace(/^(?:valor|dado) /, '') || text;
      return terms[patterns.findIndex((pattern) => pattern.test(keyword))] ?? null;
    }),
  };
}

export const STATUS_WORDS = vocabulary<ObservationInput['status']>({
  final: 'definitiv[oae]|def',
  provisional: 'provisori[oa]|preliminary?|prov?|po|p',
  estimate: 'estimated|estimativa|estimad[oa]|est|e',
  confidential: 'confidencial|segredo estatistico|conf|c',
  withdrawn: 'retirad[oa]|anulad[oa]',
});

export const PERIODICITY_WORDS = vocabulary<Periodicity>({
  annual: 'anual|yearly|year|ano|a',
  quarterly: 'trimestral|quarter|trimestre|q|t',
  monthly: 'mensal|month|mes|m',
});

export const STATE_WORDS = vocabulary<ReleaseState>({
  scheduled: '(?:agendad|previst|programad)[oa]',
  published: '(?:publicad|divulgad)[oa]',
  postponed: 'adiad[oa]',
});

export const BREAK_WORDS = vocabulary({
  true: 'yes|y|sim|s|verdadeiro|1|x|b|break|quebra(?: de serie)?|┴',
  false: 'no|n|nao|falso|0',
});
