import type { Origin } from '../problems';
import type { ProblemList } from './problem-list';
import { say } from './words';

type Mark = '.' | ',';

interface ParsedNumber {
  /** Decimal text with a point. When ambiguous, the reading in which the mark is decimal. */
  value: string;
  /** What this number proves: its file's decimal mark, or that spaces group thousands. */
  shows?: Mark | ' ';
  /** The mark of a number such as `1,234`, which reads both ways. */
  ambiguous?: Mark;
}

const PLAIN = /^-?(?:0|[1-9]\d{0,29})(\.\d{1,30})?$/;
const READS_BOTH_WAYS = /^-?[1-9]\d{0,2}([.,])\d{3}$/;
const WRITTEN =
  /^(-?)(\d*|[1-9]\d{0,2}([ .,'])\d{3}(?:\3\d{3})*)(?:([.,])(\d+))?(?:e([-+]?\d{1,3}))?$/i;
const MOST_DIGITS = 30;

function movePoint(whole: string, fraction: string, places: number): string {
  const point = whole.length + places;
  const digits = '0'.repeat(Math.max(0, -point)) + (whole + fraction).padEnd(point, '0');
  const cut = Math.max(0, point);
  const integer = digits.slice(0, cut).replace(/^0+/, '') || '0';
  return cut < digits.length ? `${integer}.${digits.slice(cut)}` : integer;
}

function parseWritten(text: string): ParsedNumber | null {
  const [, minus, grouped = '', group, mark, fraction = '', power] = WRITTEN.exec(text) ?? [];
  const [whole, places] = [grouped.replace(/\D/g, ''), Number(power ?? 0)];
  if (whole + fraction === '' || (mark && mark === group)) return null;
  if (Math.abs(whole.length + places) > MOST_DIGITS) return null;
  const value = minus + movePoint(whole, fraction, places);
  if (READS_BOTH_WAYS.test(text)) return { value, ambiguous: mark as Mark };
  if (mark) return { value, shows: mark as Mark };
  if (group === '.' || group === ',') return { value, shows: group === '.' ? ',' : '.' };
  return { value, shows: group === ' ' ? ' ' : undefined };
}

/** Reads a number as people write it, digit for digit. */
export function parseNumber(text: string): ParsedNumber | null {
  if (PLAIN.test(text)) {
    if (!text.includes('.')) return { value: text };
    return READS_BOTH_WAYS.test(text)
      ? { value: text, ambiguous: '.' }
      : { value: text, shows: '.' };
  }
  // A raised digit is a footnote, which normalising would turn into one more digit.
  if (text.length > 3 * MOST_DIGITS || /\p{No}/u.test(text)) return null;
  return (
    parseWritten(text) ??
    parseWritten(
      text
        .normalize('NFKC')
        .replace(/^[+€] ?(?=\d)| ?(?:%|€|€\/\w+)$/g, '')
        .replace(/^[-−–] ?/, '-')
        .replaceAll('’', "'"),
    )
  );
}

interface Valued {
  value: string | null;
}

/** Reads the numbers of one file. Those that read both ways wait for the evidence of the rest. */
export class FileNumbers {
  private readonly evidence = new Set<ParsedNumber['shows']>();
  private readonly waiting: { target: Valued; mark: Mark; origin: Origin }[] = [];

  /** Sets the target's value, which is certain only after `settle`. False if it is no number. */
  readInto(target: Valued, cell: string | number, origin: Origin): boolean {
    const parsed = parseNumber(String(cell));
    if (!parsed) return false;
    target.value = parsed.value;
    if (typeof cell === 'number') return true;
    if (parsed.ambiguous) this.waiting.push({ target, mark: parsed.ambiguous, origin });
    else if (parsed.shows) this.evidence.add(parsed.shows);
    return true;
  }

  /** `pointIsStandard`: the format's own rule is a decimal point, as in comma-separated files. */
  settle(pointIsStandard: boolean, problems: ProblemList): void {
    for (const { target, mark, origin } of this.waiting) {
      const decimal = this.decimalMark(mark, pointIsStandard);
      if (target.value === null || decimal === mark) continue;
      const [written, whole] = [target.value.replace('.', mark), target.value.replace('.', '')];
      target.value = decimal ? whole : null;
      if (!decimal)
        problems.add(
          say((w) => w.ambiguousNumber(written, whole)),
          origin,
        );
    }
  }

  private decimalMark(written: Mark, pointIsStandard: boolean): Mark | null {
    const [point, comma] = [this.evidence.has('.'), this.evidence.has(',')];
    if (point && comma) return null;
    if (point || comma) return point ? '.' : ',';
    return (written === '.' ? pointIsStandard : this.evidence.has(' ')) ? written : null;
  }
}
