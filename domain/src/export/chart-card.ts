import { chartBlock, stackBlocks, svgPicture, textBlock, type Block } from '../chart/static-svg';
import { palettes } from '../design/tokens';
import { speakPoint } from '../figures/spoken';
import { plottedCells } from '../figures/presentation';
import { markup } from '../markup';
import { sourceLine, viewLine, type Report } from './report';

export interface ChartCard {
  svg: string;
  width: number;
  height: number;
}

// The proportions that chat apps give to a link's preview. Long texts make the card taller.
const WIDTH = 800;
const HEIGHT = 420;
const MARGIN = 26;
const MIN_PLOT_HEIGHT = 180;

/** The last point in words, since a picture has no tooltip to tell that it is provisional. */
function lastPointOf({ presentation }: Report): string {
  const known = presentation.rows.filter(
    (row) => plottedCells(presentation, row)[0]?.cell.value !== null,
  );
  const last = known.at(-1);
  return last ? speakPoint(presentation, last) : '';
}

/** A picture that can travel alone: the chart with its title, unit, last point and source. */
export function chartCard(report: Report): ChartCard {
  const { presentation } = report;
  const palette = palettes.light;
  const width = WIDTH - 2 * MARGIN;
  const layOut = (plotHeight: number): Block =>
    stackBlocks(
      [
        textBlock(presentation.title, { width, size: 24, weight: 600, colour: palette.text }),
        textBlock(viewLine(presentation), { width, size: 14, colour: palette.muted }),
        textBlock(lastPointOf(report), { width, size: 15, weight: 600, colour: palette.accent }),
        chartBlock(presentation, { width, height: plotHeight, fontSize: 13 }, palette),
        textBlock(sourceLine(report), { width, size: 12, colour: palette.muted }),
      ],
      6,
    );
  const spare = HEIGHT - 2 * MARGIN - layOut(MIN_PLOT_HEIGHT).height;
  const content = layOut(MIN_PLOT_HEIGHT + Math.max(0, spare));
  const height = content.height + 2 * MARGIN;
  const drawing = markup`
    <rect width="${WIDTH}" height="${height}" fill="${palette.card}"/>
    <rect width="${WIDTH}" height="5" fill="${palette.accent}"/>
    <g transform="translate(${MARGIN} ${MARGIN})">${content.drawing}</g>`;
  return {
    svg: svgPicture({ height, drawing }, WIDTH, presentation.title).markup,
    width: WIDTH,
    height,
  };
}
