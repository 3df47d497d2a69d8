import { cellText, isFilled, keywordOf, type Cell } from '../grid/sheet';
import { meaningsInWords } from '../signs/legend';
import { firstValueColumn, type Block } from './blocks';
import { distinctTexts, isDatum, isFigure, timeIn } from './cells';

export interface ValueColumn {
  position: number;
  /** The columns that hold its signs. */
  signs: number[];
}

export interface Columns {
  /** Those that say what a row is: its labels and its period. */
  stubs: number[];
  values: ValueColumn[];
}

type Role = 'stub' | 'value' | 'sign' | 'signs' | 'text' | 'empty' | 'unused';

const SIGN_HEADING =
  /^(?:\d+ )?(?:simbolos?|sina(?:l|is)(?: convenciona\w+)?|signs?|symbols?|(?:obs )?(?:flags?|status)(?: and footnotes)?|estado|notas?|notes?|obs|observacoes)$|^conf(?:iden| status)/;
const CODE_HEADING =
  /\b(?:cod|code|codigo|geocod|id|dico|dicofre|dtmn)\b|^(?:nuts|cae|nace|idade|age|decimals)$/;
const UNIT_HEADING = /^(?:unidades?|units?|escala|scale)\b/;
const LONGEST_SIGN = 5;

/** Not the letters that as often stand for a sex, a unit or a frequency. */
const USUAL_SIGN = /^(?:[bcep]{1,3}|P[oe]|Pr[oe]|R[vc]|[&*§┴⊥…]|\/\/|\.{3})$/;

/** Under any heading: words for statuses, or short marks that are usual or on only some rows. */
function looksLikeSigns(cells: Cell[], rowCount: number): boolean {
  const texts = distinctTexts(cells);
  const meanings = texts.map(meaningsInWords);
  if (meanings.flat().includes('confidential') || meanings.every(({ length }) => length > 0))
    return true;
  return (
    texts.every(({ length }) => length <= 3) &&
    (cells.length < rowCount || texts.some((text) => USUAL_SIGN.test(text)))
  );
}

/** Short texts may be signs that we do not know, so they do not count against the figures. */
function isMostlyData(cells: Cell[]): boolean {
  const texts = cells.filter((cell) => !isDatum(cell));
  const data = cells.length - texts.length;
  return data > 0 && data >= texts.filter((cell) => cellText(cell).length > 3).length;
}

function roleOf(block: Block, position: number, left: Role | undefined): Role {
  const isAcross = block.timeRows.length > 0;
  const headings = block.header.map(({ cells }) => cells[position]).filter(isFilled);
  const heading = keywordOf(headings.at(-1));
  const isHeadedSign = SIGN_HEADING.test(heading);
  const cells = block.body.map((line) => line.cells[position]).filter(isFilled);
  if (cells.length === 0) return headings.length > 0 && !isHeadedSign ? 'empty' : 'unused';
  if (!cells.some(isFigure)) {
    if (isHeadedSign) return 'signs';
    if (left === 'value' || left === 'empty') {
      const areShort = cells.every((cell) => cellText(cell).length <= LONGEST_SIGN);
      if (headings.length === 0 && areShort) return 'sign';
      if (!isAcross && left === 'value' && looksLikeSigns(cells, block.body.length)) return 'signs';
    }
  }
  if (isAcross) return cells.some(isDatum) || headings.some(timeIn) ? 'value' : 'text';
  const sharesLabelHeading = headings.length === 0 && block.header.length > 0 && left === 'text';
  return !sharesLabelHeading && !CODE_HEADING.test(heading) && isMostlyData(cells)
    ? 'value'
    : 'text';
}

function findRoles(block: Block, start: number): Role[] {
  const width = [...block.header, ...block.body].reduce(
    (most, { cells }) => Math.max(most, cells.length),
    0,
  );
  const roles: Role[] = [];
  for (let position = 0; position < width; position++) {
    const isStub = position < start || block.timeColumns.includes(position);
    roles.push(isStub ? 'stub' : roleOf(block, position, roles.at(-1)));
  }
  return roles;
}

/** Tells labels, values and signs apart, by their headings and by what they hold. */
export function findColumns(block: Block): Columns {
  const isAcross = block.timeRows.length > 0;
  // Section headings may sit in any column, and say nothing of what it holds.
  const data = {
    ...block,
    body: block.body.filter(({ cells }) => cells.some(isDatum) || distinctTexts(cells).length > 1),
  };
  let roles = findRoles(data, firstValueColumn(block));
  if (!isAcross && !roles.includes('value')) roles = findRoles(data, 0);

  const values: ValueColumn[] = [];
  const stubs: number[] = [];
  roles.forEach((role, position) => {
    const hasOwnSigns = roles[position + 1] === 'sign';
    if (role === 'value' || (role === 'empty' && (isAcross || hasOwnSigns))) {
      values.push({ position, signs: hasOwnSigns ? [position + 1] : [] });
    } else if (role === 'stub' || (role === 'text' && values.length === 0)) stubs.push(position);
  });

  // A column headed "Flag" follows its values, unless the first one comes before them all.
  const named = roles.flatMap((role, position) => (role === 'signs' ? [position] : []));
  const signsLead = (named[0] ?? Infinity) < (values[0]?.position ?? 0);
  for (const { position, signs } of values) {
    const nearest = signsLead
      ? named.findLast((sign) => sign < position)
      : named.find((sign) => sign > position);
    if (nearest === undefined) continue;
    // Columns of signs with no values between them all apply.
    const valuesBefore = (sign: number): number =>
      values.filter((value) => value.position < sign).length;
    signs.push(
      ...named.filter(
        (sign) => values.length === 1 || valuesBefore(sign) === valuesBefore(nearest),
      ),
    );
  }

  roles.forEach((role, position) => {
    const isUnit = block.header.some(({ cells }) => UNIT_HEADING.test(keywordOf(cells[position])));
    if (role === 'text' && isUnit && !stubs.includes(position)) stubs.push(position);
  });

  // Other text after the values is a remark or a translation, unless rows differ in nothing else.
  const trailing = roles.flatMap((role, position) =>
    role === 'text' && !stubs.includes(position) ? [position] : [],
  );
  const rowsRepeat = (): boolean =>
    new Set(data.body.map(({ cells }) => stubs.map((stub) => cellText(cells[stub])).join('\0')))
      .size < data.body.length;
  return {
    values,
    stubs:
      (!isAcross || stubs.length === 0) && trailing.length > 0 && rowsRepeat()
        ? [...stubs, ...trailing]
        : stubs,
  };
}
