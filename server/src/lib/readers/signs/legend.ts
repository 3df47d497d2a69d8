import { foldText } from '@miradouro/domain/text';
import { cellText, isFilled, type Cell } from '../grid/sheet';
import { SIGN_MEANINGS, type SignMeaning } from './tables';

/** What a file says its signs mean. No meanings: it explains the sign in words we do not know. */
export type Legend = Map<string, SignMeaning[]>;

const DESCRIPTIONS: Record<SignMeaning, RegExp> = {
  confidential: /(?<!nao |not |non.?)confiden[ct]ia|segredo|sigilo|not for publication/,
  missing:
    /nao (?:esta )?disponi|indisponi|(?:not |un)available|nao (?:se )?aplica|not applicable|ausencia de valor|missing/,
  provisional: /provisori|provisional|preliminar/,
  estimate: /estimad|estimativ|estimate|previst[oa]|previsao|forecast|imput[ae]/,
  break: /quebra d[ae] serie|break in|series break/,
  final:
    /definitiv|^final\b|^normal value$|re[c]?tifi[ce]|\brevis[te]|fiabilidade|fiavel|reliab|coeficiente de variacao|coefficient of variation|metade d|than half|negligenciavel|definition differs/,
};

export function meaningsInWords(description: string): SignMeaning[] {
  const words = foldText(description);
  // "Final until 2022 and provisional since" does not say which one a figure is.
  if (/definitiv|\bfinal\b/.test(words) && DESCRIPTIONS.provisional.test(words)) return [];
  return SIGN_MEANINGS.filter((meaning) => DESCRIPTIONS[meaning].test(words));
}

/** One spelling for each sign: `(p)` is `p`, an ellipsis is three points, and any dash a hyphen. */
export function plainSign(sign: string): string {
  return sign
    .replace(/^[([](.+)[)\]]$/, '$1')
    .replaceAll('…', '...')
    .replace(/[–—−]/g, '-');
}

const SIGN = /^(?:[^\s\d]{1,3}|\(\S{1,3}\))$/;
const ENTRY = /^(\(\S{1,3}\)|[^\s\d]{1,3}?)(\s*[:=–-]\s+|\s+|(?<=[*)]))(\p{L}.{3,})$/u;
const ENTRY_BOUNDARY = /[;\n]|[,.]?\s+(?=\S{1,3}(?: [=–-]|:) )|(?<=^\p{L}[\p{L} ]{3,}):/u;

/** Finds "x: not available" in one cell or two, among the rows around a table. */
export function readLegend(rows: Cell[][]): Legend {
  const legend: Legend = new Map();
  const add = (sign: string, description: string, isCertain: boolean): void => {
    const meanings = meaningsInWords(description);
    if (meanings.length > 0 || (isCertain && !legend.has(plainSign(sign))))
      legend.set(plainSign(sign), meanings);
  };
  for (const cells of rows) {
    const texts = cells.filter(isFilled).map(cellText);
    texts.forEach((text, position) => {
      const next = texts[position + 1] ?? '';
      if (SIGN.test(text) && /^\p{L}.{3}/u.test(next)) add(text, next, true);
      for (const entry of text.split(ENTRY_BOUNDARY)) {
        const [, sign, separator = '', description = ''] = ENTRY.exec(entry.trim()) ?? [];
        // With only a space after it, a short word or a dash may just open a sentence.
        if (sign) add(sign, description, separator.trim() !== '' || /^[(*]/.test(sign));
      }
    });
  }
  return legend;
}
