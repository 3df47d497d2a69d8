import { palettes, radii, type Palette } from '@miradouro/domain/design/tokens';

function colours({ series, ...named }: Palette): string {
  return [
    ...Object.entries(named).map(([name, colour]) => `--${name}:${colour};`),
    ...series.map((colour, index) => `--series${index + 1}:${colour};`),
  ].join('');
}

const corners = Object.entries(radii)
  .map(([name, radius]) => `--${name}Radius:${radius}px;`)
  .join('');

/** The design tokens as CSS variables, which `desk.css` hands to Tailwind. */
export const TOKEN_STYLES = `:root{${corners}${colours(palettes.light)}}:root.dark{${colours(palettes.dark)}}`;
