import { SSF } from '@e965/xlsx';
import { remember } from '../remember';
import { cellText, type Cell } from './sheet';

const LITERALS = /"[^"]*"|\\./g;
/** Colours, conditions, currencies and padding. */
const DECORATION = /("[^"]*"|\\.)|\[[^\]]*\]|[_*]./g;
/** Excel keeps 15 significant digits. The rest is binary noise. */
const EXCEL_DIGITS = 15;

/** As in `[<3]"…";0`, which hides the counts below three. */
function conditionIn(section: string): ((stored: number) => boolean) | undefined {
  const [, operator, limit] = /\[([<>=]{1,2}) ?(-?[\d.]+)\]/.exec(section) ?? [];
  if (!operator) return undefined;
  return (stored) => operator.includes('<=>'.charAt(Math.sign(stored - Number(limit)) + 1));
}

const describeFormat = remember((format) => {
  const codes = format.replace(DECORATION, '$1').replace(LITERALS, '').toLowerCase();
  const thousands = /[0#](,+)(?:[^0#,]|$)/.exec(codes)?.[1]?.length ?? 0;
  return {
    codes,
    isDate: Boolean(SSF.is_date(format)),
    scale: (codes.includes('%') ? 100 : 1) / 1000 ** thousands,
    /** For positive numbers, negative numbers and zero, unless they have conditions of their own. */
    sections: format.split(/;(?=(?:[^"]*"[^"]*")*[^"]*$)/).map((written) => {
      const section = written.replace(DECORATION, '$1');
      const digits = section.replace(LITERALS, '');
      return {
        condition: conditionIn(written),
        showsNumber: /[0#]|general|@/i.test(digits),
        showsZero: /0|general|@/i.test(digits),
        sign: section
          .replace(/"([^"]*)"|\\(.)|general|e[-+]0+|[.,]?[0#?]+[.,]*|@/gi, '$1$2')
          .replace(/[%€$£]/g, '')
          .trim(),
      };
    }),
  };
});

function dateCell(serial: number, codes: string, date1904: boolean): Cell {
  const date = SSF.parse_date_code(serial, { date1904 }) as Record<string, number> | null;
  if (!date) return serial;
  const two = (field: string): string => String(date[field]).padStart(2, '0');
  if (/^y+$/.test(codes)) return two('y');
  const day = `${two('y')}-${two('m')}-${two('d')}`;
  if (codes.includes('h') || serial % 1 !== 0) return `${day}T${two('H')}:${two('M')}:${two('S')}`;
  return codes.includes('d') ? day : day.slice(0, -3);
}

/** What a numeric cell means to someone who sees it formatted: a date, a sign or a number. */
export function formattedCell(stored: number, format: string, date1904: boolean): Cell {
  const { codes, isDate, scale, sections } = describeFormat(format);
  if (isDate) return dateCell(stored, codes, date1904);
  const scaled = stored * scale;
  const value = Number.isInteger(scaled) ? scaled : Number(scaled.toPrecision(EXCEL_DIGITS));
  const bySign = value > 0 ? undefined : sections[value < 0 ? 1 : 2];
  const own = sections[0]?.condition
    ? sections.find(({ condition }) => condition?.(stored) ?? true)
    : bySign;
  const section = own ?? sections[0];
  if (!section) return value;
  const { showsNumber, showsZero, sign } = section;
  const isPunctuation = /^[-–+() ]*$/.test(sign);
  // Accounting formats draw a true zero as a dash or a blank.
  if (isPunctuation && (showsNumber || (value === 0 && own))) return value;
  if (value === 0 ? showsZero : showsNumber)
    return { value, sign: value < 0 ? sign.replace(/^-|-$/, '').trim() : sign };
  // The format hides the number, which is a placeholder or is not meant to be seen.
  return sign || format;
}

/** A date that lost its format: days since 1900, in a range that no mistyped year falls in. */
export function restoreDate(text: string): string {
  if (!/^(?:2[2-9]|[3-6]\d)\d{3}(?:[.,]\d+)?$/.test(text)) return text;
  return cellText(dateCell(Number(text.replace(',', '.')), 'ymd', false));
}
