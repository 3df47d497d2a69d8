import type { Translated } from '@miradouro/domain/language';
import type { Origin } from '../problems';
import type { ItemKind } from './content';
import { excerpt } from './field-rules';

const KIND_NAMES: Record<ItemKind, Translated> = {
  themes: { en: 'theme', pt: 'um tema' },
  subthemes: { en: 'subtheme', pt: 'um subtema' },
  indicators: { en: 'indicator', pt: 'um indicador' },
  publications: { en: 'publication', pt: 'uma publicação' },
  releases: { en: 'release', pt: 'uma divulgação' },
};

export function unknownCode(kind: ItemKind, code: string): Translated {
  return {
    en: `Unknown ${KIND_NAMES[kind].en} code "${excerpt(code)}".`,
    pt: `Não existe ${KIND_NAMES[kind].pt} com o código «${excerpt(code)}».`,
  };
}

export function codeTaken(kind: ItemKind, code: string): Translated {
  return {
    en: `Another ${KIND_NAMES[kind].en} already has the code "${code}".`,
    pt: `Já existe ${KIND_NAMES[kind].pt} com o código «${code}».`,
  };
}

export function givenTwice(subject: string, first: Origin | undefined): Translated {
  const place = (row: string): string =>
    first?.row ? ` (${first.file}, ${row} ${first.row})` : '';
  return {
    en: `${subject} is given twice, with different values${place('row')}.`,
    pt: `${subject} aparece duas vezes, com valores diferentes${place('linha')}.`,
  };
}

export const TIME_HAS_PASSED: Translated = {
  en: 'That time has already passed. Choose one in the future.',
  pt: 'Essa hora já passou. Escolha uma hora futura.',
};
