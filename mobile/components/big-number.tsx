import type { ReactNode } from 'react';
import { useColumnWidth } from '../lib/theme/column';
import { FONTS } from '../lib/theme/fonts';
import { usePalette } from '../lib/theme/palette';
import { useTextScale } from '../lib/theme/text-scale';
import { Text } from './text';

// Upper bounds of Inter's widths, in ems.
const DIGIT_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.3;
const PER_CENT_WIDTH = 1;

function widthInEms(text: string): number {
  return [...text].reduce((sum, character) => {
    if (character === '%') return sum + PER_CENT_WIDTH;
    return sum + (/[\s.,]/.test(character) ? SEPARATOR_WIDTH : DIGIT_WIDTH);
  }, 0);
}

interface BigNumberProps {
  text: string;
  size?: number;
  color?: string;
  /** The width that it must fit, when that is less than the column's. */
  room?: number;
}

/** A screen's main figure. It shrinks to fit the column, and so never wraps or clips. */
export function BigNumber({ text, size = 46, color, room }: BigNumberProps): ReactNode {
  const palette = usePalette();
  const column = useColumnWidth();
  const fontSize = Math.floor(Math.min(size * useTextScale(), (room ?? column) / widthInEms(text)));
  return (
    <Text
      tabular
      allowFontScaling={false}
      style={{
        color: color ?? palette.text,
        fontFamily: FONTS.light,
        fontSize,
        lineHeight: fontSize * 1.15,
        letterSpacing: fontSize * -0.025,
      }}
    >
      {text}
    </Text>
  );
}
