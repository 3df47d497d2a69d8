import type { Palette } from '../design/tokens';
import type { Presentation } from '../figures/presentation';
import { markup, type Markup } from '../markup';
import { layoutChart, type ChartFrame, type ChartGeometry } from './geometry';
import { chartNotes, chartWords } from './notes';
import { BREAK_DASH, keyShapes, LINE_WIDTH, type Shape } from './shapes';
import { wrapText } from './wrap-text';

export type ChartColours = Pick<Palette, 'text' | 'muted' | 'hairline' | 'series'>;

/** Part of a picture, drawn from its own top left. */
export interface Block {
  height: number;
  drawing: Markup;
}

interface TextStyle {
  width: number;
  size: number;
  colour: string;
  weight?: number;
  indent?: number;
}

const LINE_HEIGHT = 1.4;
const KEY_WIDTH = 34;

export function textBlock(
  text: string,
  { width, size, colour, weight = 400, indent = 0 }: TextStyle,
): Block {
  const lines = wrapText(text, width - indent, size).map(
    (line, index) =>
      markup`<text x="${indent}" y="${size * (1 + index * LINE_HEIGHT)}">${line}</text>`,
  );
  return {
    height: lines.length * size * LINE_HEIGHT,
    drawing: markup`<g font-size="${size}" font-weight="${weight}" fill="${colour}">${lines}</g>`,
  };
}

export function stackBlocks(blocks: readonly Block[], gap: number): Block {
  let height = -gap;
  const placed = blocks.map((block) => {
    const top = height + gap;
    height = top + block.height;
    return markup`<g transform="translate(0 ${top.toFixed(1)})">${block.drawing}</g>`;
  });
  return { height: Math.ceil(height), drawing: markup`${placed}` };
}

function drawShape({ path, filled, dash, opacity, series }: Shape, colours: ChartColours): Markup {
  const colour = colours.series[series];
  return filled
    ? markup`<path d="${path}" fill="${colour}" opacity="${opacity}"/>`
    : markup`<path d="${path}" fill="none" stroke="${colour}" opacity="${opacity}"
        stroke-width="${LINE_WIDTH}" stroke-dasharray="${dash ?? 'none'}"
        stroke-linecap="round" stroke-linejoin="round"/>`;
}

function plotBlock(geometry: ChartGeometry, colours: ChartColours): Block {
  const { plot, valueTicks, periodTicks, shapes, breaks, fontSize, height } = geometry;
  const grid = valueTicks.map(({ y, value }, index) => {
    const stroke = value === 0 && index > 0 ? colours.muted : colours.hairline;
    return markup`<path d="M${plot.left} ${y}H${plot.right}" stroke="${stroke}"/>`;
  });
  const breakRules = breaks.map((x) => `M${x} ${plot.top}V${plot.bottom}`).join('');
  const labels = (ticks: { label: string; labelX: number; labelY: number }[]): Markup[] =>
    ticks.map(
      ({ label, labelX, labelY }) => markup`<text x="${labelX}" y="${labelY}">${label}</text>`,
    );
  return {
    height,
    drawing: markup`
      ${grid}
      <path d="${breakRules}" stroke="${colours.muted}" stroke-dasharray="${BREAK_DASH}"/>
      <g font-size="${fontSize}" fill="${colours.muted}">
        <g text-anchor="end">${labels(valueTicks)}</g>
        <g text-anchor="middle">${labels(periodTicks)}</g>
      </g>
      ${shapes.map((shape) => drawShape(shape, colours))}`,
  };
}

/** The unit, the plot, a key when there are several lines, and what its marks mean. */
export function chartBlock(
  presentation: Presentation,
  frame: ChartFrame,
  colours: ChartColours,
): Block {
  const style = { width: frame.width, size: frame.fontSize, colour: colours.muted };
  const geometry = layoutChart(presentation, frame);
  const notes = chartNotes(presentation);
  if (geometry.shapes.length === 0) {
    const { nothingToDraw } = chartWords[presentation.language];
    const { drawing } = textBlock(nothingToDraw, style);
    return {
      height: frame.height,
      drawing: markup`<g transform="translate(0 ${frame.height / 2 - frame.fontSize})">${drawing}</g>`,
    };
  }
  const lines = presentation.columns.filter(({ plotted }) => plotted);
  const keys = lines.map(({ heading }, series): Block => {
    const name = textBlock(heading, { ...style, colour: colours.text, indent: KEY_WIDTH + 8 });
    const sample = keyShapes(geometry.shapes, series, KEY_WIDTH, frame.fontSize * 0.65).map(
      (shape) => drawShape(shape, colours),
    );
    return { ...name, drawing: markup`${sample}${name.drawing}` };
  });
  const unit = textBlock(presentation.unit, style);
  return stackBlocks(
    [
      unit,
      plotBlock(geometry, colours),
      ...(keys.length > 1 ? keys : []),
      ...(notes ? [textBlock(notes, style)] : []),
    ],
    4,
  );
}

export function svgPicture({ height, drawing }: Block, width: number, label: string): Markup {
  return markup`<svg xmlns="http://www.w3.org/2000/svg" role="img" aria-label="${label}"
    width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"
    font-family="Inter, Helvetica, Arial, sans-serif">${drawing}</svg>`;
}
