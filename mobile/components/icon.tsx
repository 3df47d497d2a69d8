import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import glyphs from '../generated/glyphs.json';
import iconFont from '../generated/icons.ttf';
import { usePalette } from '../lib/theme/palette';
import type { ICON_NAMES } from './icon-names';

export type IconName = (typeof ICON_NAMES)[number];

const Glyph = createIconSet(glyphs, 'MiradouroIcons', iconFont);
export const ICON_FONT_FILE = Glyph.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Glyph
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.text}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
